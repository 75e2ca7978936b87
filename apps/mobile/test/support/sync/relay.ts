import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands between a phone and the API on loopback, so that a test can cut the socket too. */
export async function startRelay(apiUrl) {
  const sockets = new Set();
  const server = createServer((phone) => {
    if (relay.isCut) return phone.destroy();
    sockets.add(phone);
    pipeline(phone, connect(new URL(apiUrl).port, '127.0.0.1'), phone, () => sockets.delete(phone));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const relay = {
    url: `http://127.0.0.1:${server.address().port}`,
    isCut: false,
    /** Resolves once the phone has tried to connect again, and failed. */
    async cut() {
      relay.isCut = true;
      for (const socket of sockets) socket.destroy();
      await once(server, 'connection');
    },
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
  return relay;
}
