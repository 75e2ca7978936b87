import { foldText } from '@cardhaul/domain';
import { diffArrays } from 'diff';
import {
  isHan,
  isLetterOrDigit,
  lowestScore,
  meanScore,
  withScoreAtMost,
  type Glyph,
} from '../image/glyph';

const SURE = 0.8;
const BELIEVABLE = 0.55;
const SCORE_WHEN_CONTESTED = 0.5;

/** A stretch of a line on which the two readings differ. Either side may be empty. */
type Dispute = { first: Glyph[]; second: Glyph[] };

/** Joins the recogniser's reading and Tesseract's, taking from each what it is good at. */
export function mergeReadings(first: Glyph[], second: Glyph[]): Glyph[] {
  const plainLetters = (glyphs: Glyph[]) => glyphs.map(({ character }) => foldText(character));
  const rest: Dispute = { first: [...first], second: [...second] };
  const isSecondSure = meanScore(second) > 0.85;

  const merged: Glyph[] = [];
  let dispute: Dispute = { first: [], second: [] };
  for (const { added, removed, count } of diffArrays(plainLetters(first), plainLetters(second))) {
    if (removed) dispute.first.push(...rest.first.splice(0, count));
    else if (added) dispute.second.push(...rest.second.splice(0, count));
    else {
      const agreed = rest.first
        .splice(0, count)
        .map((glyph) => confirm(glyph, rest.second.shift()));
      merged.push(...settle(dispute, isSecondSure), ...agreed);
      dispute = { first: [], second: [] };
    }
  }
  return [...merged, ...settle(dispute, isSecondSure)];
}

/** A letter beyond A to Z, or Japan's postcode sign. */
export const isSpecial = ({ character }: Glyph) => /[^\p{ASCII}\P{L}]|〒/u.test(character);

const isBeyondRecogniser = (glyph: Glyph) => isSpecial(glyph) && !isHan(glyph);

/** Both saw the same letter, but only Tesseract sees its accent. */
function confirm(first: Glyph, second = first): Glyph {
  if (second.character !== first.character && isSpecial(second) && second.score > BELIEVABLE) {
    return { ...first, character: second.character, score: second.score };
  }
  return { ...first, score: Math.max(first.score, second.score) };
}

function settle(dispute: Dispute, isSecondSure: boolean): Glyph[] {
  const winner = secondWins(dispute, isSecondSure) ? spacedAsFirst(dispute) : dispute.first;
  if (!isClose(dispute)) return winner;
  return winner.map((glyph) => withScoreAtMost(glyph, SCORE_WHEN_CONTESTED));
}

function secondWins({ first, second }: Dispute, isSecondSure: boolean): boolean {
  if (second.some(isSpecial)) {
    // The recogniser is confidently wrong about letters that it lacks: "B" for ß, "t" for ł.
    const handicap = second.some(isBeyondRecogniser) ? 0.3 : 0.1;
    return meanScore(second) > Math.max(BELIEVABLE, meanScore(first) - handicap);
  }
  if (!isSecondSure || ![...first, ...second].some(isLetterOrDigit)) return false;
  if (second.length === 0) return first.length === 1 && lowestScore(first) < SURE;
  return lowestScore(second) > SURE && (first.length === 0 || lowestScore(first) < SURE);
}

/** Both could have written what the other did, and both were fairly sure of their own. */
function isClose({ first, second }: Dispute): boolean {
  const isFair = first.length === second.length && !second.some(isBeyondRecogniser);
  return isFair && meanScore(first) > 0.65 && meanScore(first) < 0.9 && meanScore(second) > 0.65;
}

function spacedAsFirst({ first: [replaced], second }: Dispute): Glyph[] {
  return second.map((glyph, index) =>
    index === 0 && replaced ? { ...glyph, afterSpace: replaced.afterSpace } : glyph,
  );
}
