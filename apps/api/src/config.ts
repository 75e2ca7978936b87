import path from 'node:path';
import { z } from 'zod';
import { storeSettingsSchema, type StoreSettings } from './stores/settings';

/** Holds for this file in src/, and for the bundle in dist/. */
export const MIGRATIONS_FOLDER = path.join(__dirname, '../migrations');

const MIN_SECRET_LENGTH = 16;

// Each message follows the setting's name.
const required = z.string('is not set');

const address = (protocol: RegExp, example: string) =>
  required.pipe(z.url({ protocol, error: `must look like ${example}` }));

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const settingsSchema = z
  .object({
    DATABASE_URL: required.regex(
      /^postgres(ql)?:\/\//,
      'must look like postgres://user:password@host:5432/cardhaul',
    ),
    PORT: wholeNumber(0, 65_535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: address(/^https?$/, 'https://cards.example.com'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
    MAIL_FROM: required.includes('@', 'must look like Cardhaul <cards@example.com>'),
    MEDIA_DIR: required,
    AUTH_SECRET: required.min(MIN_SECRET_LENGTH, `needs at least ${MIN_SECRET_LENGTH} characters`),
    PROXY_HOPS: wholeNumber(0, 10).default(0),
    READER_WORKERS: wholeNumber(1, 64).default(1),
  })
  .transform((settings) => ({
    databaseUrl: settings.DATABASE_URL,
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: settings.PUBLIC_URL.replace(/\/+$/, ''),
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    mediaDir: path.resolve(settings.MEDIA_DIR),
    authSecret: settings.AUTH_SECRET,
    proxyHops: settings.PROXY_HOPS,
    readerWorkers: settings.READER_WORKERS,
  }));

export type Config = z.output<typeof settingsSchema> & { stores: StoreSettings };

type Environment = Record<string, string | undefined>;

/** Throws one line that names every setting that is missing or wrong. A blank one is missing. */
export function readConfig(environment: Environment, defaults: Environment = {}): Config {
  const given = { ...defaults };
  for (const [name, value] of Object.entries(environment)) {
    if (value?.trim()) given[name] = value.trim();
  }
  const settings = settingsSchema.safeParse(given);
  const stores = storeSettingsSchema.safeParse(given);
  if (settings.success && stores.success) return { ...settings.data, stores: stores.data };

  const problems = [settings, stores]
    .flatMap(({ error }) => error?.issues ?? [])
    .map((issue) => `${String(issue.path.at(-1))} ${issue.message.replace(/\.$/, '')}`);
  throw new Error(`${problems.join('; ')}.`);
}
