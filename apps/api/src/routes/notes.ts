import { canWrite, noteEditSchema, newNoteSchema } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { pullNotes } from '../db/notes';
import { createNote, deleteNote, editNote } from '../services/notes';
import { NO_BODY, handleChange, handleCreate, handlePull } from './recordHandlers';

export function notesRouter(context: AppContext): Router {
  return Router()
    .get('/notes', handlePull(context, pullNotes))
    .post('/notes', handleCreate(context, canWrite, newNoteSchema, createNote))
    .patch('/notes/:id', handleChange(context, canWrite, noteEditSchema, editNote))
    .delete('/notes/:id', handleChange(context, canWrite, NO_BODY, deleteNote));
}
