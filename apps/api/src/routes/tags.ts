import { canManage, canWrite, tagEditSchema, newTagSchema } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { pullTags } from '../db/tags';
import { createTag, deleteTag, editTag } from '../services/tags';
import { NO_BODY, handleChange, handleCreate, handlePull } from './recordHandlers';

/** Members create tags from the picker; changing one affects everyone, so that is for admins. */
export function tagsRouter(context: AppContext): Router {
  const router = Router();

  router.get('/tags', handlePull(context, pullTags));
  router.post('/tags', handleCreate(context, canWrite, newTagSchema, createTag));
  router.patch('/tags/:id', handleChange(context, canManage, tagEditSchema, editTag));
  router.delete('/tags/:id', handleChange(context, canManage, NO_BODY, deleteTag));

  return router;
}
