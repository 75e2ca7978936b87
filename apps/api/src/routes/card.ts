import { canWrite, cardEditSchema, type CardEdit } from '@cardhaul/domain';
import { Router } from 'express';
import type { AppContext } from '../context';
import { requireMember, requireRole } from '../middleware/role';
import { editCard, getCard } from '../services/cards';

const onlyUnpublishes = ({ version, published, ...fields }: CardEdit) =>
  published === false && Object.keys(fields).length === 0;

export function cardRouter(context: AppContext): Router {
  const router = Router();

  router.get('/card', async (request, response) => {
    response.json(await getCard(context, requireMember(request)));
  });

  router.patch('/card', async (request, response) => {
    const member = requireMember(request);
    const edit = cardEditSchema.parse(request.body);
    // Someone who has been made a viewer can still take their own details off the web.
    const caller = onlyUnpublishes(edit) ? member : requireRole(request, canWrite);
    response.json(await editCard(context, caller, edit));
  });

  return router;
}
