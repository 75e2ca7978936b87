import { Router } from 'express';
import type { AppContext } from '../context';

export function healthRouter({ pool }: AppContext): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });

  return router;
}
