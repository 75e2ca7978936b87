import { mean } from './statistics';

export type Point = { x: number; y: number };

/**
 * A tilted rectangle around its centre. `length` runs in the reading direction, which is `angle`
 * radians clockwise from the photo's x axis, and `thickness` across it.
 */
export type Box = Point & { length: number; thickness: number; angle: number };

export const QUARTER_TURN = Math.PI / 2;
export const HALF_TURN = Math.PI;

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
