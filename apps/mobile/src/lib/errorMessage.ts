import { ZodError } from 'zod';

const FALLBACK = 'Something went wrong. Please try again.';

/** What to tell a person about anything that was thrown. */
export function errorMessage(error: unknown): string {
  if (error instanceof ZodError) return error.issues[0]?.message ?? FALLBACK;
  return (error instanceof Error && error.message) || FALLBACK;
}
