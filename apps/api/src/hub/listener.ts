import { Client } from 'pg';
import type { AppContext } from '../context';
import { CHANNEL, type Announcement } from '../db/announcements';
import { connectionSettings } from '../db/pool';

const RETRY_MS = 500;

type Handlers = {
  onAnnouncement: (announcement: Announcement) => void;
  /** Whatever was announced while the connection was down has been missed. */
  onReconnected: () => void;
};

/** Holds a connection of its own to PostgreSQL, and replaces it whenever it is lost. */
export async function startListener({ config, logger }: AppContext, handlers: Handlers) {
  let client: Client;
  let retry: NodeJS.Timeout | undefined;

  async function listen(): Promise<void> {
    client = new Client(connectionSettings(config.databaseUrl));
    client.on('notification', ({ payload }) => {
      if (payload) handlers.onAnnouncement(JSON.parse(payload) as Announcement);
    });
    client.on('error', (err) => logger.warn({ err }, 'Stopped hearing about changes'));
    // A connection that fails to open ends too, so this one handler keeps trying for ever.
    client.once('end', retrySoon);
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
  }

  function retrySoon(): void {
    retry = setTimeout(
      () => void listen().then(handlers.onReconnected, () => client.end()),
      RETRY_MS,
    );
  }

  async function close(): Promise<void> {
    clearTimeout(retry);
    await client.off('end', retrySoon).end();
  }

  await listen();
  return { close };
}
