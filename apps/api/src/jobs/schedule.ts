import { schedule, shutdown } from 'node-cron';
import type { AppContext } from '../context';
import { inTransaction, onlyRow } from '../db/pool';
import { clearExpired } from './housekeeping';
import { purge } from './purge';
import { recheckSubscriptions } from './recheckSubscriptions';
import { mailReminders } from './reminders';

type Job = { name: string; run: (context: AppContext) => Promise<void> };

const JOBS: (Job & { when: string })[] = [
  { name: 'reminders', when: '* * * * *', run: mailReminders },
  { name: 'subscriptions', when: '*/10 * * * *', run: recheckSubscriptions },
  { name: 'purge', when: '20 3 * * *', run: purge },
  { name: 'housekeeping', when: '40 3 * * *', run: clearExpired },
];

const STOP_WAIT_MS = 20_000;

/** Does nothing while another process runs the same job. A failed job waits for its next turn. */
export async function runAlone(context: AppContext, { name, run }: Job): Promise<void> {
  try {
    await inTransaction(context.pool, async (db) => {
      const lock = await db.query<{ taken: boolean }>(
        'SELECT pg_try_advisory_xact_lock(hashtext($1)) AS taken',
        [`job ${name}`],
      );
      if (onlyRow(lock).taken) await run(context);
    });
  } catch (err) {
    context.logger.error({ err, job: name }, 'A job failed');
  }
}

export function startJobs(context: AppContext): { stop: () => Promise<void> } {
  for (const job of JOBS) {
    schedule(job.when, () => runAlone(context, job), {
      timezone: 'UTC',
      suppressMissedWarning: true,
    });
  }
  return { stop: () => shutdown(STOP_WAIT_MS) };
}
