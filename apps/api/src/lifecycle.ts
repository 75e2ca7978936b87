import type { AppContext } from './context';
import { startJobs } from './jobs/schedule';
import { messageOf } from './lib/errors';
import type { RunningServer } from './server';

/** Runs the scheduled jobs beside the server. On a signal, both finish what they have begun. */
export function runUntilSignalled(context: AppContext, server: RunningServer): void {
  const jobs = startJobs(context);

  async function shutDown(signal: string): Promise<void> {
    context.logger.info({ signal }, 'Shutting down');
    await Promise.all([server.close(), jobs.stop()]);
    await Promise.all([context.reader.close(), context.pool.end()]);
    process.exit(0);
  }

  // A promise settles once, so a signal that both npm and the terminal pass on counts once.
  new Promise<string>((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve))
    .then(shutDown)
    .catch(exitWithMessage);
}

/** For what whoever starts the server must fix, such as a setting: one line, and no stack. */
export function exitWithMessage(error: unknown): never {
  process.stderr.write(`${messageOf(error)}\n`);
  process.exit(1);
}
