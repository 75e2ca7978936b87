import { randomBytes } from 'node:crypto';
import { differenceInHours } from 'date-fns/differenceInHours';
import { subDays } from 'date-fns/subDays';
import type { AppContext } from '../context';
import { announce } from '../db/announcements';
import type { Database } from '../db/pool';
import {
  deleteSession,
  findSession,
  insertSession,
  touchSession,
  type Session,
} from '../db/sessions';
import { sha256 } from '../lib/hash';

export const SESSION_IDLE_DAYS = 90;

/** Gives the new session's token, of which only the hash is stored. */
export async function openSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(db, sha256(token), userId, now);
  return token;
}

export async function resumeSession(
  { pool, now }: AppContext,
  authorizationHeader = '',
): Promise<Session | undefined> {
  const token = /^Bearer +(\S+)$/i.exec(authorizationHeader)?.[1];
  if (!token) return undefined;
  const session = await findSession(pool, sha256(token), subDays(now(), SESSION_IDLE_DAYS));
  // Noting each use would turn every read into a write.
  if (session && differenceInHours(now(), session.lastUsedAt) >= 1) {
    await touchSession(pool, session.tokenHash, now());
  }
  return session;
}

export async function endSession({ pool }: AppContext, session: Session): Promise<void> {
  await deleteSession(pool, session.tokenHash);
  if (session.membership) {
    await announce(pool, { kind: 'signed-out', teamId: session.membership.teamId });
  }
}
