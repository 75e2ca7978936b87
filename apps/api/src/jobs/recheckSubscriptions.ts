import type { AppContext } from '../context';
import { listPurchasesToCheck } from '../db/purchases';
import { recheckPurchase } from '../services/purchases';

/** Learns of renewals, lapses and refunds. A check that fails stays due for the next run. */
export async function recheckSubscriptions(context: AppContext): Promise<void> {
  for (const purchase of await listPurchasesToCheck(context.pool, context.now())) {
    try {
      await recheckPurchase(context, purchase);
    } catch (err) {
      context.logger.error({ err, teamId: purchase.team_id }, 'Could not re-check a subscription');
    }
  }
}
