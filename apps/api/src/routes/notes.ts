import { canWrite, noteEditSchema, newNoteSchema } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { pullNotes } from '../db/notes';
import { createNote, deleteNote, editNote } from '../services/notes';
import { NO_BODY, handleChange, handleCreate, handlePull } from './recordHandlers';

export function notesRouter(context: AppContext): Router {
  const router = Router();

  router.get('/notes', handlePull(context, pullNotes));
  router.post('/notes', handleCreate(context, canWrite, newNoteSchema, createNote));
  router.patch('/notes/:id', handleChange(context, canWrite, noteEditSchema, editNote));
  router.delete('/notes/:id', handleChange(context, canWrite, NO_BODY, deleteNote));

  return router;
}
