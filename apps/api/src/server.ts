import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { AppContext } from './context';
import { startHub } from './hub/hub';
import { messageOf } from './lib/errors';
import { prepareMediaFolder } from './services/mediaFiles';

// Longer than a proxy's usual 60 s, so that it never reuses a connection that we are closing.
const KEEP_ALIVE_MS = 65_000;
// Enough for a 20 MB brochure on a trade show's Wi-Fi.
const UPLOAD_MS = 15 * 60_000;
const SHUTDOWN_MS = 25_000;

export type RunningServer = { httpServer: Server; port: number; close: () => Promise<void> };

export async function startServer(
  context: AppContext,
  app: RequestListener,
): Promise<RunningServer> {
  const { config, logger } = context;
  await prepareMediaFolder(config);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: UPLOAD_MS },
    app,
  );
  const hub = await startHub(context, httpServer);
  await once(httpServer.listen(config.port, config.host), 'listening').catch((cause: unknown) => {
    throw new Error(`Cannot listen at HOST and PORT: ${messageOf(cause)}`, { cause });
  });
  const { port } = httpServer.address() as AddressInfo;
  logger.info({ host: config.host, port }, 'Listening');

  async function close(): Promise<void> {
    await Promise.all([finishRequests(httpServer), hub.close()]);
  }
  return { httpServer, port, close };
}

async function finishRequests(httpServer: Server): Promise<void> {
  // `close` ends only the connections that are idle at that moment.
  const sweep = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_MS);
  await once(httpServer.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}
