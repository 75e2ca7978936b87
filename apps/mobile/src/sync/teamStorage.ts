import type { Storage } from '../device/storage';
import type { Owner, SyncServices } from './syncServices';

/**
 * Starts every key and file name. A release that changes what is stored takes the next number, and
 * moves over what it finds under the earlier ones.
 */
export const FORMAT = 'v1';

type Device = Pick<SyncServices, 'files' | 'storage'>;

/** Both the folder and the start of the keys of one user in one team. */
export const homeOf = ({ userId, teamId }: Owner) => `${FORMAT}/${userId}/${teamId}`;

const keysUnder = async (storage: Storage, path: string) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(`${path}/`));

// AsyncStorage compares each key of a read with all the others, which takes seconds for thousands.
const KEYS_PER_READ = 200;

/** Small values as JSON, each under a key of its own that starts with `path`. */
export function openShelf<Value>({ storage }: Pick<Device, 'storage'>, path: string) {
  const keyOf = (name: string) => `${path}/${name}`;
  return {
    async readAll(): Promise<Map<string, Value>> {
      const keys = await keysUnder(storage, path);
      const values = new Map<string, Value>();
      while (keys.length > 0) {
        for (const [key, json] of await storage.multiGet(keys.splice(0, KEYS_PER_READ))) {
          if (json) values.set(key.slice(keyOf('').length), JSON.parse(json) as Value);
        }
      }
      return values;
    },
    write: (name: string, value: Value) => storage.setItem(keyOf(name), JSON.stringify(value)),
    async writeMany(entries: [string, Value][]): Promise<void> {
      if (entries.length === 0) return;
      await storage.multiSet(entries.map(([name, value]) => [keyOf(name), JSON.stringify(value)]));
    },
    remove: (names: string[]) => storage.multiRemove(names.map(keyOf)),
  };
}

export type Shelf<Value> = ReturnType<typeof openShelf<Value>>;

/** Removes what came from the server, and leaves the work that has yet to reach it. */
export async function wipeRecords({ files, storage }: Device, owner: Owner): Promise<void> {
  const path = `${homeOf(owner)}/records`;
  await storage.multiRemove(await keysUnder(storage, path));
  await files.removeFolder(path);
}

/** Removes all that is stored for a user's teams but one. Answers whether there was anything. */
export async function wipeTeams(
  { files, storage }: Device,
  userId: string,
  keptTeamId?: string,
): Promise<boolean> {
  const root = `${FORMAT}/${userId}`;
  const isWiped = (key: string) => key.split('/')[2] !== keptTeamId;
  const keys = (await keysUnder(storage, root)).filter(isWiped);
  const folders = (await files.list(root)).map((teamId) => `${root}/${teamId}`).filter(isWiped);
  await storage.multiRemove(keys);
  await Promise.all(folders.map((folder) => files.removeFolder(folder)));
  return keys.length + folders.length > 0;
}
