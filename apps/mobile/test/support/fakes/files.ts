import { randomUUID } from 'node:crypto';

const DOCUMENTS = 'file:///documents/';

/** A documents folder and a cache, in memory. */
export function fakeFiles() {
  const disk = new Map<string, Buffer>();
  const uri = (name) => DOCUMENTS + name;
  const namesAfter = (prefix) =>
    [...disk.keys()].filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));

  function read(fileUri) {
    if (!disk.has(fileUri)) throw new Error(`There is no file at ${fileUri}.`);
    return disk.get(fileUri);
  }

  return {
    readText: async (name) => disk.get(uri(name))?.toString() ?? null,
    writeText: async (name, text) => void disk.set(uri(name), Buffer.from(text)),
    async keep(cacheUri, name) {
      disk.set(uri(name), read(cacheUri));
      disk.delete(cacheUri);
    },
    remove: async (name) => void disk.delete(uri(name)),
    removeFolder: async (folder) =>
      namesAfter(uri(`${folder}/`)).forEach((name) => disk.delete(uri(`${folder}/${name}`))),
    list: async (folder) => [
      ...new Set(namesAfter(uri(`${folder}/`)).map((name) => name.split('/')[0])),
    ],
    uri,
    openForUpload: async (name) => new File([read(uri(name))], name.split('/').at(-1)),

    /** The bytes at a uri. */
    read,
    /** Every file in the documents folder. */
    names: () => namesAfter(DOCUMENTS),
    /** Writes a file as a camera or a picker would, and gives its uri. */
    putInCache(bytes, extension) {
      const cacheUri = `file:///cache/${randomUUID()}.${extension}`;
      disk.set(cacheUri, bytes);
      return cacheUri;
    },
  };
}
