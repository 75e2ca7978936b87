import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { it } from 'node:test';
import { createStores, storeSettingsSchema } from '../../src/stores/settings';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const APP_STORE = {
  APP_STORE_BUNDLE_ID: 'com.cardhaul.app',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'key',
  APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

const settingsAtFault = (settings) =>
  storeSettingsSchema.safeParse(settings).error.issues.map((issue) => issue.path.at(-1));

it('without settings there are no stores', () => {
  assert.deepEqual(createStores(storeSettingsSchema.parse({})), {});
});

it('a store that is half set up names its missing setting', () => {
  assert.deepEqual(settingsAtFault({ ...APP_STORE, APP_STORE_KEY_ID: undefined }), [
    'APP_STORE_KEY_ID',
  ]);
});

it('a key that is no key is refused at the start', () => {
  assert.deepEqual(settingsAtFault({ ...APP_STORE, APP_STORE_PRIVATE_KEY: 'AuthKey.p8' }), [
    'APP_STORE_PRIVATE_KEY',
  ]);
});

it('a key may be written on one line', () => {
  const oneLine = APP_STORE.APP_STORE_PRIVATE_KEY.replaceAll('\n', '\\n');
  const { apple } = storeSettingsSchema.parse({ ...APP_STORE, APP_STORE_PRIVATE_KEY: oneLine });
  assert.ok(apple.APP_STORE_PRIVATE_KEY.equals(privateKey));
});
