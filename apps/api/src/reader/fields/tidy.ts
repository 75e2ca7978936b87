import type { TextLine } from '../textLine';
import type { Box, Phrase } from './phrase';
import { startsWithCapital } from './scripts';
import { splitWords } from './wordList';
import { isEnglishWord, isGivenName } from './words/dictionary';
import { JOB_QUALIFIERS, JOB_WORDS } from './words/titles';

type Print = Pick<TextLine, 'text' | 'characterScores'>;

/** "AreaManager" and "AREAMANAGER" have lost a space, but "Accountmanager" is good Dutch. */
function spaceTitle(word: string): string {
  for (let length = 4; length < word.length - 3; length++) {
    const [start, rest] = [word.slice(0, length), word.slice(length)];
    if (!startsWithCapital(rest) || !isEnglishWord(start) || !JOB_QUALIFIERS.has(start)) continue;
    const spaced = spaceTitle(rest);
    if (JOB_WORDS.has(rest) || spaced !== rest) return `${start} ${spaced}`;
  }
  return word;
}

/** Slips of the recogniser that the neighbouring characters give away. */
const CORRECTIONS: [slip: RegExp, correct: (slip: string) => string][] = [
  [/[®™℠\p{Cc}\p{Cf}]/gu, () => ''],
  [/[’‘`´]/g, () => "'"],
  // Full-width letters, digits and marks.
  [/[^ -~ºª]/gu, (character) => character.normalize('NFKC')],
  [/(?<=\d ?)[‐‑‒–—−ー一](?= ?\d)/g, () => '-'],
  [
    /,(?=\p{L})(?!(?:com|net|org)\b)(?![\w.-]*@)|(?<=[\p{L}.]),(?=\d)|,(?=\d{4}|\d\d?\D)/gu,
    () => ', ',
  ],
  [/(?<=\d\d[ .-]?)[Oo](?=[ .-]?\d\d)|(?<=\d)[Oo](?=\d\d)/g, () => '0'],
  [/(?<=(?:^| )\p{Lu}\p{Ll}+)0(?=\p{Ll}+(?:[ ,]|$))/gu, () => 'o'],
  [/(?<=(?:^| )\p{Lu}{2,})0(?=\p{Lu}+(?:[ ,]|$))/gu, () => 'O'],
  [/(?<=(?:^| )\p{Lu})I(?=\p{Ll}{2})|(?<=\p{Ll} )I(?='\p{L}{3})/gu, () => 'l'],
  [/(?<=(?:^| )\p{Lu}{2,})l(?=\p{Lu}+(?:[ ,]|$))|(?<=^| )l(?=[mn]\p{Ll}+\.?(?: |$))/gu, () => 'I'],
  [
    /^l\p{Ll}{2,}(?= \p{Lu})/gu,
    (word) => (isGivenName(`I${word.slice(1)}`) ? `I${word.slice(1)}` : word),
  ],
  [/(?<=\p{Ll})β/gu, () => 'ß'],
  [/(?<=\d{3}[.-]\d{4}) [1Il] (?=\p{L}|\(?\d{3}\D)/gu, () => ' | '],
  [/(?<=\d{4} ?)\(0\)(?! ?\d)/g, () => '(o)'],
  [/(?<=\.[a-z]{2,3}|\d{3})(?=www\.|https?:)|(?<=[a-z]\.(?:com|net|org))(?=[A-Z])/g, () => ' '],
  [/(?<![\w@.])[A-Z][A-Za-z]{8,}(?![\w@]|\.\w)/g, spaceTitle],
  [/\s{2,}/g, () => ' '],
];

/** Replaces text while keeping each character beside its score. */
function rewrite(print: Print, [slip, correct]: (typeof CORRECTIONS)[number]): Print {
  const characterScores = [...print.characterScores];
  for (const { 0: found, index } of [...print.text.matchAll(slip)].reverse()) {
    const score = characterScores[index] ?? 1;
    characterScores.splice(index, found.length, ...Array.from(correct(found), () => score));
  }
  return { text: print.text.replace(slip, correct), characterScores };
}

/** Vertical columns follow each other leftwards, so turning them lets one set of rules serve both. */
function readingBox({ x, y, width, height, vertical }: TextLine): Box {
  return vertical
    ? { left: y, right: y + width, top: -x - height, bottom: -x }
    : { left: x, right: x + width, top: y, bottom: y + height };
}

function medianHeight(lines: TextLine[]): number {
  const heights = lines.map(({ height }) => height).sort((a, b) => a - b);
  return heights[Math.floor((heights.length - 1) / 2)] ?? 1;
}

/** One side's lines, tidied and in order from the top. */
export function toPhrases(lines: TextLine[], side: number): Phrase[] {
  const ordinaryHeight = medianHeight(lines);
  return lines
    .map((line): Phrase => {
      const { text, characterScores } = CORRECTIONS.reduce<Print>(rewrite, line);
      return {
        ...readingBox(line),
        text,
        words: splitWords(text),
        characterScores,
        side,
        vertical: line.vertical,
        height: line.height,
        size: line.height / ordinaryHeight,
        isRemnant: false,
        parts: [],
      };
    })
    .sort((first, second) => first.top - second.top);
}
