import * as SecureStore from 'expo-secure-store';

/** Small values in the keychain or keystore. A key holds letters, digits, ".", "-" and "_". */
export type Secrets = {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
};

// The background task reads the session while an iPhone is locked, which the default forbids.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const phoneSecrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
