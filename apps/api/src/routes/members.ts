import { canManage, memberEditSchema } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { pullMembers } from '../db/memberships';
import { editMember, removeMember } from '../services/members';
import { NO_BODY, handleChange, handlePull } from './recordHandlers';

export function membersRouter(context: AppContext): Router {
  const router = Router();

  router.get('/members', handlePull(context, pullMembers));
  router.patch('/members/:id', handleChange(context, canManage, memberEditSchema, editMember));
  router.delete('/members/:id', handleChange(context, canManage, NO_BODY, removeMember));

  return router;
}
