import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { createAppStore } from './appStore';
import { createGooglePlay } from './googlePlay';
import type { Stores } from './store';

const APP_STORE_URL = 'https://api.storekit.apple.com';
const APP_STORE_SANDBOX_URL = 'https://api.storekit-sandbox.apple.com';

const required = z.string("is missing: set all of this store's settings, or none.");

/** PEM text. On one line, as Google's key file has it, `\n` stands for a line break. */
const privateKey = required.transform((pem, check) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    check.addIssue('must be a private key in PEM form.');
    return z.NEVER;
  }
});

/** Undefined when none of these settings is given, and otherwise all of them. */
function allOrNone<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.preprocess(
    (env: NodeJS.ProcessEnv) => (Object.keys(shape).some((name) => env[name]) ? env : undefined),
    z.object(shape).optional(),
  );
}

/** Parses the whole environment. The last part of an issue's path names the setting at fault. */
export const storeSettingsSchema = z.preprocess(
  (env: NodeJS.ProcessEnv) => ({ ...env, apple: env, google: env }),
  z.object({
    ACCEPT_TEST_PURCHASES: z.stringbool('must be true or false.').default(false),
    apple: allOrNone({
      APP_STORE_BUNDLE_ID: required,
      APP_STORE_ISSUER_ID: required,
      APP_STORE_KEY_ID: required,
      APP_STORE_PRIVATE_KEY: privateKey,
    }),
    google: allOrNone({
      GOOGLE_PLAY_PACKAGE_NAME: required,
      GOOGLE_PLAY_CLIENT_EMAIL: required,
      GOOGLE_PLAY_PRIVATE_KEY: privateKey,
    }),
  }),
);
export type StoreSettings = z.output<typeof storeSettingsSchema>;

/** The real stores. Only the production entry calls this. */
export function createStores({ apple, google, ACCEPT_TEST_PURCHASES }: StoreSettings): Stores {
  const stores: Stores = {};
  if (apple) {
    stores.app_store = createAppStore({
      bundleId: apple.APP_STORE_BUNDLE_ID,
      issuerId: apple.APP_STORE_ISSUER_ID,
      keyId: apple.APP_STORE_KEY_ID,
      privateKey: apple.APP_STORE_PRIVATE_KEY,
      apiUrls: ACCEPT_TEST_PURCHASES ? [APP_STORE_URL, APP_STORE_SANDBOX_URL] : [APP_STORE_URL],
    });
  }
  if (google) {
    stores.google_play = createGooglePlay({
      packageName: google.GOOGLE_PLAY_PACKAGE_NAME,
      clientEmail: google.GOOGLE_PLAY_CLIENT_EMAIL,
      privateKey: google.GOOGLE_PLAY_PRIVATE_KEY,
      acceptTestPurchases: ACCEPT_TEST_PURCHASES,
      apiUrl: 'https://androidpublisher.googleapis.com',
      tokenUrl: 'https://oauth2.googleapis.com/token',
    });
  }
  return stores;
}
