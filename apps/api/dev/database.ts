import { escapeIdentifier } from 'pg';
import { migrate, withConnection } from '../src/db/migrate';
import { systemCodeOf } from '../src/lib/errors';

const NO_SUCH_DATABASE = '3D000';

/** Runs a statement about a database from the server's own `postgres` database. */
async function administer(databaseUrl: string, statement: (name: string) => string) {
  const url = new URL(databaseUrl);
  const name = escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '/postgres';
  await withConnection(url.href, (client) => client.query(statement(name)));
}

/** Migrates the database, creating it first if it is missing. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await migrate(databaseUrl);
  } catch (error) {
    const isMissing = error instanceof Error && systemCodeOf(error.cause) === NO_SUCH_DATABASE;
    if (!isMissing) throw error;
    await createDatabase(databaseUrl);
    await migrate(databaseUrl);
  }
}

export const createDatabase = (databaseUrl: string) =>
  administer(databaseUrl, (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);

export const dropDatabase = (databaseUrl: string) =>
  administer(databaseUrl, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
