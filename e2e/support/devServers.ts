import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { newTestSettings, removeTestData } from '../../apps/api/test/support/testContext';

async function freePort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return String(port);
}

/** Runs `npm run dev` on free ports and a database of its own. */
export async function startDevServers() {
  const settings = {
    ...newTestSettings(),
    PORT: await freePort(),
    RCT_METRO_PORT: await freePort(),
  };
  const expo = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: 'localhost',
  };
  const child = spawn('npm', ['run', 'dev'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, ...settings, ...expo },
    detached: true,
  });
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  return {
    previewUrl: `http://localhost:${settings.RCT_METRO_PORT}`,

    /** Waits for the command to print something, and gives it. */
    async printed(pattern) {
      while (!pattern.test(output)) {
        if (child.exitCode !== null || child.signalCode)
          throw new Error(`npm run dev ended:\n${output}`);
        await setTimeout(100);
      }
      return pattern.exec(output)[0];
    },

    async stop() {
      if (child.exitCode === null) process.kill(-child.pid, 'SIGKILL');
      await closed;
      await removeTestData(settings);
    },
  };
}
