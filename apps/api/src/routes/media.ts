import { LIMITS, canWrite, idSchema } from '@cardhaul/domain';
import { Router, type Request } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context';
import { findMedia } from '../db/media';
import { ApiError, notFound } from '../lib/errors';
import { limitUploads } from '../middleware/rateLimits';
import { requireMember, requireRole } from '../middleware/role';
import { receiveUpload } from '../middleware/upload';
import { saveUpload } from '../services/media';
import { sendMedia } from './sendMedia';

// A brochure is the largest kind of file; the others' limits apply once their kind is known.
const UPLOAD = { fileNames: ['file'], maxBytes: LIMITS.brochureBytes };

const uploadFieldsSchema = z.object({ id: idSchema.optional() });

// A file never changes, but only the session that fetched it may have it from a cache.
const headers = { 'Cache-Control': 'private, max-age=31536000, immutable', Vary: 'Authorization' };

export function mediaRouter(context: AppContext): Router {
  const router = Router();

  async function requestedMedia(request: Request) {
    const { teamId } = requireMember(request);
    const media = await findMedia({ db: context.pool, teamId }, idSchema.parse(request.params.id));
    if (!media) throw notFound('file');
    return media;
  }

  router.post('/media', ...limitUploads(), async (request, response) => {
    const caller = requireRole(request, canWrite);
    const { file } = await receiveUpload(request, response, UPLOAD);
    if (!file) throw new ApiError('INVALID', 'Send the file in a form field named "file".');
    const { id } = uploadFieldsSchema.parse(request.body);
    const { isNew, ...stored } = await saveUpload(context, caller, file, id);
    response.status(isNew ? 201 : 200).json(stored);
  });

  router.get('/media/:id', async (request, response) => {
    await sendMedia(response, context.config, await requestedMedia(request), { headers });
  });

  router.get('/media/:id/thumbnail', async (request, response) => {
    const media = await requestedMedia(request);
    if (media.kind !== 'image') throw notFound('thumbnail');
    await sendMedia(response, context.config, media, { headers, thumbnail: true });
  });

  return router;
}
