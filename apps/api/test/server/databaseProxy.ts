import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands between a server and PostgreSQL, so that a test can make PostgreSQL seem to restart. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const connections = new Set();
  const proxy = createServer((incoming) => {
    connections.add(incoming);
    pipeline(incoming, connect(Number(target.port || 5432), target.hostname), incoming, () => {});
  });
  const listen = (port) => once(proxy.listen(port, '127.0.0.1'), 'listening');

  await listen(0);
  const { port } = proxy.address();
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    stop() {
      proxy.close();
      for (const connection of connections) connection.destroy();
    },
    start: () => listen(port),
  };
}
