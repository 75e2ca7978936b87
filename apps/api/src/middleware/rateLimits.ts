// A whole hall shares one address, so limits by address are generous and the others are personal.
// Each process counts for itself. Wrong sign-in codes are counted in PostgreSQL instead.
import { codeRequestSchema } from '@cardhaul/domain';
import type { Request } from 'express';
import { ipKeyGenerator, rateLimit, type Options } from 'express-rate-limit';
import { tooMany } from '../lib/errors';
import { requireSession } from './session';

const MINUTE = 60_000;

const byAddress = (request: Request) => ipKeyGenerator(request.ip ?? '');
const byUser = (request: Request) => requireSession(request).userId;
const byUserOrAddress = (request: Request) => request.session?.userId ?? byAddress(request);
const byEmail = (request: Request) => codeRequestSchema.parse(request.body).email;

const limit = (what: string, options: Partial<Options>) =>
  rateLimit({
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, response, next) => next(tooMany(what, Number(response.get('Retry-After')))),
    ...options,
  });

/** High enough for a phone that replays an edit to each of 10,000 contacts. */
export const limitRequests = () =>
  limit('requests', { limit: 12_000, windowMs: MINUTE, keyGenerator: byUserOrAddress });

export const limitUploads = () =>
  limit('uploads', {
    limit: 600,
    windowMs: MINUTE,
    keyGenerator: byUser,
    skipFailedRequests: true,
  });

export function limitCodeRequests() {
  const sentMail = { windowMs: 15 * MINUTE, skipFailedRequests: true };
  return [
    limit('codes requested', { ...sentMail, limit: 10, keyGenerator: byEmail }),
    limit('codes requested', { ...sentMail, limit: 1000, keyGenerator: byAddress }),
  ];
}

export function limitWrongGuesses() {
  const wrongGuesses = { windowMs: 15 * MINUTE, skipSuccessfulRequests: true };
  return [
    limit('attempts', { ...wrongGuesses, limit: 10, keyGenerator: byUser }),
    limit('attempts', { ...wrongGuesses, limit: 1000, keyGenerator: byAddress }),
  ];
}
