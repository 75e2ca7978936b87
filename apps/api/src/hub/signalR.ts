// The server's side of SignalR's JSON protocol, as far as a hub that only broadcasts needs it.
import type { WebSocket } from 'ws';

const MESSAGE_END = '\x1e';
const MESSAGE_TYPE = { invocation: 1, ping: 6, close: 7 };

// The client hangs up after 30 silent seconds, and itself pings every 15.
const PING_MS = 10_000;
const SILENCE_MS = 60_000;

export type Connection = { invoke: (target: string, argument: unknown) => void; close: () => void };

/** Calls back once the client has sent its handshake, before which it must be sent nothing. */
export function acceptSignalR(socket: WebSocket, onReady: (connection: Connection) => void): void {
  const send = (message: object) => socket.send(JSON.stringify(message) + MESSAGE_END);

  const silence = setTimeout(() => socket.terminate(), SILENCE_MS);
  socket.on('message', () => silence.refresh());
  socket.on('close', () => clearTimeout(silence));
  socket.on('error', () => socket.terminate());

  socket.once('message', () => {
    send({});
    const pings = setInterval(() => send({ type: MESSAGE_TYPE.ping }), PING_MS);
    socket.on('close', () => clearInterval(pings));
    onReady({
      invoke: (target, argument) =>
        send({ type: MESSAGE_TYPE.invocation, target, arguments: [argument] }),
      close() {
        send({ type: MESSAGE_TYPE.close });
        socket.close();
      },
    });
  });
}
