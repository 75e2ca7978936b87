import { canWrite, taskEditSchema, newTaskSchema } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { createTask, deleteTask, deliverTasks, editTask } from '../services/tasks';
import { NO_BODY, handleChange, handleCreate, handlePull } from './recordHandlers';

const newTaskBodySchema = newTaskSchema.partial({ assignee_id: true });

export function tasksRouter(context: AppContext): Router {
  const router = Router();

  router.get('/tasks', handlePull(context, deliverTasks));
  router.post('/tasks', handleCreate(context, canWrite, newTaskBodySchema, createTask));
  router.patch('/tasks/:id', handleChange(context, canWrite, taskEditSchema, editTask));
  router.delete('/tasks/:id', handleChange(context, canWrite, NO_BODY, deleteTask));

  return router;
}
