import { runner } from 'node-pg-migrate';
import { Client } from 'pg';
import { MIGRATIONS_FOLDER } from '../config';
import { messageOf } from '../lib/errors';
import { connectionSettings } from './pool';

/** A connection outside the pool, for work at start-up. Its error names the setting to fix. */
export async function withConnection<Result>(
  databaseUrl: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(connectionSettings(databaseUrl));
  await client.connect().catch((cause: unknown) => {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${messageOf(cause)}`, { cause });
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Processes that start together take turns, and the later ones find nothing to do. */
export async function migrate(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_FOLDER,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    }),
  );
}
