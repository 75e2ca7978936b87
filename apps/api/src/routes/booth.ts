import { boothEditSchema, canManage } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { requireMember, requireRole } from '../middleware/role';
import { editBooth, getBooth } from '../services/booths';

export function boothRouter(context: AppContext): Router {
  const router = Router();

  router.get('/booth', async (request, response) => {
    response.json(await getBooth(context, requireMember(request)));
  });

  router.patch('/booth', async (request, response) => {
    const caller = requireRole(request, canManage);
    response.json(await editBooth(context, caller, boothEditSchema.parse(request.body)));
  });

  return router;
}
