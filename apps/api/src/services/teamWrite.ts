import { canWrite, type Role } from '@cardhaul/domain';
import type { AppContext } from '../context';
import { announce, type ChangeName } from '../db/announcements';
import { claimIdempotencyKey } from '../db/idempotencyKeys';
import { findActiveMembership } from '../db/memberships';
import { inTransaction, type TeamScope } from '../db/pool';
import { raiseRevision } from '../db/teams';
import { ApiError, noLongerInTeam } from '../lib/errors';

export type RoleRule = (role: Role) => boolean;

/** The member who sent a request. */
export type Caller = {
  userId: string;
  teamId: string;
  role: Role;
  /** The rule that let the request in, to be asked again once the team is locked. */
  allows?: RoleRule;
  idempotencyKey?: Buffer;
};

/** A transaction that holds a team's lock. Every row that it changes takes its `revision`. */
export type TeamWrite = TeamScope & {
  revision: number;
  now: Date;
  /** Names what the team's phones are told to pull after the commit. */
  changed: (...names: ChangeName[]) => void;
};

export type MemberWrite = TeamWrite & {
  userId: string;
  role: Role;
  /** This request was applied before: change nothing, and answer with the current record. */
  isRepeat: boolean;
};

export function checkRole(role: Role, allows: RoleRule): void {
  if (allows(role)) return;
  if (!canWrite(role)) throw new ApiError('READ_ONLY', 'Read-only access');
  const who = allows('admin') ? 'owners and admins' : "the team's owner";
  throw new ApiError('FORBIDDEN', `Only ${who} can do that.`);
}

/**
 * Runs `work` under the team's lock, inside a transaction that is already open. As a team's writes
 * take turns, their revisions are in commit order, and each sees all that came before it.
 */
export async function withTeamLock<Result>(
  { db, teamId, now }: TeamScope & { now: Date },
  work: (write: TeamWrite) => Promise<Result>,
): Promise<Result> {
  const revision = await raiseRevision({ db, teamId });
  if (revision === undefined) throw noLongerInTeam();
  const names = new Set<ChangeName>();
  const changed = (...more: ChangeName[]) => more.forEach((name) => names.add(name));
  const result = await work({ db, teamId, revision, now, changed });
  if (names.size > 0) await announce(db, { kind: 'changed', teamId, names: [...names] });
  return result;
}

/** A write that no member asked for, such as a job's. */
export function writeTeam<Result>(
  context: Pick<AppContext, 'pool' | 'now'>,
  teamId: string,
  work: (write: TeamWrite) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context.pool, (db) =>
    withTeamLock({ db, teamId, now: context.now() }, work),
  );
}

/** A member's write. They may have been removed or demoted while it waited for the lock. */
export function writeAsMember<Result>(
  context: Pick<AppContext, 'pool' | 'now'>,
  { userId, teamId, allows, idempotencyKey }: Caller,
  work: (write: MemberWrite) => Promise<Result>,
): Promise<Result> {
  return writeTeam(context, teamId, async (write) => {
    const [membership, isFirst] = await Promise.all([
      findActiveMembership(write.db, userId),
      idempotencyKey ? claimIdempotencyKey(write, idempotencyKey, write.now) : true,
    ]);
    if (membership?.team_id !== teamId) throw noLongerInTeam();
    if (allows) checkRole(membership.role, allows);
    return work({ ...write, userId, role: membership.role, isRepeat: !isFirst });
  });
}
