// Both stores' APIs as their documentation describes them, on loopback, with keys made for the run.
import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, afterEach, before } from 'node:test';
import { addDays } from 'date-fns/addDays';
import express from 'express';
import { SignJWT, jwtVerify } from 'jose';
import { createAppStore } from '../../src/stores/appStore';
import { createGooglePlay } from '../../src/stores/googlePlay';

const APP_ID = 'com.cardhaul.app';
const PRODUCT_ID = 'cardhaul_pro_monthly';

const inThirtyDays = () => addDays(new Date(), 30);

function mockAppStore(app) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const sign = (payload) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
  const subscriptions = new Map();

  app.get('/apple/:environment/inApps/v1/subscriptions/:id', async (request, response) => {
    const bearer = request.get('authorization').replace('Bearer ', '');
    const claims = {
      issuer: 'issuer',
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
      maxTokenAge: '1 hour',
    };
    const { payload, protectedHeader } = await jwtVerify(bearer, publicKey, claims);
    if (payload.bid !== APP_ID || protectedHeader.kid !== 'key') return response.sendStatus(401);
    if (request.params.environment === 'Unreleased') return response.sendStatus(401);

    const found = subscriptions.get(request.params.id);
    if (found?.environment !== request.params.environment) {
      return response.status(404).json({ errorCode: 4040010 });
    }
    const {
      status,
      originalTransactionId,
      autoRenewStatus,
      gracePeriodExpiresDate,
      ...transaction
    } = found;
    const last = {
      status,
      originalTransactionId,
      signedTransactionInfo: await sign(transaction),
      signedRenewalInfo: await sign({ autoRenewStatus, gracePeriodExpiresDate }),
    };
    response.json({ data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [last] }] });
  });

  return {
    connect: (url, environments) =>
      createAppStore({
        bundleId: APP_ID,
        issuerId: 'issuer',
        keyId: 'key',
        privateKey,
        apiUrls: environments.map((environment) => `${url}/apple/${environment}`),
      }),
    /** Changing the `subscription` that this gives changes what the store answers. */
    sell(changes = {}) {
      const token = String(randomInt(1e14));
      const subscription = {
        environment: 'Production',
        status: 1,
        originalTransactionId: token,
        bundleId: APP_ID,
        productId: PRODUCT_ID,
        inAppOwnershipType: 'PURCHASED',
        expiresDate: inThirtyDays().getTime(),
        autoRenewStatus: 1,
        ...changes,
      };
      subscriptions.set(token, subscription);
      return { receipt: { store: 'app_store', token }, subscription };
    },
  };
}

function mockGooglePlay(app) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const clientEmail = 'receipts@cardhaul.example';
  const accessToken = randomUUID();
  const purchases = `/google/androidpublisher/v3/applications/${APP_ID}/purchases`;
  const subscriptions = new Map();

  app.post('/google/token', express.urlencoded(), async (request, response) => {
    const { payload } = await jwtVerify(request.body.assertion, publicKey, { issuer: clientEmail });
    const isRight =
      request.body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!isRight) return response.status(400).json({ error: 'invalid_grant' });
    response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3599 });
  });
  app.use(purchases, (request, response, next) =>
    request.get('authorization') === `Bearer ${accessToken}` ? next() : response.sendStatus(401),
  );
  app.get(`${purchases}/subscriptionsv2/tokens/:token`, (request, response) => {
    const found = subscriptions.get(request.params.token);
    response.status(found ? 200 : 400).json(found ?? { error: { message: 'Invalid Value' } });
  });
  app.post(
    `${purchases}/subscriptions/:product/tokens/:token\\:acknowledge`,
    (request, response) => {
      const subscription = subscriptions.get(request.params.token);
      if (subscription.failsToAcknowledge) return response.sendStatus(503);
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      response.sendStatus(204);
    },
  );

  return {
    connect: (url, acceptTestPurchases) =>
      createGooglePlay({
        packageName: APP_ID,
        clientEmail,
        privateKey,
        acceptTestPurchases,
        apiUrl: `${url}/google`,
        tokenUrl: `${url}/google/token`,
      }),
    sell({
      productId = PRODUCT_ID,
      expiryTime = inThirtyDays(),
      autoRenewEnabled = true,
      ...changes
    } = {}) {
      const token = `opaque.${randomUUID()}`;
      const subscription = {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [{ productId, expiryTime, autoRenewingPlan: { autoRenewEnabled } }],
        ...changes,
      };
      subscriptions.set(token, subscription);
      return { receipt: { store: 'google_play', token }, subscription };
    },
  };
}

/** `stores` holds the real store clients, aimed at the mocks. Set `isDown` for an outage. */
export function useStoreMocks() {
  const app = express();
  app.use((_request, response, next) => (mocks.isDown ? response.sendStatus(503) : next()));
  const mocks = {
    apple: mockAppStore(app),
    google: mockGooglePlay(app),
    stores: {},
    url: '',
    isDown: false,
  };
  let server;

  before(async () => {
    server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');
    mocks.url = `http://127.0.0.1:${server.address().port}`;
    mocks.stores.app_store = mocks.apple.connect(mocks.url, ['Production']);
    mocks.stores.google_play = mocks.google.connect(mocks.url, false);
  });
  afterEach(() => {
    mocks.isDown = false;
  });
  after(() => server.close());
  return mocks;
}
