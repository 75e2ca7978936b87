import { Directory, File, Paths } from 'expo-file-system';

/**
 * The app's documents folder. Names are relative to it, such as "team/contacts.json", because iOS
 * moves the folder on each update. Folders are made as needed, and removing nothing is no error.
 */
export type Files = {
  /** Null when there is no such file. */
  readText: (name: string) => Promise<string | null>;
  /** If the app is killed part way, `readText` gives the old text whole. */
  writeText: (name: string, text: string) => Promise<void>;
  /** Moves a photo or recording out of the cache, which the system may clear. */
  keep: (cacheUri: string, name: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
  removeFolder: (folder: string) => Promise<void>;
  /** What is directly inside a folder, by names that leave the folder out. */
  list: (folder: string) => Promise<string[]>;
  /** For showing or playing the file now; never store it. */
  uri: (name: string) => string;
  /** The file as a part for `FormData`. */
  openForUpload: (name: string) => Promise<Blob>;
};

const fileNamed = (name: string) => new File(Paths.document, name);
const folderNamed = (folder: string) => new Directory(Paths.document, folder);

const draftOf = (name: string) => `${name}.draft`;
const previousOf = (name: string) => `${name}.previous`;
const isLeftover = (name: string) => /\.(draft|previous)$/.test(name);

function withItsFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

// A move that overwrites deletes its target first, so the old text steps aside until the new is in.
function replaceText(name: string, text: string) {
  withItsFolder(fileNamed(draftOf(name))).write(text);
  const current = fileNamed(name);
  if (current.exists) current.moveSync(fileNamed(previousOf(name)), { overwrite: true });
  fileNamed(draftOf(name)).moveSync(fileNamed(name));
  deleteIfPresent(fileNamed(previousOf(name)));
}

function listNames(folder: Directory): string[] {
  const names = folder.exists ? folder.list().map((entry) => entry.name) : [];
  return names.filter((name) => !isLeftover(name));
}

/** Most of the library is synchronous; this turns what it throws into a rejection. */
const promised = <Result>(work: () => Result) => Promise.resolve().then(work);

export const phoneFiles: Files = {
  async readText(name) {
    const file = [name, previousOf(name)].map(fileNamed).find((candidate) => candidate.exists);
    return file ? file.text() : null;
  },
  writeText: (name, text) => promised(() => replaceText(name, text)),
  async keep(cacheUri, name) {
    await new File(cacheUri).move(withItsFolder(fileNamed(name)), { overwrite: true });
  },
  remove: (name) =>
    promised(() => [previousOf(name), name].map(fileNamed).forEach(deleteIfPresent)),
  removeFolder: (folder) => promised(() => deleteIfPresent(folderNamed(folder))),
  list: (folder) => promised(() => listNames(folderNamed(folder))),
  uri: (name) => fileNamed(name).uri,
  openForUpload: (name) =>
    promised(() => {
      const file = fileNamed(name);
      if (!file.exists) throw new Error('The file is no longer on this phone.');
      return file;
    }),
};
