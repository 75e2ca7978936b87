import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import type { AppContext } from '../context';
import { resumeSession } from '../services/sessions';
import { createAudience } from './audience';
import { startListener } from './listener';
import { acceptSignalR } from './signalR';

// Phones send only a handshake and pings.
const MAX_MESSAGE_BYTES = 1024;

function refuse(stream: Duplex, status: number): void {
  const answer = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`;
  stream.end(answer, () => stream.destroy());
}

/** Serves `/hub`, which tells a team's phones what to pull. Records never travel over it. */
export async function startHub(context: AppContext, httpServer: Server) {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });
  const audience = createAudience(context);
  const listener = await startListener(context, {
    onAnnouncement: audience.tell,
    onReconnected: audience.tellAllToCatchUp,
  });

  async function upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    if (request.url?.split('?')[0] !== '/hub') return refuse(stream, 404);
    const session = await resumeSession(context, request.headers.authorization);
    if (!session?.membership) return refuse(stream, session ? 403 : 401);

    const { teamId } = session.membership;
    sockets.handleUpgrade(request, stream, head, (socket) => {
      acceptSignalR(socket, (connection) => {
        const phone = { ...connection, teamId, tokenHash: session.tokenHash };
        audience.add(phone);
        socket.on('close', () => audience.remove(phone));
      });
    });
  }

  httpServer.on('upgrade', (request, stream, head) => {
    // Until `ws` takes the stream over, nothing else hears a phone that drops off the network.
    stream.on('error', () => stream.destroy());
    upgrade(request, stream, head).catch((err: unknown) => {
      context.logger.warn({ err }, 'Could not open a socket');
      refuse(stream, 503);
    });
  });

  async function close(): Promise<void> {
    sockets.close();
    for (const socket of sockets.clients) socket.terminate();
    await listener.close();
  }
  return { close };
}
