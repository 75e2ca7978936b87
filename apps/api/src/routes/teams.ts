import {
  canManage,
  joinTeamSchema,
  teamFieldsSchema,
  transferTeamSchema,
  type Role,
} from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { limitWrongGuesses } from '../middleware/rateLimits';
import { requireMember, requireRole } from '../middleware/role';
import { requireSession } from '../middleware/session';
import { deleteTeam, leaveTeam } from '../services/departures';
import { transferOwnership } from '../services/members';
import { createTeam, joinTeam, renameTeam, renewInviteCode } from '../services/teams';

const isOwner = (role: Role) => role === 'owner';

export function teamsRouter(context: AppContext): Router {
  const router = Router();

  router.post('/teams', async (request, response) => {
    const { userId } = requireSession(request);
    const { name } = teamFieldsSchema.parse(request.body);
    response.status(201).json(await createTeam(context, userId, name));
  });

  router.post('/teams/join', ...limitWrongGuesses(), async (request, response) => {
    const { userId } = requireSession(request);
    const { invite_code } = joinTeamSchema.parse(request.body);
    response.json(await joinTeam(context, userId, invite_code));
  });

  router.patch('/team', async (request, response) => {
    const caller = requireRole(request, canManage);
    const { name } = teamFieldsSchema.parse(request.body);
    response.json(await renameTeam(context, caller, name));
  });

  router.delete('/team', async (request, response) => {
    const caller = requireRole(request, isOwner);
    const { name } = teamFieldsSchema.parse(request.body);
    await deleteTeam(context, caller, name);
    response.status(204).end();
  });

  router.post('/team/invite-code', async (request, response) => {
    response.json(await renewInviteCode(context, requireRole(request, canManage)));
  });

  router.post('/team/transfer', async (request, response) => {
    const caller = requireRole(request, isOwner);
    const { user_id } = transferTeamSchema.parse(request.body);
    response.json(await transferOwnership(context, caller, user_id));
  });

  router.post('/team/leave', async (request, response) => {
    await leaveTeam(context, requireMember(request));
    response.status(204).end();
  });

  return router;
}
