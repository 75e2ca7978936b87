import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small texts by key. Android allows 6 MB in all, so anything large belongs in `Files`. */
export type Storage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
};

export const phoneStorage: Storage = AsyncStorage;
