import { tidyLine } from './text';

const WEBSITE_PATTERN =
  /^(https?:\/\/)?((?:[\p{L}\p{N}-]+\.)+\p{L}[\p{L}\p{N}-]+(?::\d{1,5})?)([/?#]\S*)?$/iu;

/** The address with its scheme, or null when the text is no web address (`javascript:` is none). */
export function normaliseWebsite(text: string): string | null {
  const match = WEBSITE_PATTERN.exec(tidyLine(text.normalize('NFKC')));
  if (!match) return null;
  const [, scheme = 'https://', host = '', path = ''] = match;
  return (scheme + host).toLowerCase() + (path === '/' ? '' : path);
}

/** The address as people say it: "https://www.acme.com/" becomes "acme.com". */
export const shortWebsite = (website: string) =>
  website.replace(/^(https?:\/\/)?(www\.)?/i, '').replace(/\/$/, '');
