/** A character, with the recogniser's certainty and its place along the line, from 0 to 1. */
export type Glyph = { character: string; score: number; at: number };

/** The recogniser is shy of spaces, so one is taken wherever it has even this chance. */
const SPACE_ABOVE = 0.1;

/**
 * Turns the recogniser's chances into characters. The alphabet starts with a blank, which parts
 * the letters of a pair, and ends with the space. A character may last for several steps.
 */
export function decodeGlyphs(chances: Float32Array, alphabet: string[]): Glyph[] {
  const steps = chances.length / alphabet.length;
  const glyphs: Glyph[] = [];
  let previous = '';
  let space: Glyph | undefined;
  for (let step = 0; step < steps; step += 1) {
    const row = chances.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    const best = indexOfHighest(row);
    const glyph = {
      character: alphabet[best] ?? '',
      score: row[best] ?? 0,
      at: (step + 0.5) / steps,
    };
    const last = glyphs.at(-1);
    if (glyph.character.trim() === '') {
      if ((row.at(-1) ?? 0) > SPACE_ABOVE) space = { ...glyph, character: ' ', score: 1 };
    } else if (last && glyph.character === previous) {
      last.score = Math.max(last.score, glyph.score);
    } else {
      if (last && space) glyphs.push(space);
      glyphs.push(glyph);
      space = undefined;
    }
    previous = glyph.character;
  }
  return glyphs;
}

function indexOfHighest(chances: Float32Array): number {
  let best = 0;
  let bestChance = 0;
  // The chances add up to one, so nothing can beat one that is over a half.
  for (let index = 0; index < chances.length && bestChance <= 0.5; index += 1) {
    const chance = chances[index] ?? 0;
    if (chance > bestChance) [best, bestChance] = [index, chance];
  }
  return best;
}
