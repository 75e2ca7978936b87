import { canManage, idSchema, memberEditSchema } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { pullMembers } from '../db/memberships';
import { requireMember, requireRole } from '../middleware/role';
import { removeMember } from '../services/departures';
import { editMember } from '../services/members';

export function membersRouter(context: AppContext): Router {
  const router = Router();

  router.get('/members', async (request, response) => {
    const { teamId } = requireMember(request);
    response.json(await pullMembers(context.pool, teamId, request.query.since));
  });

  router.patch('/members/:id', async (request, response) => {
    const caller = requireRole(request, canManage);
    const userId = idSchema.parse(request.params.id);
    const edit = memberEditSchema.parse(request.body);
    response.json(await editMember(context, caller, userId, edit));
  });

  router.delete('/members/:id', async (request, response) => {
    const caller = requireRole(request, canManage);
    response.json(await removeMember(context, caller, idSchema.parse(request.params.id)));
  });

  return router;
}
