import { Pool, TypeOverrides, types, type PoolClient, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';
import { messageOf, systemCodeOf } from '../lib/errors';

/** The pool, or one of its connections inside a transaction. */
export type Database = Pick<PoolClient, 'query'>;

/** A connection, and the one team that a statement may touch. */
export type TeamScope = { db: Database; teamId: string };

export const connectionSettings = (databaseUrl: string) => ({
  connectionString: databaseUrl,
  connectionTimeoutMillis: 10_000,
  // Notices a database server that vanished without closing the connection.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

/** Rows come back as the API sends them: times as ISO text, days as YYYY-MM-DD, counts as numbers. */
function recordTypes(): TypeOverrides {
  const { DATE, INT8, TIMESTAMPTZ } = types.builtins;
  const parseTime = types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const overrides = new TypeOverrides();
  overrides.setTypeParser(TIMESTAMPTZ, (text) => parseTime(text).toISOString());
  overrides.setTypeParser(DATE, String);
  overrides.setTypeParser(INT8, Number);
  return overrides;
}

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    ...connectionSettings(databaseUrl),
    // Queries started together on one connection run in order, in a single round trip.
    pipeline: true,
    types: recordTypes(),
  });
  // Unheard, a lost connection would end the process. The pool replaces it, and a query that was
  // using it fails by itself.
  pool.on('error', (err) => logger.warn({ err }, 'Lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export async function inTransaction<Result>(
  pool: Pool,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/** The row of a statement that always gives one, such as `INSERT ... RETURNING`. */
export function onlyRow<Row extends QueryResultRow>({ rows: [row] }: { rows: Row[] }): Row {
  if (!row) throw new Error('The statement gave no row.');
  return row;
}

// The network's codes, then PostgreSQL's classes: no connection, none left, and shutting down.
const OUTAGE_CODES = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|0800|533|57P)/;
// pg gives its own errors no code.
const OUTAGE_MESSAGES = /^(Connection terminated|timeout exceeded|Client .* not queryable)/;

export const isDatabaseOutage = (error: unknown) =>
  OUTAGE_CODES.test(systemCodeOf(error)) || OUTAGE_MESSAGES.test(messageOf(error));
