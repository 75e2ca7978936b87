import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Role } from '../roles';
import { idSchema, lineSchema, typedCodeSchema } from './inputs';
import { editShape, type SyncedRecord } from './synced';

export type Team = {
  id: string;
  name: string;
  owner_id: string;
  created_at: string;
  /** Null for everyone but owners and admins. */
  invite_code: string | null;
};

export type Membership = {
  team_id: string;
  user_id: string;
  role: Role;
  status: 'invited' | 'active' | 'removed';
  joined_at: string;
};

/** A membership as teammates pull it; `id` is the user's. A deleted account's texts are empty. */
export type Member = SyncedRecord & Membership & { display_name: string; email: string };

export const memberName = (member: Pick<Member, 'display_name' | 'email'> | undefined) =>
  member?.display_name || member?.email || 'Former member';

export const teamFieldsSchema = z.object({
  name: lineSchema('The team name', LIMITS.teamName.max).min(
    LIMITS.teamName.min,
    `The team name needs at least ${LIMITS.teamName.min} characters.`,
  ),
});

export const joinTeamSchema = z.object({
  invite_code: typedCodeSchema('The invite code').regex(
    new RegExp(`^[A-Z0-9]{${LIMITS.inviteCodeLength}}$`),
    `An invite code has ${LIMITS.inviteCodeLength} letters and digits.`,
  ),
});

export const transferTeamSchema = z.object({ user_id: idSchema });

/** `status: "invited"` readmits someone who was removed. */
export const memberEditSchema = z
  .object({
    role: z.enum(
      ['admin', 'member', 'viewer'],
      'The role is admin, member or viewer. To change the owner, transfer the team.',
    ),
    status: z.enum(['invited', 'active', 'removed'], 'A member is invited, active or removed.'),
  })
  .partial()
  .extend(editShape);
export type MemberEdit = z.output<typeof memberEditSchema>;
