import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Mailer } from './lib/mailer';
import type { Reader } from './reader';
import type { Stores } from './stores/store';

/** Everything outside the process that the server touches. An entry point builds it. */
export type AppContext = {
  config: Config;
  pool: Pool;
  logger: Logger;
  mailer: Mailer;
  reader: Reader;
  stores: Stores;
  now: () => Date;
};
