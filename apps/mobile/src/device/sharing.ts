import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const FILE_TYPES = {
  vcf: { mimeType: 'text/vcard', UTI: 'public.vcard' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** `name` is any text, such as a contact's name; it is made safe and given its extension. */
export type SharedFile = { name: string; type: keyof typeof FILE_TYPES; text: string };

/** The system's share sheet. */
export type Sharing = {
  /** `message` goes before the link. */
  shareLink: (url: string, message?: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
};

const LONGEST_NAME = 60;

export function sharedFileName({ name, type }: SharedFile): string {
  const words = name.match(/[\p{L}\p{M}\p{N}-]+/gu) ?? ['Cardhaul'];
  return `${[...words.join(' ')].slice(0, LONGEST_NAME).join('').trim()}.${type}`;
}

// The receiving app may read the file after the sheet has closed, so the next share clears it.
function writeToCache(shared: SharedFile): File {
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, sharedFileName(shared));
  file.write(shared.text);
  return file;
}

export const phoneSharing: Sharing = {
  async shareLink(url, message) {
    // Android drops the `url` option, so the link travels in the message.
    await Share.share({ message: message ? `${message}\n${url}` : url });
  },
  async shareFile(shared) {
    await shareAsync(writeToCache(shared).uri, FILE_TYPES[shared.type]);
  },
};
