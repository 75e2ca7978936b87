import type { TextLine } from '../textLine';
import { CORRECTIONS, type Correction } from './corrections';
import type { Box, Phrase } from './phrase';
import { splitWords } from './wordList';

type Print = Pick<TextLine, 'text' | 'characterScores'>;

/** Mends the text while keeping each character beside its score. */
function correct(print: Print, [slip, mended]: Correction): Print {
  return [...print.text.matchAll(slip)].reduceRight(
    ({ text, characterScores }, { 0: found, index }) => {
      const replacement = typeof mended === 'string' ? mended : mended(found);
      const score = Math.min(1, ...characterScores.slice(index, index + found.length));
      return {
        text: text.slice(0, index) + replacement + text.slice(index + found.length),
        characterScores: characterScores.toSpliced(
          index,
          found.length,
          ...Array.from(replacement, () => score),
        ),
      };
    },
    print,
  );
}

/** Vertical columns follow each other leftwards. Turned, they obey the same rules as lines. */
function readingBox({ x, y, width, height, vertical }: TextLine): Box {
  return vertical
    ? { left: y, right: y + width, top: -x - height, bottom: -x }
    : { left: x, right: x + width, top: y, bottom: y + height };
}

/** From the top, with just enough slope that the left of two level lines comes first. */
const readingOrder = ({ top, left }: Box) => top + left / 50;

function medianHeight(lines: TextLine[]): number {
  const heights = lines.map(({ height }) => height).sort((a, b) => a - b);
  return heights[Math.floor((heights.length - 1) / 2)] ?? 1;
}

/** One side's lines, tidied and in order from the top. */
export function toPhrases(lines: TextLine[], side: number): Phrase[] {
  const ordinaryHeight = medianHeight(lines);
  return lines
    .map((line): Phrase => {
      const { text, characterScores } = CORRECTIONS.reduce<Print>(correct, line);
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
    .sort((first, second) => readingOrder(first) - readingOrder(second));
}
