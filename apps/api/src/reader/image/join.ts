import { angleBetween, boxAround, endsOf, offsetFrom, type Box } from './box';

/** The detector breaks large print into boxes that overlap, which would read some letters twice. */
export function joinOverlapping(boxes: Box[]): Box[] {
  let joined: Box[] = [];
  for (const box of boxes) {
    const neighbours = joined.filter((other) => continues(other, box));
    joined = [
      ...joined.filter((other) => !neighbours.includes(other)),
      neighbours.reduce(join, box),
    ];
  }
  return joined;
}

function continues(a: Box, b: Box): boolean {
  const { x, y } = offsetFrom(a, b);
  const thinner = Math.min(a.thickness, b.thickness);
  const isAlike =
    angleBetween(a.angle, b.angle) < 0.1 && Math.abs(a.thickness - b.thickness) < 0.3 * thinner;
  return isAlike && Math.abs(y) < 0.2 * thinner && Math.abs(x) < (a.length + b.length) / 2;
}

function join(a: Box, b: Box): Box {
  const { angle, thickness } = a.length > b.length ? a : b;
  return { ...boxAround([...endsOf(a), ...endsOf(b)], angle), thickness };
}
