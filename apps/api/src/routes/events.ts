import { canManage, eventEditSchema, newEventSchema } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { pullEvents } from '../db/events';
import { createEvent, deleteEvent, editEvent } from '../services/events';
import { NO_BODY, handleChange, handleCreate, handlePull } from './recordHandlers';

export function eventsRouter(context: AppContext): Router {
  const router = Router();

  router.get('/events', handlePull(context, pullEvents));
  router.post('/events', handleCreate(context, canManage, newEventSchema, createEvent));
  router.patch('/events/:id', handleChange(context, canManage, eventEditSchema, editEvent));
  router.delete('/events/:id', handleChange(context, canManage, NO_BODY, deleteEvent));

  return router;
}
