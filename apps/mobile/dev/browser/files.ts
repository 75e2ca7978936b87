import type { Files } from '../../src/device/files';

/** Keeps the files in the browser's Cache Storage, so that they outlive a reload. */
export function createBrowserFiles(): Files {
  const files = new Map<string, { blob: Blob; uri: string }>();
  const addressOf = (name: string) => `/${encodeURIComponent(name)}`;
  const namesUnder = (folder: string) =>
    [...files.keys()].filter((name) => name.startsWith(`${folder}/`));

  function forget(name: string) {
    URL.revokeObjectURL(files.get(name)?.uri ?? '');
    files.delete(name);
  }

  function remember(name: string, blob: Blob) {
    forget(name);
    files.set(name, { blob, uri: URL.createObjectURL(blob) });
  }

  const opened = caches.open('documents').then(async (cache) => {
    for (const request of await cache.keys()) {
      const blob = await (await cache.match(request))?.blob();
      if (blob) remember(decodeURIComponent(new URL(request.url).pathname.slice(1)), blob);
    }
    return cache;
  });

  async function write(name: string, blob: Blob) {
    await (await opened).put(addressOf(name), new Response(blob));
    remember(name, blob);
  }

  async function read(name: string) {
    await opened;
    return files.get(name)?.blob;
  }

  async function remove(name: string) {
    await (await opened).delete(addressOf(name));
    forget(name);
  }

  return {
    readText: async (name) => (await read(name))?.text() ?? null,
    writeText: (name, text) => write(name, new Blob([text])),
    keep: async (cacheUri, name) => write(name, await (await fetch(cacheUri)).blob()),
    remove,
    async removeFolder(folder) {
      await opened;
      await Promise.all(namesUnder(folder).map(remove));
    },
    async list(folder) {
      await opened;
      const children = namesUnder(folder).map((name) =>
        name.slice(folder.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(children)];
    },
    uri: (name) => files.get(name)?.uri ?? '',
    async openForUpload(name) {
      const blob = await read(name);
      if (!blob) throw new Error('The file is no longer in this browser.');
      return blob;
    },
  };
}
