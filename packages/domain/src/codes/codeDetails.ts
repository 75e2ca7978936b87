import type { Phone } from '../phones';

/** What a code says about a person, as written there. A missing text is empty. */
export type CodeDetails = {
  first_name: string;
  last_name: string;
  job_title: string;
  company: string;
  address: string;
  emails: string[];
  phones: Phone[];
  websites: string[];
  note: string;
};

/** Splits at each separator that no backslash protects; the parts stay escaped. */
export function splitEscaped(text: string, separator: ';' | ','): string[] {
  const parts = [''];
  for (const piece of text.match(/\\.|./gs) ?? []) {
    if (piece === separator) parts.push('');
    else parts[parts.length - 1] += piece;
  }
  return parts;
}

export const unescapeText = (text: string) =>
  text
    .replace(/\\([n\\,;:"])/gi, (_, character: string) =>
      character.toLowerCase() === 'n' ? '\n' : character,
    )
    .trim();

/** For a name given in one piece, as "Ann Lee" or "Lee, Ann". */
export function splitName(name: string): Pick<CodeDetails, 'first_name' | 'last_name'> {
  const [beforeComma = '', afterComma] = name.split(',').map((part) => part.trim());
  if (afterComma && !/^(jr|sr|ii|iii|ph\.?d|m\.?d|mba|cpa|esq)\.?$/i.test(afterComma)) {
    return { first_name: afterComma, last_name: beforeComma };
  }
  const words = beforeComma.replace(/^((mrs?|ms|dr|prof|herr|frau)\.?\s+)+/i, '').split(/\s+/);
  if (words.length === 1) return { first_name: words.join(''), last_name: '' };
  const particle = words.findIndex(
    (word, index) => index > 0 && /^(van|von|de|del|da|di|dos|la|le|ter)$/.test(word),
  );
  const surnameStart = particle === -1 ? words.length - 1 : particle;
  return {
    first_name: words.slice(0, surnameStart).join(' '),
    last_name: words.slice(surnameStart).join(' '),
  };
}

export const joinAddress = (parts: string[]) =>
  parts
    .flatMap((part) => part.split(/\r?\n/))
    .map((part) => part.trim())
    .filter(Boolean)
    .join(', ');
