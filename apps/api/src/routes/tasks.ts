import { canWrite, taskEditSchema, newTaskSchema } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { createTask, deleteTask, deliverTasks, editTask } from '../services/tasks';
import { NO_BODY, handleChange, handleCreate, handlePull } from './recordHandlers';

export function tasksRouter(context: AppContext): Router {
  return Router()
    .get('/tasks', handlePull(context, deliverTasks))
    .post('/tasks', handleCreate(context, canWrite, newTaskSchema, createTask))
    .patch('/tasks/:id', handleChange(context, canWrite, taskEditSchema, editTask))
    .delete('/tasks/:id', handleChange(context, canWrite, NO_BODY, deleteTask));
}
