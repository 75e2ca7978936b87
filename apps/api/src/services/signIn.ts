import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { LIMITS, type SignIn, type User } from '@cardhaul/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isBefore } from 'date-fns/isBefore';
import type { AppContext } from '../context';
import { inTransaction, type Database } from '../db/pool';
import { deleteCode, lockCode, saveCode, saveFailures, type SignInCode } from '../db/signInCodes';
import { insertUser } from '../db/users';
import { ApiError, tooMany } from '../lib/errors';
import { openSession } from './sessions';

const CODE_MINUTES = 10;
const MAX_FAILURES = 5;
const LOCK_MINUTES = 15;

// Keyed, because anyone with a copy of the table could try every 8-digit code against a plain hash.
const hashCode = ({ config }: AppContext, email: string, code: string) =>
  createHmac('sha256', config.authSecret).update(`${email} ${code}`).digest();

const codeMail = (to: string, code: string) => ({
  to,
  subject: 'Your Cardhaul sign-in code',
  text: [
    `Your Cardhaul sign-in code is ${code}`,
    `It works once, for the next ${CODE_MINUTES} minutes.`,
    "If you didn't ask for it, you can ignore this email.",
  ].join('\n\n'),
});

export async function sendCode(context: AppContext, email: string): Promise<void> {
  const code = Array.from({ length: LIMITS.signInCodeDigits }, () => randomInt(10)).join('');
  // Mailed first, so that a mail that fails leaves the earlier code working.
  await context.mailer.send(codeMail(email, code)).catch((cause: unknown) => {
    const message = "We couldn't send the email. Check the address, or try again shortly.";
    throw new ApiError('UNAVAILABLE', message, { cause });
  });
  const expiresAt = addMinutes(context.now(), CODE_MINUTES);
  await saveCode(context.pool, email, hashCode(context, email, code), expiresAt);
}

export async function verifyCode(
  context: AppContext,
  email: string,
  code: string,
): Promise<SignIn> {
  const now = context.now();
  // A refusal is thrown only after the commit, which keeps the count of failures.
  const outcome = await inTransaction(context.pool, async (db) => {
    const refusal = await spendCode(db, email, hashCode(context, email, code), now);
    if (refusal) return refusal;
    const user = await findOrCreateUser(db, email, now);
    return { token: await openSession(db, user.id, now), user };
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

/** Uses the code up, or gives the reason why not. */
async function spendCode(db: Database, email: string, codeHash: Buffer, now: Date) {
  const stored = await lockCode(db, email, now);
  const { failures, secondsLeft } = recentFailures(stored, now);
  if (failures >= MAX_FAILURES) return tooMany('wrong codes', secondsLeft);

  if (!stored.code_hash || !timingSafeEqual(stored.code_hash, codeHash)) {
    await saveFailures(db, email, failures + 1, now);
    return new ApiError('WRONG_CODE', "That code isn't right. Check the latest email.");
  }
  if (!isBefore(now, stored.expires_at)) {
    return new ApiError('CODE_EXPIRED', 'That code has expired. Ask for a new one.');
  }
  await deleteCode(db, email);
  return null;
}

/** Failures are forgotten, and a lock ends, a while after the last of them. */
function recentFailures({ failures, last_failed_at }: SignInCode, now: Date) {
  const secondsLeft = last_failed_at
    ? differenceInSeconds(addMinutes(last_failed_at, LOCK_MINUTES), now)
    : 0;
  return { failures: secondsLeft > 0 ? failures : 0, secondsLeft };
}

/** "anna.berg+expo@acme.com" starts out as "Anna Berg". */
function nameFromEmail(email: string): string {
  const mailbox = [...email.replace(/[+@].*/, '')].slice(0, LIMITS.personName).join('');
  const words = mailbox.match(/[\p{L}']+/gu) ?? [mailbox];
  return words.map((word) => word.replace(/^./u, (letter) => letter.toUpperCase())).join(' ');
}

export function findOrCreateUser(db: Database, email: string, now: Date): Promise<User> {
  return insertUser(db, {
    id: randomUUID(),
    email,
    display_name: nameFromEmail(email),
    created_at: now.toISOString(),
  });
}
