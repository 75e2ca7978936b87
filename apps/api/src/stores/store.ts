import type { ProProductId, StoreName } from '@cardhaul/domain';

/** What a store says, today, about a subscription to Cardhaul Pro. */
export type Subscription = {
  /** Stays the same through renewals, and can be looked up again. */
  token: string;
  productId: ProProductId;
  /** False when it is unpaid, paused or refunded, whatever its expiry. */
  inGoodStanding: boolean;
  expiresAt: Date;
  renews: boolean;
  /** The subscription that this one took over from, as on a change from monthly to yearly. */
  replacesToken?: string;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
};

export type Store = {
  /** Null when the token is not a Pro subscription of our app. Rejects when the store can't say. */
  findSubscription(token: string): Promise<Subscription | null>;
};

/** The stores that this server has credentials for. With none, it applies no limits. */
export type Stores = Partial<Record<StoreName, Store>>;

const TIMEOUT_MS = 10_000;

export const callStore = (url: string, request: RequestInit) =>
  fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });

/** Names the status alone, since the address holds a purchase token and errors are logged. */
export function requireSuccess(response: Response, storeName: string): void {
  if (!response.ok) throw new Error(`${storeName} answered with status ${response.status}.`);
}
