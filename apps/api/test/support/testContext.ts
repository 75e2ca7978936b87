import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { add } from 'date-fns/add';
import { dropDatabase } from '../../dev/database';
import { DEFAULT_SETTINGS } from '../../dev/settings';
import { readConfig } from '../../src/config';
import { createPool } from '../../src/db/pool';
import { createLogger } from '../../src/lib/logger';
import { createTestReader } from './testReader';

/** Settings that name a new database, on the server at DATABASE_URL, and a new media folder. */
export function newTestSettings() {
  const name = `cardhaul_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL || DEFAULT_SETTINGS.DATABASE_URL);
  databaseUrl.pathname = name;
  return {
    ...DEFAULT_SETTINGS,
    DATABASE_URL: databaseUrl.href,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    MEDIA_DIR: path.join(tmpdir(), name),
  };
}

export async function removeTestData(settings) {
  await rm(settings.MEDIA_DIR, { recursive: true, force: true });
  await dropDatabase(settings.DATABASE_URL);
}

/** Follows the real time until it is set, and then stands still. */
function createClock() {
  let setTime = null;
  const now = () => new Date(setTime ?? Date.now());
  const set = (time) => {
    setTime = time;
  };
  return { now, set, advance: (duration) => set(add(now(), duration)), reset: () => set(null) };
}

function createMailbox() {
  const sent = [];
  const to = (email) => sent.filter((mail) => mail.to === email);
  return {
    send: async (mail) => void sent.push(mail),
    to,
    latestCodeFor: (email) =>
      to(email)
        .flatMap((mail) => /(?<=code is )\d+/.exec(mail.text) ?? [])
        .at(-1),
  };
}

/** The server's real parts, but for a mailbox, a clock and the canned photos. */
export function createTestContext(settings, overrides = {}) {
  const config = readConfig(settings);
  const logger = overrides.logger ?? createLogger('error');
  const clock = createClock();
  const mailbox = createMailbox();
  const context = {
    config,
    logger,
    pool: createPool(config.databaseUrl, logger),
    mailer: mailbox,
    reader: createTestReader(config.readerWorkers),
    stores: {},
    now: clock.now,
    ...overrides,
  };
  return { context, clock, mailbox };
}
