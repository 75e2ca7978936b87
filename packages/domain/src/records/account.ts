import { z } from 'zod';
import { LIMITS } from '../limits';
import { emailSchema, requiredLineSchema, typedCodeSchema } from './inputs';
import type { Membership, Team } from './team';

export type User = { id: string; email: string; display_name: string; created_at: string };

/** The answer of `GET /me`. */
export type Account = { user: User; team: Team | null; membership: Membership | null };

/** The answer of `POST /auth/verify`. */
export type SignIn = { token: string; user: User };

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeCheckSchema = codeRequestSchema.extend({
  code: typedCodeSchema('The code').regex(
    new RegExp(`^\\d{${LIMITS.signInCodeDigits}}$`),
    `The code has ${LIMITS.signInCodeDigits} digits.`,
  ),
});

export const profileSchema = z.object({
  display_name: requiredLineSchema('Your name', LIMITS.personName),
});
