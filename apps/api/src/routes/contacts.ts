import {
  canManage,
  canWrite,
  contactEditSchema,
  mergeRequestSchema,
  newContactSchema,
} from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { pullContacts } from '../db/contacts';
import { deleteContact, editContact, restoreContact } from '../services/contacts';
import { mergeContact } from '../services/merging';
import { createContact } from '../services/newContacts';
import { NO_BODY, handleChange, handleCreate, handlePull } from './recordHandlers';

export function contactsRouter(context: AppContext): Router {
  const router = Router();

  router.get('/contacts', handlePull(context, pullContacts));
  router.post('/contacts', handleCreate(context, canWrite, newContactSchema, createContact));
  router.patch('/contacts/:id', handleChange(context, canWrite, contactEditSchema, editContact));
  router.delete('/contacts/:id', handleChange(context, canWrite, NO_BODY, deleteContact));
  router.post(
    '/contacts/:id/merge',
    handleChange(context, canManage, mergeRequestSchema, mergeContact),
  );
  router.post('/contacts/:id/restore', handleChange(context, canManage, NO_BODY, restoreContact));

  return router;
}
