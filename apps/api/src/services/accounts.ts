import type { Account, User } from '@cardhaul/domain';
import type { AppContext } from '../context';
import { findActiveMembership, updateMembership } from '../db/memberships';
import { inTransaction, type Database } from '../db/pool';
import { deleteRemoval, findRemoval } from '../db/removals';
import { deleteSessionsOfUser } from '../db/sessions';
import { deleteCode } from '../db/signInCodes';
import { findTeam, lockTeamsOfUser } from '../db/teams';
import { getUser, lockUser, updateUser } from '../db/users';
import { signedOut } from '../lib/errors';
import { removeDigitalCard } from './cards';
import { resign } from './departures';
import { removeMediaFiles } from './mediaFiles';
import { teamAsSeenBy } from './teams';
import { withTeamLock } from './teamWrite';

export async function getAccount({ pool }: AppContext, userId: string): Promise<Account> {
  const user = await getUser(pool, userId);
  const membership = await findActiveMembership(pool, userId);
  const team = membership && (await findTeam({ db: pool, teamId: membership.team_id }));
  if (membership && team) return { user, team: teamAsSeenBy(membership.role, team), membership };
  return { user, team: null, membership: (await findRemoval(pool, userId)) ?? null };
}

/** Members' records show the user's name and email, so each of their teams pulls them again. */
async function saveUser(db: Database, user: User, now: Date): Promise<void> {
  await updateUser(db, user);
  for (const teamId of await lockTeamsOfUser(db, user.id)) {
    await withTeamLock({ db, teamId, now }, (write) => updateMembership(write, user.id));
  }
}

export function renameUser(context: AppContext, userId: string, name: string): Promise<void> {
  return inTransaction(context.pool, async (db) => {
    const user = await lockUser(db, userId);
    if (!user) throw signedOut();
    await saveUser(db, { ...user, display_name: name }, context.now());
  });
}

/** What the user added to a team stays with it, under a row that no longer says who they were. */
export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  const now = context.now();
  const files = await inTransaction(context.pool, async (db) => {
    // Signing in locks the code and then the user. The other order here could deadlock with it.
    await deleteCode(db, (await getUser(db, userId)).email);
    const user = await lockUser(db, userId);
    if (!user) throw signedOut();
    await deleteSessionsOfUser(db, userId);
    await saveUser(db, { ...user, email: '', display_name: '' }, now);
    await deleteRemoval(db, userId);

    const cardPhotos = await removeDigitalCard(db, userId);
    const membership = await findActiveMembership(db, userId);
    if (membership) {
      await withTeamLock({ db, teamId: membership.team_id, now }, (write) =>
        resign(write, userId, membership.role),
      );
    }
    return cardPhotos;
  });
  await removeMediaFiles(context.config, files);
}
