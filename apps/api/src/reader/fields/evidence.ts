import { sharesPrint, type Phrase } from './phrase';
import { hasEastAsian, shareScript } from './scripts';

/**
 * Named clues, each with its weight in log-odds: 1 makes a reading about three times likelier and
 * -1 about three times less likely.
 */
export type Evidence = Record<string, [holds: boolean, weight: number]>;

export type Candidate = {
  phrase: Phrase;
  likelihood: number;
  /** However likely its line is, nothing on the card settles that this is the value. */
  isUnconfirmed?: boolean;
};

/** Under this likelihood a field is left empty rather than guessed. */
const WORTH_OFFERING = 0.4;

/** The confidence of a value that someone should look at. */
export const DOUBTFUL = 0.5;

/** From 0 to 1, starting from the odds that any one phrase has before it is looked at. */
export function likelihoodOf(prior: number, evidence: Evidence): number {
  const logOdds = Object.values(evidence).reduce(
    (sum, [holds, weight]) => (holds ? sum + weight : sum),
    prior,
  );
  return 1 / (1 + Math.exp(-logOdds));
}

/** Likely enough that no other field should take its print, even if it is not the one chosen. */
export const isConvincing = ({ likelihood }: Candidate) => likelihood > 0.65;

/** Of equally likely candidates, the first wins. */
export function likeliest<Item extends Candidate>(candidates: Item[]): Item | undefined {
  return candidates
    .filter(({ likelihood }) => likelihood >= WORTH_OFFERING)
    .sort((first, second) => second.likelihood - first.likelihood)[0];
}

/** How far the recogniser can be trusted on a phrase: it is as good as its weakest character. */
export function legibilityOf({ text, characterScores }: Phrase): number {
  const scores = characterScores.filter((_, index) => /[\p{L}\p{N}]/u.test(text.charAt(index)));
  // Among thousands of East Asian characters it is often fairly sure of a wrong one.
  return Math.min(1, ...scores) ** (hasEastAsian(text) ? 2 : 1);
}

/** Logos, icons and scripts that the recogniser lacks come out as noise that it is unsure of. */
export function isGarbled({ characterScores }: Phrase): boolean {
  return characterScores.reduce((sum, score) => sum + score, 0) < 0.78 * characterScores.length;
}

export const isHardToRead = (phrase: Phrase) => legibilityOf(phrase) < 0.7;

const oddsOf = ({ likelihood }: Candidate) => likelihood / (1 - likelihood);

/** A logo is no rival to the legal name that repeats it, nor a name to its transcription. */
function areRivals(first: Phrase, second: Phrase): boolean {
  const beginsIn = ({ words: [word = ''] }: Phrase, { words }: Phrase) =>
    words.join('').includes(word);
  const repeat = beginsIn(first, second) || beginsIn(second, first);
  return !repeat && !sharesPrint(first, second) && shareScript(first.text, second.text);
}

/** A value is in doubt when it is unlikely or unconfirmed, may be misread, or has a close rival. */
export function confidenceIn(chosen: Candidate, candidates: Candidate[]): number {
  const leads = candidates
    .filter(({ phrase }) => areRivals(chosen.phrase, phrase))
    .map((rival) => oddsOf(chosen) / (oddsOf(chosen) + oddsOf(rival)));
  const ceiling = chosen.isUnconfirmed ? DOUBTFUL : 1;
  // Squared, because the right line can still be cut or joined wrongly.
  return Math.min(chosen.likelihood ** 2, legibilityOf(chosen.phrase), ceiling, ...leads);
}
