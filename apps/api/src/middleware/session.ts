import type { Request, RequestHandler } from 'express';
import type { AppContext } from '../context';
import type { Session } from '../db/sessions';
import { signedOut } from '../lib/errors';
import { resumeSession } from '../services/sessions';

declare module 'express-serve-static-core' {
  interface Request {
    session?: Session;
  }
}

/** Notes who is calling, if anyone. Each route then says whom it lets in. */
export function loadSession(context: AppContext): RequestHandler {
  return async (request, _response, next) => {
    request.session = await resumeSession(context, request.headers.authorization);
    next();
  };
}

export function requireSession(request: Request): Session {
  if (!request.session) throw signedOut();
  return request.session;
}
