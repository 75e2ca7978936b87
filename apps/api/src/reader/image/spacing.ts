import { hasEastAsian } from '../fields/scripts';
import type { DecodedGlyph } from './decode';
import type { Glyph } from './glyph';
import { centreOf, sizeOf, type Span } from './span';
import { quantile } from './statistics';

/** Letters this far apart, as a share of their height, are letter-spaced. */
const LETTER_SPACED = 0.25;

/**
 * The recogniser loses spaces in tight print and invents them in letter-spaced print, so its chance
 * of a space is weighed with how much wider the gap is than those between the line's letters.
 */
export function placeSpaces(glyphs: DecodedGlyph[], gaps: Span[], printHeight: number): Glyph[] {
  const widths = glyphs.map(
    ({ at }, index) => widestGap(gaps, glyphs[index - 1]?.at ?? at, at) / printHeight,
  );
  const letterGap = quantile(widths.slice(1), 0.5);

  return glyphs.map(({ spaceChance, ...glyph }, index) => {
    const extra = (widths[index] ?? 0) - 1.25 * letterGap;
    // Narrow kana stand in the same square as any other character, which leaves room beside them.
    const isRoomy = letterGap > LETTER_SPACED || hasEastAsian(glyph.character);
    const isSure = spaceChance > 0.3 && !isRoomy;
    const isLikely = spaceChance > 0.01 && extra > (isRoomy ? 0.17 : 0.12);
    return { ...glyph, afterSpace: isSure || isLikely || extra > 0.45 };
  });
}

function widestGap(gaps: Span[], from: number, to: number): number {
  const between = gaps.filter((gap) => centreOf(gap) > from && centreOf(gap) <= to);
  return Math.max(0, ...between.map(sizeOf));
}
