import type { ProProductId, Receipt } from '@cardhaul/domain';

/** `price` is the store's own wording, in the buyer's currency: "£24.99". */
type Product = { id: ProProductId; price: string };

/** The app store's billing. A receipt grants nothing until the server has checked it. */
export type Billing = {
  products(): Promise<Product[]>;
  /** Null when the buyer backs out. */
  purchase(id: ProProductId): Promise<Receipt | null>;
  /** The receipts of the subscriptions that this store account has. */
  restore(): Promise<Receipt[]>;
};
