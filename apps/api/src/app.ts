import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context';
import { answerError, answerNotFound } from './middleware/errors';
import { limitRequests } from './middleware/rateLimits';
import { logRequests } from './middleware/requestLog';
import { loadSession } from './middleware/session';
import { authRouter } from './routes/auth';
import { boothRouter } from './routes/booth';
import { cardRouter } from './routes/card';
import { contactsRouter } from './routes/contacts';
import { eventsRouter } from './routes/events';
import { fieldsRouter } from './routes/fields';
import { healthRouter } from './routes/health';
import { meRouter } from './routes/me';
import { mediaRouter } from './routes/media';
import { membersRouter } from './routes/members';
import { notesRouter } from './routes/notes';
import { pagesRouter } from './routes/pages';
import { planRouter } from './routes/plan';
import { scansRouter } from './routes/scans';
import { tagsRouter } from './routes/tags';
import { tasksRouter } from './routes/tasks';
import { teamsRouter } from './routes/teams';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.proxyHops);
  app.set('etag', false);

  app.use(logRequests(context.logger));
  // Other sites show the public pages' pictures in their link previews.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(healthRouter(context));
  app.use(loadSession(context));
  app.use(limitRequests());
  app.use(express.json({ limit: '1mb' }));

  app.use(authRouter(context));
  app.use(meRouter(context));
  app.use(teamsRouter(context));
  app.use(membersRouter(context));
  app.use(mediaRouter(context));
  app.use(scansRouter(context));
  app.use(contactsRouter(context));
  app.use(notesRouter(context));
  app.use(tasksRouter(context));
  app.use(tagsRouter(context));
  app.use(eventsRouter(context));
  app.use(fieldsRouter(context));
  app.use(cardRouter(context));
  app.use(boothRouter(context));
  app.use(planRouter(context));
  app.use(pagesRouter(context));

  app.use(answerNotFound);
  app.use(answerError(context.logger));
  return app;
}
