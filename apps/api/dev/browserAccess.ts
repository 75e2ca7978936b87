// What only the browser preview needs. A phone has no origin, and sends its token as a header.
import type { IncomingMessage } from 'node:http';
import cors from 'cors';
import express, { type RequestHandler } from 'express';
import type { AppContext } from '../src/context';
import { startServer, type RunningServer } from '../src/server';

/** A browser can put no header on a socket, an image or a recording. */
function takeTokenFromQuery(request: IncomingMessage): void {
  const token = new URLSearchParams(request.url?.split('?')[1]).get('access_token');
  if (token) request.headers.authorization = `Bearer ${token}`;
}

export async function startServerForBrowsers(
  context: AppContext,
  app: RequestHandler,
): Promise<RunningServer> {
  const allowAnyOrigin = cors({ exposedHeaders: 'Retry-After', maxAge: 600 });
  const server = await startServer(context, express().use(allowAnyOrigin, app));
  server.httpServer.prependListener('request', takeTokenFromQuery);
  server.httpServer.prependListener('upgrade', takeTokenFromQuery);
  return server;
}
