import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { eventually } from '../support/eventually';

const API_FOLDER = path.join(__dirname, '../..');

export const build = () => execSync('npm run -s build', { cwd: API_FOLDER, stdio: 'pipe' });

/** Runs what `npm start` runs, with these settings alone, and away from any .env file. */
export function runBuiltServer(settings) {
  const entry = path.join(API_FOLDER, 'dist/index.js');
  const child = spawn(process.execPath, [entry], { env: settings, cwd: tmpdir() });
  const server = { child, output: '', exited: once(child, 'close').then(([code]) => code) };
  child.stdout.on('data', (chunk) => (server.output += chunk));
  child.stderr.on('data', (chunk) => (server.output += chunk));
  return server;
}

export async function startBuiltServer(settings) {
  const server = runBuiltServer(settings);
  const [, port] = await eventually(() => {
    if (server.child.exitCode !== null) throw new Error(server.output);
    return /"port":(\d+)/.exec(server.output);
  });
  return Object.assign(server, { url: `http://127.0.0.1:${port}` });
}

/** A real SMTP server on loopback. It refuses addresses at refused.example, quoting them. */
export async function startMailServer() {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(password === 'p@ss' ? null : new Error('Wrong password'), { user: username }),
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@refused.example') ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      messages.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
      done();
    },
  });
  smtp.on('error', () => {});
  const listen = (port) => once(smtp.server.listen(port, '127.0.0.1'), 'listening');

  await listen(0);
  const { port } = smtp.server.address();
  return {
    url: `smtp://cardhaul:p%40ss@127.0.0.1:${port}`,
    latestTo: (email) => messages.findLast((message) => message.to === email).source,
    stop: () => smtp.server.close(),
    start: () => listen(port),
  };
}
