// A whole hall shares one address, so limits by address are generous and the others are personal.
// Each process counts for itself. Wrong sign-in codes are counted in PostgreSQL instead.
import { finished } from 'node:stream';
import { LIMITS, codeRequestSchema } from '@cardhaul/domain';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type Options } from 'express-rate-limit';
import { tooMany } from '../lib/errors';
import { requireSession } from './session';

const MINUTE = 60_000;
const MAX_BYTES_UNDER_WAY = 10 * LIMITS.brochureBytes;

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

/** Uploads are held in memory until they are stored, so no one user may fill it. */
function limitBytesUnderWay(): RequestHandler {
  const bytesByUser = new Map<string, number>();

  function count(userId: string, bytes: number): number {
    const total = (bytesByUser.get(userId) ?? 0) + bytes;
    if (total > 0) bytesByUser.set(userId, total);
    else bytesByUser.delete(userId);
    return total;
  }

  return (request, response, next) => {
    const userId = byUser(request);
    const bytes = Math.min(Number(request.get('Content-Length') ?? Infinity), LIMITS.brochureBytes);
    finished(response, () => count(userId, -bytes));
    if (count(userId, bytes) > MAX_BYTES_UNDER_WAY) throw tooMany('uploads at once', 5);
    next();
  };
}

export const limitUploads = () => [
  limit('uploads', {
    limit: 1200,
    windowMs: MINUTE,
    keyGenerator: byUser,
    skipFailedRequests: true,
  }),
  limitBytesUnderWay(),
];

export function limitCodeRequests() {
  const windowMs = 15 * MINUTE;
  return [
    limit('codes requested', { limit: 10, windowMs, keyGenerator: byEmail }),
    limit('codes requested', { limit: 1000, windowMs, keyGenerator: byAddress }),
  ];
}

export function limitWrongGuesses() {
  const wrongGuesses = { windowMs: 15 * MINUTE, skipSuccessfulRequests: true };
  return [
    limit('attempts', { ...wrongGuesses, limit: 10, keyGenerator: byUser }),
    limit('attempts', { ...wrongGuesses, limit: 1000, keyGenerator: byAddress }),
  ];
}
