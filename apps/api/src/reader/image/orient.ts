import { facing, HALF_TURN, mainAxis, runsAcross, type Box } from './box';
import type { Model } from './models';
import type { Picture } from './photo';
import { cutStrip, withoutMargins } from './strip';

/** The direction model looks at a piece this many times as long as it is thick. */
const SAMPLE_LENGTH = 4;
const CLEAR_LEAD = 2;

/** A quick guess at the direction in which most of the print is read. Long lines vote first. */
export async function guessAngle(photo: Picture, boxes: Box[], direction: Model): Promise<number> {
  const axis = mainAxis(boxes);
  const voters = boxes.filter((box) => !runsAcross(box, axis)).sort((a, b) => b.length - a.length);
  let lead = 0;
  for (const box of voters) {
    const sample = cutStrip(photo, { ...facing(box, axis), length: SAMPLE_LENGTH * box.thickness });
    const [upright = 0, upsideDown = 0] = await direction(withoutMargins(sample));
    lead += upright - upsideDown;
    if (Math.abs(lead) > CLEAR_LEAD) break;
  }
  return lead >= 0 ? axis : axis + HALF_TURN;
}
