// https://developer.apple.com/documentation/appstoreserverapi
import type { KeyObject } from 'node:crypto';
import { isProProduct } from '@cardhaul/domain';
import { SignJWT, decodeJwt } from 'jose';
import { z } from 'zod';
import { callStore, requireSuccess, type Store, type Subscription } from './store';

type AppStoreSettings = {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  /** Asked in order until one knows the transaction: production, and perhaps the sandbox. */
  apiUrls: string[];
};

const STATUS = { active: 1, gracePeriod: 4 };

// These come straight from Apple over TLS, never from a phone, so their signatures add nothing.
const signed = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess((jws: string) => decodeJwt(jws), z.object(shape));

const lastTransactionSchema = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: signed({
    bundleId: z.string(),
    productId: z.string(),
    expiresDate: z.number(),
    inAppOwnershipType: z.string().optional(),
  }),
  signedRenewalInfo: signed({
    autoRenewStatus: z.number().optional(),
    gracePeriodExpiresDate: z.number().optional(),
  }),
});
type LastTransaction = z.output<typeof lastTransactionSchema>;

const statusesSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

function signRequest({ bundleId, issuerId, keyId, privateKey }: AppStoreSettings) {
  return new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
}

/** "Get All Subscription Statuses": the latest transaction of each subscription of that customer. */
async function fetchLastTransactions(settings: AppStoreSettings, transactionId: string) {
  let unauthorised: Response | undefined;
  for (const apiUrl of settings.apiUrls) {
    const response = await callStore(
      `${apiUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`,
      { headers: { authorization: `Bearer ${await signRequest(settings)}` } },
    );
    // Production answers 401 until the app's first release; App Review buys in the sandbox.
    if (response.status === 401) unauthorised = response;
    if ([400, 401, 404].includes(response.status)) continue;
    requireSuccess(response, 'The App Store');
    const groups = statusesSchema.parse(await response.json()).data;
    return groups.flatMap((group) => group.lastTransactions);
  }
  // A host that would not look may hold the purchase, which must not end as if it were unknown.
  if (unauthorised) requireSuccess(unauthorised, 'The App Store');
  return [];
}

function toProSubscription(last: LastTransaction, bundleId: string): Subscription | null {
  const { signedTransactionInfo: transaction, signedRenewalInfo: renewal } = last;
  if (transaction.bundleId !== bundleId || !isProProduct(transaction.productId)) return null;
  // Each relative's copy has an id of its own, so one payment would serve several teams.
  if (transaction.inAppOwnershipType === 'FAMILY_SHARED') return null;

  const graceEnd = last.status === STATUS.gracePeriod ? renewal.gracePeriodExpiresDate : undefined;
  return {
    token: last.originalTransactionId,
    productId: transaction.productId,
    inGoodStanding: last.status === STATUS.active || last.status === STATUS.gracePeriod,
    expiresAt: new Date(graceEnd ?? transaction.expiresDate),
    renews: renewal.autoRenewStatus === 1,
  };
}

export function createAppStore(settings: AppStoreSettings): Store {
  return {
    async findSubscription(transactionId) {
      const transactions = await fetchLastTransactions(settings, transactionId);
      const [latest] = transactions
        .flatMap((last) => toProSubscription(last, settings.bundleId) ?? [])
        .toSorted((a, b) => b.expiresAt.getTime() - a.expiresAt.getTime());
      return latest ?? null;
    },
  };
}
