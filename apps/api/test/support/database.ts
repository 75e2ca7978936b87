import { inTransaction } from '../../src/db/pool';
import { eventually } from './eventually';

export async function tablesThatMention(api, text) {
  const { rows } = await api.context.pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'
     AND query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, false, '')::text ILIKE $1
     ORDER BY tablename`,
    [`%${text}%`],
  );
  return rows.map((row) => row.tablename);
}

async function countWaitingForLocks({ context }) {
  const { rowCount } = await context.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}

/** Queues the requests, in order, behind the locks that `lock` takes. Gives their answers. */
export async function sendWhileLocked(api, lock, requests) {
  const answers = [];
  await inTransaction(api.context.pool, async (db) => {
    await lock(db);
    for (const request of requests) {
      answers.push(Promise.resolve(request));
      await eventually(async () => (await countWaitingForLocks(api)) === answers.length);
    }
  });
  return Promise.all(answers);
}
