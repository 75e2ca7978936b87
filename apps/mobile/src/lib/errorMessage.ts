import { ZodError } from 'zod';
import { ApiError } from './apiError';

const FALLBACK = 'Something went wrong. Please try again.';

// As Android, SQLite and iOS put it.
const DISK_FULL = /no space left|disk is full|enough space|out of space/i;

/** What to tell a person about anything that was thrown. */
export function errorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof ZodError) return error.issues[0]?.message ?? FALLBACK;
  if (!(error instanceof Error)) return FALLBACK;
  if (DISK_FULL.test(error.message)) return 'This phone is full. Free some space, then try again.';
  // A native module's errors have a code, and a message meant for programmers.
  return 'code' in error ? FALLBACK : error.message || FALLBACK;
}
