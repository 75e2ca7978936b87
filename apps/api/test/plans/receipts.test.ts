import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';
import { addDays } from 'date-fns/addDays';
import { recheckSubscriptions } from '../../src/jobs/recheckSubscriptions';
import { createLogger } from '../../src/lib/logger';
import { useTestApi } from '../support/testApi';
import { useStoreMocks } from './storeMocks';

const mocks = useStoreMocks();
const { apple, google } = mocks;
const api = useTestApi({ stores: mocks.stores, logger: createLogger('silent') });

afterEach(() => api.context.pool.query('DELETE FROM purchases'));

const inDays = (days) => addDays(new Date(), days);
const redeem = (owner, receipt) => owner.post('/plan/receipts', receipt);
const planOf = async (owner) => (await owner.get('/plan')).body.name;

async function subscribe(store, changes = {}) {
  const owner = await api.createOwner();
  const sale = store.sell(changes);
  await redeem(owner, sale.receipt).expect(200);
  return { owner, ...sale };
}

async function recheckAfter(time) {
  api.clock.advance(time);
  await recheckSubscriptions(api.context);
}

const GRANTING = {
  'an active App Store subscription': [apple, {}],
  'an App Store subscription in its grace period': [
    apple,
    { status: 4, expiresDate: inDays(-1).getTime(), gracePeriodExpiresDate: inDays(5).getTime() },
  ],
  'an active Google Play subscription': [google, {}],
  'a cancelled Google Play subscription with time left': [
    google,
    { subscriptionState: 'SUBSCRIPTION_STATE_CANCELED', autoRenewEnabled: false },
  ],
};

for (const [what, [store, changes]] of Object.entries(GRANTING)) {
  it(`${what} grants Pro`, async () => {
    const { owner } = await subscribe(store, changes);
    assert.equal(await planOf(owner), 'pro');
  });
}

const REFUSED = {
  'a forged App Store receipt': { receipt: { store: 'app_store', token: '2000000123456789' } },
  'a forged Google Play receipt': { receipt: { store: 'google_play', token: 'made.up' } },
  'an expired App Store subscription': apple.sell({ status: 2, expiresDate: inDays(-1).getTime() }),
  'a refunded App Store subscription': apple.sell({ status: 5 }),
  "another app's App Store subscription": apple.sell({ bundleId: 'com.other.app' }),
  'another App Store product': apple.sell({ productId: 'stickers' }),
  "a relative's copy of an App Store subscription": apple.sell({
    inAppOwnershipType: 'FAMILY_SHARED',
  }),
  'an App Store sandbox purchase': apple.sell({ environment: 'Sandbox' }),
  'an expired Google Play subscription': google.sell({ expiryTime: inDays(-1) }),
  'an unpaid Google Play subscription': google.sell({
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
  }),
  'another Google Play product': google.sell({ productId: 'stickers' }),
  'a Google Play test purchase': google.sell({ testPurchase: {} }),
};

for (const [what, { receipt }] of Object.entries(REFUSED)) {
  it(`${what} grants nothing`, async () => {
    const owner = await api.createOwner();
    await redeem(owner, receipt).expect(422);
    assert.equal(await planOf(owner), 'free');
  });
}

it("a server that accepts test purchases finds one in Apple's sandbox", async () => {
  const { receipt } = apple.sell({ environment: 'Sandbox' });
  const store = apple.connect(mocks.url, ['Production', 'Sandbox']);
  assert.equal((await store.findSubscription(receipt.token)).inGoodStanding, true);
});

describe("before the app's first release", () => {
  const findAtApple = ({ token }) =>
    apple.connect(mocks.url, ['Unreleased', 'Sandbox']).findSubscription(token);

  it("App Review's purchase is still found in the sandbox", async () => {
    const { receipt } = apple.sell({ environment: 'Sandbox' });
    assert.equal((await findAtApple(receipt)).inGoodStanding, true);
  });

  it('a receipt that only production could know is not called forged', async () => {
    await assert.rejects(findAtApple(apple.sell().receipt), /status 401/);
  });
});

it('a store that is down is reported as such, not as a bad receipt', async () => {
  mocks.isDown = true;
  await redeem(await api.createOwner(), apple.sell().receipt).expect(
    503,
    /store couldn't be reached/,
  );
});

describe('a purchase belongs to one team:', () => {
  it('that team can restore it', async () => {
    const { owner, receipt } = await subscribe(apple);
    await redeem(owner, receipt).expect(200);
  });

  it('only one of two teams that send it together gets Pro', async () => {
    const owners = [await api.createOwner(), await api.createOwner()];
    const { receipt } = google.sell();
    await Promise.all(owners.map((owner) => redeem(owner, receipt)));
    assert.deepEqual((await Promise.all(owners.map(planOf))).toSorted(), ['free', 'pro']);
  });

  it("another team can't use the id of its renewal", async () => {
    const { receipt } = await subscribe(apple);
    const renewal = apple.sell({ originalTransactionId: receipt.token });
    await redeem(await api.createOwner(), renewal.receipt).expect(422, /belongs to another team/);
  });

  it("another team can't use the token that it replaced", async () => {
    const replaced = google.sell();
    await subscribe(google, { linkedPurchaseToken: replaced.receipt.token });
    await redeem(await api.createOwner(), replaced.receipt).expect(422, /belongs to another team/);
  });

  it('deleting that team frees it', async () => {
    const { owner, receipt } = await subscribe(apple);
    await owner.delete('/team', { name: 'Acme' });
    await redeem(await api.createOwner(), receipt).expect(200);
  });
});

describe('a Google Play purchase', () => {
  it('is acknowledged once it has granted Pro', async () => {
    const { subscription } = await subscribe(google);
    assert.equal(subscription.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  it('is acknowledged the next day if the first try failed', async () => {
    const { subscription } = await subscribe(google, { failsToAcknowledge: true });
    subscription.failsToAcknowledge = false;
    await recheckAfter({ days: 1, minutes: 1 });
    assert.equal(subscription.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });
});

describe('Pro', () => {
  const JUST_PAST_EXPIRY = { days: 30, minutes: 90 };

  it('goes on when the store has renewed it', async () => {
    const { owner, subscription } = await subscribe(apple);
    subscription.expiresDate = inDays(60).getTime();
    await recheckAfter({ days: 45 });
    assert.equal(await planOf(owner), 'pro');
  });

  it('ends at expiry when the store has not renewed it', async () => {
    const { owner } = await subscribe(google);
    await recheckAfter(JUST_PAST_EXPIRY);
    assert.equal(await planOf(owner), 'free');
  });

  it('has no gap while the store is down at renewal time', async () => {
    const { owner } = await subscribe(google);
    mocks.isDown = true;
    await recheckAfter(JUST_PAST_EXPIRY);
    assert.equal(await planOf(owner), 'pro');
  });

  it('ends within a day of a refund', async () => {
    const { owner, subscription } = await subscribe(apple);
    subscription.status = 5;
    await recheckAfter({ days: 1, minutes: 1 });
    assert.equal(await planOf(owner), 'free');
  });

  it('comes back when a failed payment goes through later', async () => {
    const { owner, subscription } = await subscribe(apple);
    await recheckAfter(JUST_PAST_EXPIRY);
    subscription.expiresDate = inDays(65).getTime();
    await recheckAfter({ days: 5 });
    assert.equal(await planOf(owner), 'pro');
  });
});
