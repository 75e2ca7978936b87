import { codeCheckSchema, codeRequestSchema } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { limitCodeRequests } from '../middleware/rateLimits';
import { requireSession } from '../middleware/session';
import { endSession } from '../services/sessions';
import { sendCode, verifyCode } from '../services/signIn';

export function authRouter(context: AppContext): Router {
  const router = Router();

  router.post('/auth/code', ...limitCodeRequests(), async (request, response) => {
    const { email } = codeRequestSchema.parse(request.body);
    await sendCode(context, email);
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const { email, code } = codeCheckSchema.parse(request.body);
    response.json(await verifyCode(context, email, code));
  });

  router.delete('/auth/session', async (request, response) => {
    await endSession(context, requireSession(request));
    response.status(204).end();
  });

  return router;
}
