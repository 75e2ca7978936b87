import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the address asked for, which may hold an invite code or a name. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('close', () => {
      const route = request.route as { path: string } | undefined;
      const entry = {
        method: request.method,
        route: route?.path,
        status: response.headersSent ? response.statusCode : undefined,
        ms: Math.round(performance.now() - startedAt),
        user: request.session?.userId,
      };
      logger.info(entry, response.writableFinished ? 'Answered' : 'Cut off');
    });
    next();
  };
}
