import { toMegabytes, type ErrorCode } from '@cardhaul/domain';

type Details = {
  /** The server's record, which a 409 carries so that the phone can resolve the conflict. */
  current?: unknown;
  retryAfterSeconds?: number;
  cause?: unknown;
};

/** A refusal whose message is fit to show a person. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message, { cause: details.cause });
  }
}

export const notFound = (noun: string) => new ApiError('NOT_FOUND', `That ${noun} was not found.`);

export const staleVersion = (current: unknown) =>
  new ApiError('STALE_VERSION', 'Someone else changed this first.', { current });

export const signedOut = () => new ApiError('UNAUTHENTICATED', 'Please sign in again.');

export const noLongerInTeam = () => new ApiError('REMOVED', 'You are no longer in this team.');

export const teamFull = (plural: string, limit: number) =>
  new ApiError('CONFLICT', `A team can have up to ${limit} ${plural}. Delete one to add another.`);

export const tooLarge = (what: string, maxBytes: number) =>
  new ApiError('TOO_LARGE', `${what} can be up to ${toMegabytes(maxBytes)} MB.`);

export function tooMany(what: string, retryAfterSeconds: number): ApiError {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new ApiError('RATE_LIMITED', `Too many ${what}. Try again in ${wait}.`, {
    retryAfterSeconds,
  });
}

/** The code that Node, pg and nodemailer put on their errors, such as ENOSPC. */
export const systemCodeOf = (error: unknown) =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

export const messageOf = (error: unknown) =>
  (error instanceof Error && error.message) || systemCodeOf(error) || String(error);

/** The status that Express and its helpers put on their errors. */
export const httpStatusOf = (error: unknown) =>
  error instanceof Error && 'status' in error ? Number(error.status) : 500;
