/**
 * One run of print. Columns that share a baseline are separate lines. The box is in pixels of the
 * photo once it is upright and level, so boxes can be compared without minding any tilt. The origin
 * is arbitrary.
 */
export type TextLine = {
  text: string;
  /** The recogniser's mean certainty over the characters, 0 to 1. */
  score: number;
  /** Its certainty of each character, by index in `text`. A misread one is often under 0.9. */
  characterScores: number[];
  /** The left edge. */
  x: number;
  /** The top edge. */
  y: number;
  /** The length of the print along its reading direction. */
  width: number;
  /** The size of the print across its reading direction, so a measure of the font's size. */
  height: number;
  /** Runs up or down the card, so that it covers `height` across, `width` down. */
  vertical: boolean;
};
