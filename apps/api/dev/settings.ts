import { randomBytes } from 'node:crypto';

/** What the dev entry and the tests fall back on. Neither sends mail, so SMTP_URL goes unused. */
export const DEFAULT_SETTINGS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/cardhaul',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Cardhaul <cardhaul@example.com>',
  AUTH_SECRET: randomBytes(32).toString('hex'),
};
