import {
  canManage,
  canWrite,
  mergeRequestSchema,
  contactEditSchema,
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
  return Router()
    .get('/contacts', handlePull(context, pullContacts))
    .post('/contacts', handleCreate(context, canWrite, newContactSchema, createContact))
    .patch('/contacts/:id', handleChange(context, canWrite, contactEditSchema, editContact))
    .delete('/contacts/:id', handleChange(context, canWrite, NO_BODY, deleteContact))
    .post('/contacts/:id/merge', handleChange(context, canManage, mergeRequestSchema, mergeContact))
    .post('/contacts/:id/restore', handleChange(context, canManage, NO_BODY, restoreContact));
}
