import { highest, mean, sum } from './statistics';

export type Point = { x: number; y: number };

/**
 * A tilted rectangle around its centre. `length` runs in the reading direction, which is `angle`
 * radians clockwise from the photo's x axis, and `thickness` across it.
 */
export type Box = Point & { length: number; thickness: number; angle: number };

export const QUARTER_TURN = Math.PI / 2;
export const HALF_TURN = Math.PI;
const PARALLEL_WITHIN = 0.15;

export function rotate({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The smallest box at the given angle that holds all the pixels. */
export function boxAround(pixels: Point[], angle: number): Box {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const pixel of pixels) {
    const { x, y } = rotate(pixel, -angle);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const centre = rotate({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...centre, length: right - left + 1, thickness: bottom - top + 1, angle };
}

/** The direction in which the pixels spread furthest. */
export function longAxis(pixels: Point[]): number {
  const meanX = mean(pixels.map(({ x }) => x));
  const meanY = mean(pixels.map(({ y }) => y));
  const together = mean(pixels.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const apart = mean(pixels.map(({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2));
  return Math.atan2(2 * together, apart) / 2;
}

/** The same rectangle, read from whichever end points more nearly along `angle`. */
export function facing(box: Box, angle: number): Box {
  return Math.cos(box.angle - angle) >= 0 ? box : reversed(box);
}

export const reversed = (box: Box): Box => ({ ...box, angle: box.angle + HALF_TURN });

/** The angle between two lines, from none to a quarter turn, whichever way each is read. */
export const angleBetween = (a: number, b: number) => Math.asin(Math.abs(Math.sin(a - b)));

export const runsAcross = (box: Box, angle: number) =>
  angleBetween(box.angle, angle) > QUARTER_TURN / 2;

/** Only a long box has a direction of its own that can be trusted. */
export const isLong = (box: Box) => box.length >= 2 * box.thickness;

/** Where a point lies from the box's centre: x along its reading direction, y down from it. */
export function offsetFrom(box: Box, point: Point): Point {
  return rotate({ x: point.x - box.x, y: point.y - box.y }, -box.angle);
}

/** The point that lies at such an offset. */
export function pointIn(box: Box, offset: Point): Point {
  const { x, y } = rotate(offset, box.angle);
  return { x: box.x + x, y: box.y + y };
}

/** The stretch of a box between two shares of its length. */
export function partOf(box: Box, from: number, to: number): Box {
  const centre = pointIn(box, { x: ((from + to - 1) / 2) * box.length, y: 0 });
  return { ...box, ...centre, length: (to - from) * box.length };
}

export const endsOf = (box: Box): Point[] => [partOf(box, 0, 0), partOf(box, 1, 1)];

/** The mean direction of the longest family of parallel lines. */
export function mainAxis(boxes: Box[]): number {
  const lines = boxes.filter(isLong);
  const parallelTo = ({ angle }: Box) =>
    lines.filter((line) => angleBetween(line.angle, angle) < PARALLEL_WITHIN);
  const leader = highest(lines, (line) => sum(parallelTo(line).map(({ length }) => length)));
  if (!leader) return 0;
  const family = parallelTo(leader).map((line) => facing(line, leader.angle));
  return Math.atan2(
    sum(family.map(({ angle, length }) => length * Math.sin(angle))),
    sum(family.map(({ angle, length }) => length * Math.cos(angle))),
  );
}
