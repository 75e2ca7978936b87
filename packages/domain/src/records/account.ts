import { z } from 'zod';
import { LIMITS } from '../limits';
import { tidyLine } from '../text';
import { emailSchema, requiredLineSchema } from './inputs';
import type { Membership, Team } from './team';

export type User = { id: string; email: string; display_name: string; created_at: string };

/** The answer of `GET /me`. */
export type Account = { user: User; team: Team | null; membership: Membership | null };

/** The answer of `POST /auth/verify`. */
export type SignIn = { token: string; user: User };

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeCheckSchema = codeRequestSchema.extend({
  code: z
    .string('Enter the code from the email.')
    .overwrite((code) => tidyLine(code.normalize('NFKC')).replace(/[ -]/g, ''))
    .regex(
      new RegExp(`^\\d{${LIMITS.signInCodeDigits}}$`),
      `The code has ${LIMITS.signInCodeDigits} digits.`,
    ),
});

export const profileSchema = z.object({
  display_name: requiredLineSchema('Your name', LIMITS.personName),
});
