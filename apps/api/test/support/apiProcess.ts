import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/**
 * Runs the API in a process of its own, on a free port and a new database. `apiProcessMain.ts` lists
 * the routes that set scenes in it. With `sharing`, it is a second process of that API instead.
 * With `stores`, it sells plans, and so applies the free plan's limits.
 */
export async function startApiProcess({ sharing = null, ...choices } = {}) {
  const options = JSON.stringify({ sharedSettings: sharing?.settings, ...choices });
  const child = fork(path.join(__dirname, 'apiProcessMain.ts'), [options], {
    cwd: path.join(__dirname, '../..'),
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const [started] = await Promise.race([once(child, 'message'), exited]);
  if (!started?.url) throw new Error('The API process did not start.');

  return {
    url: started.url,
    settings: started.settings,
    databaseUrl: started.settings.DATABASE_URL,
    mediaDir: started.settings.MEDIA_DIR,
    pid: child.pid,
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
