import { wordsOf } from '@cardhaul/domain';
import { EAST_ASIAN_CHARACTER } from './scripts';

const EACH_EAST_ASIAN_CHARACTER = new RegExp(EAST_ASIAN_CHARACTER, 'gu');

/** Folded words. East Asian print has no reliable spaces, so there each character is a word. */
export const splitWords = (text: string) =>
  wordsOf(text.replace(EACH_EAST_ASIAN_CHARACTER, ' $& '));

/** Only the folded letters and digits: "Müller & Co." becomes "mullerco". */
export const squash = (text: string) => wordsOf(text).join('');

/** The words from `start` up to, but without, `end`. */
type Span = { start: number; end: number };

/**
 * Entries separated by commas or line breaks. They match whole words whatever their case, accents,
 * spaces and dots, so "sa de cv" finds "S.A. de C.V.". "*leiter" matches any word with that ending.
 */
export class WordList {
  private readonly entries: Set<string>;
  private readonly endings?: RegExp;
  private readonly longest: number;
  private readonly remembered = new WeakMap<string[], Span[]>();

  constructor(text: string) {
    const entries = text.split(/\s*[,\n]\s*/).filter(Boolean);
    this.entries = new Set(entries.map(squash));
    const endings = entries.filter((entry) => entry.startsWith('*')).map(squash);
    if (endings.length > 0) this.endings = new RegExp(`(?:${endings.join('|')})$`);
    this.longest = Math.max(...entries.map((entry) => entry.length));
  }

  /** Whether the whole text is one entry. */
  has(text: string): boolean {
    return this.entries.has(squash(text));
  }

  isIn(words: string[]): boolean {
    return this.spansIn(words).length > 0;
  }

  begins(words: string[]): boolean {
    return this.endOfEntryAt(words, 0) > 0;
  }

  ends(words: string[]): boolean {
    return this.spansIn(words).some(({ end }) => end === words.length);
  }

  covers(words: string[]): boolean {
    return words.length > 0 && this.removeFrom(words).length === 0;
  }

  removeFrom(words: string[]): string[] {
    const spans = this.spansIn(words);
    return words.filter(
      (_, index) => !spans.some(({ start, end }) => start <= index && index < end),
    );
  }

  /** The longest entry that starts at each word. Many rules ask about the same phrase. */
  spansIn(words: string[]): Span[] {
    const spans =
      this.remembered.get(words) ??
      words
        .map((_, start) => ({ start, end: this.endOfEntryAt(words, start) }))
        .filter(({ start, end }) => end > start);
    this.remembered.set(words, spans);
    return spans;
  }

  private endOfEntryAt(words: string[], start: number): number {
    let end = this.endings?.test(words[start] ?? '') ? start + 1 : start;
    let letters = '';
    for (let index = start; index < words.length && letters.length < this.longest; index++) {
      letters += words[index];
      if (this.entries.has(letters)) end = index + 1;
    }
    return end;
  }
}
