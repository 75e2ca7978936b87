import type { Plan, ProProductId, Receipt } from '@cardhaul/domain';
import type { Database, TeamScope } from './pool';

export type Purchase = Receipt & {
  team_id: string;
  product_id: ProProductId;
  expires_at: string;
  renews: boolean;
  check_at: string | null;
};

/** False when the purchase belongs to another team. */
export async function savePurchase(db: Database, purchase: Purchase): Promise<boolean> {
  const { store, token, team_id, product_id, expires_at, renews, check_at } = purchase;
  const { rowCount } = await db.query(
    `INSERT INTO purchases (store, token, team_id, product_id, expires_at, renews, check_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (store, token) DO UPDATE
     SET product_id = $4, expires_at = $5, renews = $6, check_at = $7
     WHERE purchases.team_id = $3`,
    [store, token, team_id, product_id, expires_at, renews, check_at],
  );
  return rowCount === 1;
}

/** One that is due to renew counts for a day more, so that Pro has no gap until its next check. */
export async function findCurrentPurchase(
  { db, teamId }: TeamScope,
  now: Date,
): Promise<Plan['subscription']> {
  const { rows } = await db.query<NonNullable<Plan['subscription']>>(
    `SELECT store, product_id, expires_at, renews FROM purchases
     WHERE team_id = $1 AND (expires_at > $2 OR (renews AND expires_at + interval '1 day' > $2))
     ORDER BY expires_at DESC LIMIT 1`,
    [teamId, now],
  );
  return rows[0] ?? null;
}

export async function listPurchasesToCheck(db: Database, now: Date): Promise<Purchase[]> {
  const { rows } = await db.query<Purchase>(
    'SELECT * FROM purchases WHERE check_at <= $1 ORDER BY check_at',
    [now],
  );
  return rows;
}
