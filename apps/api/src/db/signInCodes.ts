import { onlyRow, type Database } from './pool';

export type SignInCode = {
  /** Null when someone has guessed without a code having been sent. */
  code_hash: Buffer | null;
  expires_at: string;
  failures: number;
  last_failed_at: string | null;
};

/** Replaces the email's earlier code, but not its count of failures. */
export async function saveCode(db: Database, email: string, codeHash: Buffer, expiresAt: Date) {
  await db.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3`,
    [email, codeHash, expiresAt],
  );
}

/** Guesses sent together take turns on this lock, so each sees the failures before it. */
export async function lockCode(db: Database, email: string, now: Date): Promise<SignInCode> {
  return onlyRow(
    await db.query<SignInCode>(
      `INSERT INTO sign_in_codes (email, expires_at) VALUES ($1, $2)
       ON CONFLICT (email) DO UPDATE SET failures = sign_in_codes.failures
       RETURNING code_hash, expires_at, failures, last_failed_at`,
      [email, now],
    ),
  );
}

export async function saveFailures(db: Database, email: string, failures: number, now: Date) {
  await db.query('UPDATE sign_in_codes SET failures = $2, last_failed_at = $3 WHERE email = $1', [
    email,
    failures,
    now,
  ]);
}

export async function deleteCode(db: Database, email: string): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
}

export async function deleteCodesIdleSince(db: Database, time: Date): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE greatest(expires_at, last_failed_at) < $1', [
    time,
  ]);
}
