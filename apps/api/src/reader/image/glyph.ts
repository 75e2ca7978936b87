import { mean } from './statistics';

/** A character that was read, with how certain that is, from 0 to 1. */
export type Glyph = { character: string; score: number; at: number; afterSpace: boolean };

/** A line that scores less is a logo, a pattern or a script that the model does not know. */
export const NOISE_BELOW = 0.6;

export const textOf = (glyphs: Glyph[]) =>
  glyphs
    .map((glyph) => (glyph.afterSpace ? ' ' : '') + glyph.character)
    .join('')
    .trimStart();

export const meanScore = (glyphs: Glyph[]) => mean(glyphs.map(({ score }) => score));

export const lowestScore = (glyphs: Glyph[]) => Math.min(1, ...glyphs.map(({ score }) => score));

/** How much was read for certain. Of two readings of one strip, the better has more. */
export const weightOf = (glyphs: Glyph[]) => glyphs.length * (meanScore(glyphs) - 0.5);

export const isLetterOrDigit = ({ character }: Glyph) => /[\p{L}\p{N}]/u.test(character);

export const withScoreAtMost = (glyph: Glyph, score: number): Glyph => ({
  ...glyph,
  score: Math.min(glyph.score, score),
});

export const isHan = ({ character }: Glyph) => /\p{sc=Han}/u.test(character);
