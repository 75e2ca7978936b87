import type { Connection } from './connection';
import { Socket } from './socket';
import type { SyncServices } from './syncServices';

const POLL_MS = 15_000;

type Parts = {
  /** Without names, pulls everything. */
  pull: (names?: string[]) => Promise<void>;
  /** Sends the outbox and the scans without waiting out their backoff. */
  send: () => Promise<unknown>;
  connection: Connection;
};

/** Decides when to sync. Returns the way to stop. */
export function startTriggers(services: SyncServices, token: string, parts: Parts) {
  const { pull, send, connection } = parts;
  const catchUp = () => void Promise.all([send(), pull()]);

  const socket = new Socket(`${services.apiUrl}/hub`, token, {
    onChanged: (names) => {
      void pull(names);
      // Scans may be waiting for more card reads, or for a role that may scan.
      if (names.includes('plan') || names.includes('members')) void send();
    },
    onConnected: catchUp,
    // The server closes a removed member's socket, and a pull finds that out.
    onLost: () => void pull(),
  });

  const poll = setInterval(() => {
    if (!socket.isConnected || connection.isOffline()) void pull();
  }, POLL_MS);

  function resume() {
    connection.abandonStuckCalls();
    socket.connect();
    catchUp();
  }
  const subscriptions = [
    services.network.onReconnect(resume),
    services.appState.onForeground(resume),
  ];
  resume();

  return () => {
    clearInterval(poll);
    socket.close();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
