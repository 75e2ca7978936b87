import { randomInt, randomUUID } from 'node:crypto';
import { LIMITS, canManage, type Role, type Team } from '@cardhaul/domain';
import type { AppContext } from '../context';
import { activateMembership, findActiveMembership, needsReadmission } from '../db/memberships';
import { inTransaction, type Database } from '../db/pool';
import { deleteRemoval } from '../db/removals';
import { getTeam, insertTeam, lockTeamByInviteCode, updateTeam } from '../db/teams';
import { lockUser } from '../db/users';
import { ApiError, signedOut } from '../lib/errors';
import { checkRoomForMember } from './plans';
import { withTeamLock, writeAsMember, type Caller, type TeamWrite } from './teamWrite';

// Leaves out what is misread across a table: 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B and U V.
const INVITE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';

function createInviteCode(): string {
  const pick = () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)];
  return Array.from({ length: LIMITS.inviteCodeLength }, pick).join('');
}

export const teamAsSeenBy = (role: Role, team: Team): Team =>
  canManage(role) ? team : { ...team, invite_code: null };

/** Locks the user, so that two requests cannot each put them in a team. */
async function requireNoTeam(db: Database, userId: string): Promise<void> {
  if (!(await lockUser(db, userId))) throw signedOut();
  if (await findActiveMembership(db, userId)) {
    throw new ApiError('CONFLICT', "You're already in a team. Leave it first.");
  }
}

async function admit(write: TeamWrite, userId: string, role: Role): Promise<void> {
  await activateMembership(write, userId, role);
  await deleteRemoval(write.db, userId);
}

export function createTeam(context: AppContext, userId: string, name: string): Promise<Team> {
  const now = context.now();
  const team = {
    id: randomUUID(),
    name,
    invite_code: createInviteCode(),
    owner_id: userId,
    created_at: now.toISOString(),
  };
  return inTransaction(context.pool, async (db) => {
    await requireNoTeam(db, userId);
    await insertTeam(db, team);
    await withTeamLock({ db, teamId: team.id, now }, (write) => admit(write, userId, 'owner'));
    return team;
  });
}

export function joinTeam(context: AppContext, userId: string, inviteCode: string): Promise<Team> {
  return inTransaction(context.pool, async (db) => {
    await requireNoTeam(db, userId);
    const team = await lockTeamByInviteCode(db, inviteCode);
    if (!team) {
      throw new ApiError('NOT_FOUND', 'No team has that invite code. Ask for the latest one.');
    }
    const scope = { db, teamId: team.id };
    if (await needsReadmission(scope, userId)) {
      const message = 'You were removed from this team. Ask an admin to invite you again.';
      throw new ApiError('REMOVED', message);
    }
    await checkRoomForMember(context, scope);
    await withTeamLock({ ...scope, now: context.now() }, (write) => admit(write, userId, 'member'));
    return teamAsSeenBy('member', team);
  });
}

export function renameTeam(context: AppContext, caller: Caller, name: string): Promise<Team> {
  return writeAsMember(context, caller, (write) => {
    if (write.isRepeat) return getTeam(write);
    write.changed('team');
    return updateTeam(write, { name });
  });
}

export function replaceInviteCode(write: TeamWrite): Promise<Team> {
  write.changed('team');
  return updateTeam(write, { invite_code: createInviteCode() });
}

export function renewInviteCode(context: AppContext, caller: Caller): Promise<Team> {
  return writeAsMember(context, caller, (write) =>
    write.isRepeat ? getTeam(write) : replaceInviteCode(write),
  );
}
