// How values are shown, alike in the app and on the public pages.
import { toMegabytes } from './limits';

/** "Ann Marie Lee" gives "AL". A name without letters, such as a phone number, gives nothing. */
export function initialsOf(name: string): string {
  const letters = name.split(' ').flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

/** A `mailto:` link. Escaped, since "?" and "&" in an address would otherwise add mail headers. */
export const emailLink = (email: string) =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

/** "840 KB", "5 MB" or "12.4 MB". */
export function formatFileSize(bytes: number): string {
  const megabytes = Number(toMegabytes(bytes).toFixed(1));
  return megabytes >= 1 ? `${megabytes} MB` : `${Math.ceil(bytes / 1024)} KB`;
}
