import { hasEastAsian } from '../fields/scripts';
import { meanScore, textOf, weightOf } from '../image/glyph';
import { unreadLength, type Line } from '../image/line';
import { highest } from '../image/statistics';
import type { Tesseract, TesseractModel } from '../image/tesseract';
import { inJapaneseForm, inTraditionalForm } from './characterForms';
import { mergeReadings } from './merge';

export type Script = {
  regions: string[];
  model: TesseractModel;
  respell?: (character: string) => string;
};

/** Simplified Chinese is the recogniser's own script, and needs no second reading. */
const SCRIPTS: Script[] = [
  { regions: ['JP'], model: 'jpn', respell: inJapaneseForm },
  { regions: ['KR'], model: 'kor' },
  { regions: ['TW', 'HK', 'MO'], model: 'chi_tra', respell: inTraditionalForm },
];

export const scriptOf = (region = '') => SCRIPTS.find(({ regions }) => regions.includes(region));

/** For a card of unknown origin: the script that best reads what is left unread. */
export function guessScript(lines: Line[], tesseract: Tesseract): Script | undefined {
  const line = highest(lines, unreadLength);
  if (!line || unreadLength(line) < 1.8) return undefined;
  const tries = SCRIPTS.map((script) => ({
    script,
    glyphs: tesseract(line.ink, script.model).filter(({ character }) => hasEastAsian(character)),
  }));
  const best = highest(tries, ({ glyphs }) => weightOf(glyphs));
  return best && best.glyphs.length >= 3 && meanScore(best.glyphs) > 0.85 ? best.script : undefined;
}

export function mayBeEastAsian(line: Line): boolean {
  return (
    hasEastAsian(textOf(line.glyphs)) || unreadLength(line) > 0.7 || meanScore(line.glyphs) < 0.8
  );
}

export function rereadEastAsian(
  line: Line,
  { model, respell }: Script,
  tesseract: Tesseract,
): Line {
  const first = line.glyphs.map((glyph) => ({
    ...glyph,
    character: respell?.(glyph.character) ?? glyph.character,
  }));
  // Tesseract imagines spaces in Japanese and Chinese, which are written without.
  const second = tesseract(line.ink, model).map((glyph) => ({
    ...glyph,
    afterSpace: glyph.afterSpace && model === 'kor',
  }));
  return { ...line, glyphs: mergeReadings(first, second) };
}
