import type { ErrorCode } from '@cardhaul/domain';

type ErrorDetails = { status?: number; current?: unknown; retryAfterSeconds?: number };

/** A call that failed. Its message is fit to show a person. */
export class ApiError extends Error {
  /** One of the API's codes, or OFFLINE. A newer server may send codes that this app lacks. */
  readonly code: string;
  /** Absent when nothing answered at all. */
  readonly status?: number;
  /** The server's record, when the version sent was stale. */
  readonly current?: unknown;
  readonly retryAfterSeconds?: number;

  constructor(code: string, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = details.status;
    this.current = details.current;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export const offlineError = (status?: number) =>
  new ApiError('OFFLINE', 'This needs a connection. Check your Wi-Fi or signal and try again.', {
    status,
  });

export const hasCode = <Code extends ErrorCode | 'OFFLINE'>(
  error: unknown,
  ...codes: Code[]
): error is ApiError & { code: Code } =>
  error instanceof ApiError && codes.some((code) => code === error.code);
