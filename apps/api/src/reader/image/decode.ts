export type DecodedGlyph = {
  character: string;
  score: number;
  /** The column of the strip at which it was read. */
  at: number;
  /** The best chance that a space had since the character before. */
  spaceChance: number;
};

const COLUMNS_A_STEP = 8;
/** The recogniser leans towards the blank and loses letters, so the blank counts less. */
const BLANK_WEIGHT = 0.3;

/**
 * Turns the recogniser's chances into characters. The alphabet starts with a blank, which parts
 * the letters of a pair, and ends with the space. A character may last for several steps.
 */
export function decodeGlyphs(chances: Float32Array, alphabet: string[]): DecodedGlyph[] {
  const glyphs: DecodedGlyph[] = [];
  let previous = '';
  let spaceChance = 0;
  for (let step = 0; step < chances.length / alphabet.length; step += 1) {
    const row = chances.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    const best = likeliest(row);
    const score = (row[best] ?? 0) + (row[otherCaseOf(best, alphabet)] ?? 0);
    const partsAPair = alphabet[best] === previous && (row[best] ?? 0) < (row[0] ?? 0);
    const character = partsAPair ? '' : (alphabet[best]?.trim() ?? '');
    const last = glyphs.at(-1);
    if (character === '') {
      spaceChance = Math.max(spaceChance, row.at(-1) ?? 0);
    } else if (last && character === previous) {
      last.score = Math.max(last.score, score);
    } else {
      glyphs.push({ character, score, at: (step + 0.5) * COLUMNS_A_STEP, spaceChance });
      spaceChance = 0;
    }
    previous = character;
  }
  return glyphs;
}

function likeliest(chances: Float32Array): number {
  const blank = chances[0] ?? 0;
  let best = 0;
  let bestChance = blank * BLANK_WEIGHT;
  // The chances add up to one, so the search ends when what is left could not beat the best.
  let left = 1 - blank;
  for (let index = 1; index < chances.length && left > bestChance; index += 1) {
    const chance = chances[index] ?? 0;
    left -= chance;
    if (chance > bestChance) [best, bestChance] = [index, chance];
  }
  return best;
}

/** Doubt between "w" and "W" is no doubt about the letter, so their chances count together. */
function otherCaseOf(index: number, alphabet: string[]): number {
  const letter = alphabet[index] ?? '';
  const other = [letter.toLowerCase(), letter.toUpperCase()].find((form) => form !== letter);
  return other === undefined ? -1 : alphabet.indexOf(other);
}
