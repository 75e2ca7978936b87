import { canManage, receiptSchema } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { limitWrongGuesses } from '../middleware/rateLimits';
import { requireMember, requireRole } from '../middleware/role';
import { getPlan } from '../services/plans';
import { redeemReceipt } from '../services/purchases';

export function planRouter(context: AppContext): Router {
  const router = Router();

  router.get('/plan', async (request, response) => {
    const { teamId } = requireMember(request);
    response.json(await getPlan(context, { db: context.pool, teamId }));
  });

  // Apple's transaction ids are plain numbers, so guessing them is throttled.
  router.post('/plan/receipts', ...limitWrongGuesses(), async (request, response) => {
    const caller = requireRole(request, canManage);
    response.json(await redeemReceipt(context, caller, receiptSchema.parse(request.body)));
  });

  return router;
}
