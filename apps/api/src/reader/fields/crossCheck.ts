// A name is printed again in the email, and a company in the email and the website. Where two such
// readings agree they confirm each other; where they nearly agree, the surer one repairs the other.
import { foldText } from '@cardhaul/domain';
import type { Phrase } from './phrase';
import { isAllCapitals, startsWithCapital } from './scripts';
import { areNearlyEqual, plainLetters } from './spelling';
import { splitWords } from './wordList';
import { FREE_MAIL_BRANDS } from './words/dictionary';

type Sighting = { letters: string; legibility: number; inAddress: boolean };
type PrintedWord = Sighting & { printed: string; start: number };

/** A word read this clearly is changed only where its letters look alike. */
const CLEARLY_READ = 0.9;
/** An email or website has no accents, so it adds only this much to a name's legibility. */
const LENT_BY_ADDRESS = 0.15;
const SHORTEST_CHECKED = 3;

const WELL_KNOWN: Sighting[] = [...FREE_MAIL_BRANDS, 'info', 'com', 'net', 'org'].map(
  (letters) => ({ letters, legibility: 1, inAddress: false }),
);

function wordsIn(phrase: Phrase): PrintedWord[] {
  const { text, characterScores } = phrase;
  return [...text.matchAll(/[\p{sc=Latin}\d]+/gu)].map(({ 0: printed, index: start }) => {
    const [token = ''] = text.slice(text.lastIndexOf(' ', start) + 1).split(/ (?!@)/);
    return {
      printed,
      start,
      letters: foldText(printed),
      legibility: Math.min(...characterScores.slice(start, start + printed.length)),
      inAddress: /@|www\.|\w{3}\.[a-z]{2,}$/i.test(token),
    };
  });
}

/** Domains run words together, so "Blue River" is a sighting of "blueriver" too. */
function runsOf(words: PrintedWord[]): Sighting[] {
  return [2, 3]
    .filter((length) => length <= words.length)
    .map((length) => words.slice(0, length))
    .filter((run) => !run.some(({ inAddress }) => inAddress))
    .map((run) => ({
      letters: run.map(({ letters }) => letters).join(''),
      legibility: Math.min(...run.map(({ legibility }) => legibility)),
      inAddress: false,
    }));
}

const outlineOf = (letters: string) =>
  letters.replaceAll('rn', 'm').replaceAll('vv', 'w').replace(/[1l]/g, 'i').replaceAll('0', 'o');

function isMisreadingOf(word: PrintedWord, { letters, legibility }: Sighting): boolean {
  if (legibility <= word.legibility || Math.abs(letters.length - word.letters.length) > 2)
    return false;
  const hasAccents = word.letters !== word.printed.toLowerCase();
  if (hasAccents || !/^[a-z]+$/.test(letters)) return false;
  if (outlineOf(word.letters) === outlineOf(letters)) return true;
  // Neither "jsmith" beside "Smith" nor "mueller" beside "Muller" is a slip.
  const [own, other] = [plainLetters(word.letters), plainLetters(letters)];
  const isVariant = own.includes(other) || other.includes(own) || own[0] !== other[0];
  return word.legibility < CLEARLY_READ && !isVariant && areNearlyEqual(word.letters, letters);
}

function inCaseOf(printed: string, letters: string): string {
  if (isAllCapitals(printed)) return letters.toUpperCase();
  return startsWithCapital(printed) ? letters.charAt(0).toUpperCase() + letters.slice(1) : letters;
}

/** The spelling that the rest of the card vouches for, if it does. */
function vouchedSpelling(word: PrintedWord, sightings: Sighting[]): string | undefined {
  if (word.letters.length < SHORTEST_CHECKED || !/[a-z]/.test(word.letters)) return undefined;
  const others = sightings.filter((other) => other !== word && (word.inAddress || other.inAddress));
  if (others.some(({ letters }) => letters === word.letters)) return word.printed;
  const surer = others.find((other) => isMisreadingOf(word, other));
  return surer && inCaseOf(word.printed, surer.letters);
}

function respell(phrase: Phrase, word: PrintedWord, spelling: string): Phrase {
  const { start, printed, legibility, inAddress } = word;
  const text = phrase.text.slice(0, start) + spelling + phrase.text.slice(start + printed.length);
  const vouched = inAddress ? CLEARLY_READ : Math.min(legibility + LENT_BY_ADDRESS, CLEARLY_READ);
  const scores = Array.from(spelling, () => Math.max(legibility, vouched));
  const characterScores = phrase.characterScores.toSpliced(start, printed.length, ...scores);
  return { ...phrase, text, characterScores, words: splitWords(text) };
}

export function crossCheck(phrases: Phrase[]): Phrase[] {
  const lines = phrases.map((phrase) => ({ phrase, words: wordsIn(phrase) }));
  const sightings = [...WELL_KNOWN, ...lines.flatMap(({ words }) => [...words, ...runsOf(words)])];
  // From the right, so that a change of length moves no word that is still to be checked.
  return lines.map(({ phrase, words }) =>
    words.reduceRight((checked, word) => {
      const spelling = vouchedSpelling(word, sightings);
      return spelling ? respell(checked, word, spelling) : checked;
    }, phrase),
  );
}
