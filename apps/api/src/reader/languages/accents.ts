import { isLetterOrDigit, textOf, withScoreAtMost, type Glyph } from '../image/glyph';
import type { Line } from '../image/line';
import { findMarks, type MarkShape } from './marks';

/** Unicode's combining accents, by how they look in small print. */
const ACCENTS: Record<MarkShape, RegExp> = {
  acute: /\u0301/,
  grave: /\u0300/,
  wide: /\u0302|\u0303|\u0306|\u0308|\u030b|\u030c/,
  ring: /\u030a/,
  dot: /\u0307|\u030a/,
  hook: /\u0326|\u0327|\u0328/,
};

const TAKES_ACCENTS = /[aceginorsuyz]/i;
const SHARP_S_READ_AS_B = /\p{Ll}B/u;

/** The recogniser is seldom this sure of the letter that it writes in place of ł or ç. */
const BEYOND_DOUBT = 0.97;
const SCORE_BY_MARK_ALONE = 0.8;
/** Low enough to show the value amber. */
const SCORE_WITHOUT_ITS_ACCENT = 0.4;

export function mayHideAccents(line: Line): boolean {
  if (SHARP_S_READ_AS_B.test(textOf(line.glyphs))) return true;
  const marks = findMarks(line);
  return line.glyphs.some((glyph) => {
    const { character, score } = glyph;
    const usualMark = character === 'i' ? 'dot' : undefined;
    const isMarkedOddly = TAKES_ACCENTS.test(character) && marks.get(glyph) !== usualMark;
    return isMarkedOddly || (isLetterOrDigit(glyph) && score < BEYOND_DOUBT);
  });
}

/** The plain letters that have a mark above them, with that mark. */
export function lostAccents(line: Line): [Glyph, MarkShape][] {
  return [...findMarks(line)].filter(([{ character }, mark]) =>
    character === 'i'
      ? mark === 'acute'
      : mark !== 'hook' && mark !== 'dot' && TAKES_ACCENTS.test(character),
  );
}

/** Writes each mark as the letter that it makes among a language's accented `letters`. */
export function addAccents(line: Line, letters: string): Line {
  const marks = findMarks(line);
  const glyphs = line.glyphs.map((glyph, index) => {
    const mark = marks.get(glyph);
    // The recogniser takes a capital I with any mark for a small one.
    const isCapitalI = /^\p{Lu}i\p{Lu}$/u.test(textOf(line.glyphs.slice(index - 1, index + 2)));
    const character = mark && withMark(isCapitalI ? 'I' : glyph.character, mark, letters);
    return character ? withScoreAtMost({ ...glyph, character }, SCORE_BY_MARK_ALONE) : glyph;
  });
  return { ...line, glyphs };
}

export function doubtLostAccents(line: Line): Line {
  const lost = new Map(lostAccents(line));
  const doubted = (glyph: Glyph) => withScoreAtMost(glyph, SCORE_WITHOUT_ITS_ACCENT);
  return {
    ...line,
    glyphs: line.glyphs.map((glyph) => (lost.has(glyph) ? doubted(glyph) : glyph)),
  };
}

export function withMark(character: string, mark: MarkShape, letters: string): string | undefined {
  const forms = [...letters, ...letters.toUpperCase()].filter((letter) =>
    letter.normalize('NFD').startsWith(character),
  );
  const has = (letter: string, shape: MarkShape) => ACCENTS[shape].test(letter.normalize('NFD'));
  const exact = forms.find((letter) => has(letter, mark));
  // Any blurred accent looks like a blot, and so does the dot of an i.
  const isBlot = (mark === 'dot' || mark === 'ring') && character !== 'i';
  return exact ?? (isBlot ? forms.find((letter) => !has(letter, 'hook')) : undefined);
}
