import { profileSchema } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { requireSession } from '../middleware/session';
import { deleteAccount, getAccount, renameUser } from '../services/accounts';

export function meRouter(context: AppContext): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await getAccount(context, requireSession(request).userId));
  });

  router.patch('/me', async (request, response) => {
    const { userId } = requireSession(request);
    const { display_name } = profileSchema.parse(request.body);
    await renameUser(context, userId, display_name);
    response.json(await getAccount(context, userId));
  });

  router.delete('/me', async (request, response) => {
    await deleteAccount(context, requireSession(request).userId);
    response.status(204).end();
  });

  return router;
}
