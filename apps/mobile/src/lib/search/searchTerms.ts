import { foldText, tidyLine } from '@cardhaul/domain';

/** One thing that a contact must have: all of `words` in its text, or `digits` in a phone number. */
export type SearchTerm = { words: string[]; digits: string | null };

const KATAKANA = /[\u30a1-\u30f6]/g;
const HIRAGANA_OFFSET = 0x60;

// Dots, @ and & stay inside a word, so that "ann@acme.com" and "AT&T" are each looked for whole.
const WORD_BREAKS = /[\s,;:!?()"“”„«»/+、。・‐–—-]+|\.(?=[\s,]|$)/;
const NUMBER_RUNS = /(?:^|\s)[+(]*\d[\d\s()./‐–-]*(?=\s|$)/g;

/** Text as it is compared. Japanese keyboards type hiragana first, so katakana folds into it. */
export function searchable(text: string): string {
  return foldText(text)
    .replace(/['’]/g, '')
    .replace(KATAKANA, (letter) => String.fromCharCode(letter.charCodeAt(0) - HIRAGANA_OFFSET));
}

export function parseQuery(query: string): SearchTerm[] {
  const text = searchable(tidyLine(query));
  const numbers = text.match(NUMBER_RUNS) ?? [];
  return [
    ...wordsIn(text.replace(NUMBER_RUNS, ' ')).map((word) => ({ words: [word], digits: null })),
    ...numbers.map((number) => ({ words: wordsIn(number), digits: dialledDigits(number) })),
  ];
}

const wordsIn = (text: string) => text.split(WORD_BREAKS).filter(Boolean);

/** Stored numbers are international, so they lack the zeros of "020", "0044" and "+44 (0)20". */
function dialledDigits(number: string): string {
  return number
    .replace(/\(0(\)|$)/, '')
    .replace(/\D/g, '')
    .replace(/^0+/, '');
}
