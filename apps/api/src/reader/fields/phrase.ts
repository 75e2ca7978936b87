import { splitWords } from './wordList';

/** Edges as the print is read: for vertical print, `left` is where the column starts. */
export type Box = { left: number; right: number; top: number; bottom: number };

/** A printed line, a piece of one, or several read as one. */
export type Phrase = Box & {
  text: string;
  words: string[];
  characterScores: number[];
  side: number;
  vertical: boolean;
  /** The size of the print in pixels. */
  height: number;
  /** The same size, where the ordinary print of this side is 1. */
  size: number;
  /** It shared its line with a phone number, email or website, so it may be only their label. */
  isRemnant: boolean;
  /** What it was joined from; empty unless it was. */
  parts: Phrase[];
};

/** A stretch of a phrase's text. */
export type Stretch = { start: number; end: number };

export const stretchOf = (match: RegExpExecArray): Stretch => ({
  start: match.index,
  end: match.index + match[0].length,
});

export function slicePhrase(phrase: Phrase, start: number, end = phrase.text.length): Phrase {
  const text = phrase.text.slice(start, end);
  const characterWidth = (phrase.right - phrase.left) / phrase.text.length;
  return {
    ...phrase,
    text,
    words: splitWords(text),
    characterScores: phrase.characterScores.slice(start, end),
    left: phrase.left + start * characterWidth,
    right: phrase.left + end * characterWidth,
  };
}

/** Without the bullets, icons and separators at its ends. A comma stays: the line may run on. */
export function trimPhrase(phrase: Phrase): Phrase {
  const match = /[\p{L}\p{N}(&#@〒"“](?:.*[\p{L}\p{M}\p{N}).,&+!?"”])?/u.exec(phrase.text);
  const { start, end } = match ? stretchOf(match) : { start: 0, end: 0 };
  return slicePhrase(phrase, start, end);
}

/** The pieces that are left when the stretches, given in order, are taken out. */
export function piecesAround(phrase: Phrase, stretches: Stretch[]): Phrase[] {
  return [0, ...stretches.map(({ end }) => end)]
    .map((start, index) => slicePhrase(phrase, start, stretches[index]?.start))
    .filter(({ words }) => words.length > 0);
}

const partsOf = (phrase: Phrase) => (phrase.parts.length > 0 ? phrase.parts : [phrase]);

export function joinPhrases(first: Phrase, second: Phrase, separator = ' '): Phrase {
  return {
    ...first,
    text: first.text + separator + second.text,
    words: [...first.words, ...second.words],
    characterScores: [
      ...first.characterScores,
      ...Array.from(separator, () => 1),
      ...second.characterScores,
    ],
    left: Math.min(first.left, second.left),
    right: Math.max(first.right, second.right),
    top: Math.min(first.top, second.top),
    bottom: Math.max(first.bottom, second.bottom),
    height: Math.max(first.height, second.height),
    size: Math.max(first.size, second.size),
    parts: [...partsOf(first), ...partsOf(second)],
  };
}

export const sharesPrint = (first: Phrase, second: Phrase) =>
  partsOf(first).some((part) => partsOf(second).includes(part));

export const without = (phrases: Phrase[], taken?: Phrase) =>
  taken ? phrases.filter((phrase) => !sharesPrint(phrase, taken)) : phrases;
