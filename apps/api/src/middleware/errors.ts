import { ERROR_STATUS } from '@cardhaul/domain';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { isDatabaseOutage } from '../db/pool';
import { ApiError, httpStatusOf, notFound, systemCodeOf } from '../lib/errors';

// The media disk's two codes, then PostgreSQL's.
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];

/** The schemas word their own messages, except for a value that should have been an object. */
function describeInvalid({ issues: [issue] }: ZodError): string {
  const isNoObject = issue?.code === 'invalid_type' && issue.expected === 'object';
  if (issue && !isNoObject) return issue.message;
  const list = issue?.path[0];
  return `Send ${list ? `each of "${String(list)}"` : 'the details'} as a JSON object.`;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return new ApiError('INVALID', describeInvalid(error));

  const status = httpStatusOf(error);
  if (status === 413) return new ApiError('TOO_LARGE', 'A request can be up to 1 MB.');
  if (status < 500) {
    const isBadJson = error instanceof SyntaxError;
    const problem = isBadJson ? 'is not a valid JSON object' : 'could not be read';
    return new ApiError('INVALID', `The request ${problem}.`);
  }

  if (DISK_FULL_CODES.includes(systemCodeOf(error))) {
    return new ApiError('STORAGE_FULL', 'The server has run out of space. Tell whoever runs it.');
  }
  if (isDatabaseOutage(error)) {
    return new ApiError('UNAVAILABLE', "The server can't reach its database. Try again shortly.");
  }
  return new ApiError('INTERNAL', 'Something went wrong on the server. Please try again.');
}

export function answerNotFound(): never {
  throw notFound('address');
}

export function answerError(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const { code, message, details } = toApiError(error);
    const status = ERROR_STATUS[code];
    if (status >= 500 && code !== 'BUSY') logger.error({ err: error }, 'A request failed');
    if (response.headersSent) return next(error);

    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    response.status(status).json({ error: { code, message }, current: details.current });
  };
}
