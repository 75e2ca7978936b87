import { CARD_SIDES, LIMITS, canWrite, idSchema } from '@cardhaul/domain';
import { Router } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context';
import { ApiError } from '../lib/errors';
import { limitUploads } from '../middleware/rateLimits';
import { requireRole } from '../middleware/role';
import { receiveUpload } from '../middleware/upload';
import { extractScan } from '../services/scans';

const UPLOAD = { fileNames: CARD_SIDES, maxBytes: LIMITS.imageBytes };

const scanFieldsSchema = z.object({
  // A phone may also name a whole area by its number, as 419 is Latin America.
  region: z
    .string('Send the region once.')
    .trim()
    .toUpperCase()
    .regex(/^([A-Z]{2}|\d{3})?$/, 'Give the region as a country code, like DE.')
    .optional(),
  code: z
    .string("Send the badge's code once.")
    .max(LIMITS.badgeCode, `A badge's code can be up to ${LIMITS.badgeCode} characters.`)
    .optional(),
});

export function scansRouter(context: AppContext): Router {
  const router = Router();

  router.post('/scans/:id/extract', ...limitUploads(), async (request, response) => {
    const caller = requireRole(request, canWrite);
    const scanId = idSchema.parse(request.params.id);
    const { front, back } = await receiveUpload(request, response, UPLOAD);
    if (!front) throw new ApiError('INVALID', 'Send the photo in a form field named "front".');
    const { region, code } = scanFieldsSchema.parse(request.body);
    const card = { front, back, region: region || undefined, code: code || undefined };
    response.json(await extractScan(context, caller, scanId, card));
  });

  return router;
}
