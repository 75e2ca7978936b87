import { angleBetween, facing, HALF_TURN, QUARTER_TURN, type Box } from './box';
import type { Model } from './models';
import type { Picture } from './photo';
import { cutStrip, STRIP_HEIGHT } from './strip';

const VOTERS = 8;
const SAMPLE_WIDTH = 192;

/** Which way along the axis the card is read. Its longest lines vote. */
export async function readingAngle(photo: Picture, boxes: Box[], axis: number, direction: Model) {
  const voters = boxes
    .filter((box) => angleBetween(box.angle, axis) < QUARTER_TURN / 2)
    .sort((a, b) => b.length - a.length)
    .slice(0, VOTERS);
  let lead = 0;
  for (const box of voters) {
    const length = Math.min(box.length, (box.thickness * SAMPLE_WIDTH) / STRIP_HEIGHT);
    const sample = cutStrip(photo, { ...facing(box, axis), length }, SAMPLE_WIDTH);
    const [upright = 0, upsideDown = 0] = await direction(sample);
    lead += upright - upsideDown;
  }
  return lead >= 0 ? axis : axis + HALF_TURN;
}
