import dotenv from 'dotenv';
import { createApp } from './app';
import { readConfig } from './config';
import type { AppContext } from './context';
import { migrate } from './db/migrate';
import { createPool } from './db/pool';
import { createLogger } from './lib/logger';
import { createSmtpMailer } from './lib/mailer';
import { exitWithMessage, runUntilSignalled } from './lifecycle';
import { startReader } from './reader';
import { startServer } from './server';
import { createStores } from './stores/settings';

async function main(): Promise<void> {
  dotenv.config({ quiet: true });
  const config = readConfig(process.env);
  await migrate(config.databaseUrl);

  const logger = createLogger('info');
  const context: AppContext = {
    config,
    logger,
    pool: createPool(config.databaseUrl, logger),
    mailer: createSmtpMailer(config),
    reader: startReader({ workers: config.readerWorkers }),
    stores: createStores(config.stores),
    now: () => new Date(),
  };
  runUntilSignalled(context, await startServer(context, createApp(context)));
}

main().catch(exitWithMessage);
