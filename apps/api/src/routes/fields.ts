import { canManage, customFieldEditSchema, newCustomFieldSchema } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { pullCustomFields } from '../db/customFields';
import { createCustomField, deleteCustomField, editCustomField } from '../services/customFields';
import { NO_BODY, handleChange, handleCreate, handlePull } from './recordHandlers';

export function fieldsRouter(context: AppContext): Router {
  const router = Router();

  router.get('/fields', handlePull(context, pullCustomFields));
  router.post('/fields', handleCreate(context, canManage, newCustomFieldSchema, createCustomField));
  router.patch(
    '/fields/:id',
    handleChange(context, canManage, customFieldEditSchema, editCustomField),
  );
  router.delete('/fields/:id', handleChange(context, canManage, NO_BODY, deleteCustomField));

  return router;
}
