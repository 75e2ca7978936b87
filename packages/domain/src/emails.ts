import { tidyLine } from './text';

const EMAIL_PATTERN = /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;

/** Takes an address as typed or pasted: "Ann Lee <Ann@Acme.com>" becomes "ann@acme.com". */
export function normaliseEmail(text: string): string {
  const line = tidyLine(text.normalize('NFKC')).toLowerCase();
  const address = /<([^<>]+)>$/.exec(line)?.[1] ?? line;
  return address.replace(/^mailto:/, '').replace(/[.,;]$/, '');
}

export const isEmail = (text: string) => EMAIL_PATTERN.test(text);
