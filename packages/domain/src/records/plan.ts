import { z } from 'zod';

export const FREE_PLAN = { members: 5, cardReadsPerMonth: 100 } as const;

/** The subscriptions that both stores sell, by the ids they have there. */
export const PRO_PRODUCT_IDS = ['cardhaul_pro_monthly', 'cardhaul_pro_yearly'] as const;
export type ProProductId = (typeof PRO_PRODUCT_IDS)[number];

export const isProProduct = (id: string): id is ProProductId =>
  PRO_PRODUCT_IDS.some((productId) => productId === id);

/** `token` is the App Store's transaction id, or Google Play's purchase token. */
export const receiptSchema = z.object({
  store: z.enum(['app_store', 'google_play'], 'The store is app_store or google_play.'),
  token: z
    .string('The receipt is missing.')
    .regex(/^\w[\w.-]{0,999}$/, 'That is not a receipt from the store.'),
});
export type Receipt = z.output<typeof receiptSchema>;
export type StoreName = Receipt['store'];

/** A null limit is no limit. */
export type Allowance = { used: number; limit: number | null };

/** The answer of `GET /plan` and `POST /plan/receipts`. */
export type Plan = {
  /** `unlimited` is every team on a server that has no store to sell through. */
  name: 'free' | 'pro' | 'unlimited';
  members: Allowance;
  card_reads: Allowance;
  /** The first day of next month, in UTC. */
  card_reads_reset_on: string;
  subscription: {
    store: StoreName;
    product_id: ProProductId;
    expires_at: string;
    renews: boolean;
  } | null;
};

export const isUsedUp = ({ used, limit }: Allowance) => limit !== null && used >= limit;
