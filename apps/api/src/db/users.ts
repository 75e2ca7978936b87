import type { User } from '@cardhaul/domain';
import { onlyRow, type Database } from './pool';

const COLUMNS = 'id, email, display_name, created_at';

/** Gives the user who already has this email, if there is one. */
export async function insertUser(db: Database, user: User): Promise<User> {
  return onlyRow(
    await db.query<User>(
      `INSERT INTO users (${COLUMNS}) VALUES ($1, $2, $3, $4)
       ON CONFLICT (email) WHERE email <> '' DO UPDATE SET email = users.email
       RETURNING ${COLUMNS}`,
      [user.id, user.email, user.display_name, user.created_at],
    ),
  );
}

export async function getUser(db: Database, id: string): Promise<User> {
  return onlyRow(await db.query<User>(`SELECT ${COLUMNS} FROM users WHERE id = $1`, [id]));
}

/** Undefined when the account has been deleted. */
export async function lockUser(db: Database, id: string): Promise<User | undefined> {
  const { rows } = await db.query<User>(
    `SELECT ${COLUMNS} FROM users WHERE id = $1 AND email <> '' FOR NO KEY UPDATE`,
    [id],
  );
  return rows[0];
}

export async function updateUser(db: Database, user: User): Promise<void> {
  await db.query('UPDATE users SET email = $2, display_name = $3 WHERE id = $1', [
    user.id,
    user.email,
    user.display_name,
  ]);
}
