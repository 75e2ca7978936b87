import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { createApp } from '../src/app';
import { readConfig } from '../src/config';
import type { AppContext } from '../src/context';
import { createPool } from '../src/db/pool';
import { createLogger } from '../src/lib/logger';
import type { Mailer } from '../src/lib/mailer';
import { exitWithMessage, runUntilSignalled } from '../src/lifecycle';
import { prepareMediaFolder } from '../src/services/mediaFiles';
import { startServerForBrowsers } from './browserAccess';
import { prepareDatabase } from './database';
import { seedDemoTeam } from './demoTeam';
import { DEFAULT_SETTINGS } from './settings';
import { startSourceReader } from './sourceReader';
import { standInStores } from './storeStandIn';

const printingMailer: Mailer = {
  async send({ to, text }) {
    console.log(`Mail to ${to}: ${text.split('\n')[0]}`);
  },
};

/** This computer's address for a phone on the same Wi-Fi. */
function wifiAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

async function main(): Promise<void> {
  // Reads no .env file, which may name a real team's database.
  const config = readConfig(process.env, {
    ...DEFAULT_SETTINGS,
    HOST: '0.0.0.0',
    PUBLIC_URL: `http://${wifiAddress()}:${process.env.PORT || 4000}`,
    MEDIA_DIR: path.join(__dirname, '../../../.data/media'),
  });
  await prepareDatabase(config.databaseUrl);
  await prepareMediaFolder(config);

  const logger = createLogger('warn');
  const context: AppContext = {
    config,
    logger,
    pool: createPool(config.databaseUrl, logger),
    mailer: printingMailer,
    reader: startSourceReader({ workers: config.readerWorkers }),
    stores: standInStores,
    now: () => new Date(),
  };
  const logins = await seedDemoTeam(context);
  runUntilSignalled(context, await startServerForBrowsers(context, createApp(context)));

  console.log(`\nThe Cardhaul API is at ${config.publicUrl}`);
  console.log('Sign in with any email, or with one of these. Its code is printed here.');
  for (const { role, email } of logins) console.log(`  ${role.padEnd(7)} ${email}`);
}

main().catch(exitWithMessage);
