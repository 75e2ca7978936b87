import type { Box } from './box';
import { cutBox } from './cut';
import type { Picture } from './photo';
import { clamp } from './statistics';

/** The height at which the models read a line. */
export const LINE_HEIGHT = 48;
/** The detector's boxes are tight, so a strip adds rows above and below for accents. */
export const MARGIN = 8;
export const STRIP_HEIGHT = LINE_HEIGHT + 2 * MARGIN;

const NARROWEST = 16;
const WIDEST = 2400;

/** A line of the photo, level and at the size that the models read. */
export function cutStrip(photo: Picture, box: Box): Picture {
  const scale = box.thickness / LINE_HEIGHT;
  const width = clamp(Math.round(box.length / scale), NARROWEST, WIDEST);
  return cutBox(photo, { ...box, thickness: STRIP_HEIGHT * scale }, width, STRIP_HEIGHT);
}

/** The part of a strip that the models read, made wider or narrower by `stretch`. */
export function withoutMargins(strip: Picture, stretch = 1): Picture {
  const { width, height } = strip;
  const line = { x: width / 2, y: height / 2, length: width, thickness: LINE_HEIGHT, angle: 0 };
  return cutBox(strip, line, Math.round(stretch * width), LINE_HEIGHT);
}
