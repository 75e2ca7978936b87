// The Google Play Developer API: purchases.subscriptionsv2.get and purchases.subscriptions.acknowledge.
import type { KeyObject } from 'node:crypto';
import { isProProduct } from '@cardhaul/domain';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { callStore, requireSuccess, type Store } from './store';

type GooglePlaySettings = {
  packageName: string;
  clientEmail: string;
  privateKey: KeyObject;
  acceptTestPurchases: boolean;
  apiUrl: string;
  tokenUrl: string;
};

// Cancelled means that it will not renew. The time already paid for still counts.
const STATES_IN_GOOD_STANDING = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

// For a token that is malformed or another app's, is unknown, or expired long ago.
const NO_SUCH_PURCHASE = [400, 404, 410];

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      // Absent until the item has been paid for.
      expiryTime: z.coerce.date().default(new Date(0)),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

/** Signs in as the service account, and gives the header that the API's calls need. */
async function authorise({ clientEmail, privateKey, tokenUrl }: GooglePlaySettings) {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
  const grant = { grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion };
  const response = await callStore(tokenUrl, { method: 'POST', body: new URLSearchParams(grant) });
  requireSuccess(response, "Google's sign-in");
  const { access_token } = z.object({ access_token: z.string() }).parse(await response.json());
  return { authorization: `Bearer ${access_token}` };
}

/** During a change of plan a purchase lists both products; the one paid furthest ahead counts. */
function latestProItem({ lineItems }: z.output<typeof purchaseSchema>) {
  return lineItems
    .flatMap(({ productId, ...item }) => (isProProduct(productId) ? { ...item, productId } : []))
    .toSorted((a, b) => b.expiryTime.getTime() - a.expiryTime.getTime())[0];
}

export function createGooglePlay(settings: GooglePlaySettings): Store {
  // The package name in the path is the check that the purchase was made in our app.
  const purchasesUrl = `${settings.apiUrl}/androidpublisher/v3/applications/${settings.packageName}/purchases`;

  return {
    async findSubscription(token) {
      const headers = await authorise(settings);
      const tokenPath = `tokens/${encodeURIComponent(token)}`;
      const response = await callStore(`${purchasesUrl}/subscriptionsv2/${tokenPath}`, { headers });
      if (NO_SUCH_PURCHASE.includes(response.status)) return null;
      requireSuccess(response, 'Google Play');

      const purchase = purchaseSchema.parse(await response.json());
      const item = latestProItem(purchase);
      if (!item || (purchase.testPurchase && !settings.acceptTestPurchases)) return null;

      const acknowledge = async () => {
        const url = `${purchasesUrl}/subscriptions/${item.productId}/${tokenPath}:acknowledge`;
        requireSuccess(await callStore(url, { method: 'POST', headers }), 'Google Play');
      };
      const isPending = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        token,
        productId: item.productId,
        inGoodStanding: STATES_IN_GOOD_STANDING.includes(purchase.subscriptionState),
        expiresAt: item.expiryTime,
        renews: item.autoRenewingPlan?.autoRenewEnabled ?? false,
        replacesToken: purchase.linkedPurchaseToken,
        acknowledge: isPending ? acknowledge : undefined,
      };
    },
  };
}
