import { z } from 'zod';

/** Each error that the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  INVALID: 400,
  UNAUTHENTICATED: 401,
  WRONG_CODE: 401,
  PLAN_LIMIT: 402,
  READ_ONLY: 403,
  FORBIDDEN: 403,
  REMOVED: 403,
  NOT_FOUND: 404,
  STALE_VERSION: 409,
  CONFLICT: 409,
  CODE_EXPIRED: 410,
  TOO_LARGE: 413,
  UNSUPPORTED_TYPE: 415,
  UNREADABLE: 422,
  MEDIA_MISSING: 422,
  RECEIPT_REFUSED: 422,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  BUSY: 503,
  UNAVAILABLE: 503,
  STORAGE_FULL: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** `code` is any text, so that an older app can still show a newer server's message. */
export const errorAnswerSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
  current: z.unknown().optional(),
});
