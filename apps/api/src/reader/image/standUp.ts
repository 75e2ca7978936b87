import type { Ink } from './ink';
import { CHANNELS, type Picture } from './photo';
import { centreOf, sizeOf, type Span } from './span';
import { clamp, highest, range } from './statistics';

/** Turns a vertical column into a row: each character gets a quarter turn where it lies. */
export function standCharactersUp(strip: Picture, { strokes, rows }: Ink): Picture {
  const { width, height } = strip;
  // A sliver at either end belongs to the neighbouring line.
  const isSliver = (cell: Span) =>
    (cell.start === 0 || cell.end === width) && sizeOf(cell) < 0.75 * sizeOf(rows);
  const cells = characterCells(strokes, sizeOf(rows)).filter((cell) => !isSliver(cell));

  const pixels = new Uint8Array(strip.pixels.length);
  for (let x = 0; x < width; x += 1) {
    const cell = highest(cells, (cell) => -Math.abs(centreOf(cell) - x));
    if (!cell) return strip;
    const row = placeIn(rows, centreOf(cell) - x, height);
    for (let y = 0; y < height; y += 1) {
      const source = (row * width + placeIn(cell, y - height / 2, width)) * CHANNELS;
      pixels.set(strip.pixels.subarray(source, source + CHANNELS), (y * width + x) * CHANNELS);
    }
  }
  return { pixels, width, height };
}

/** The row or column at an offset from a span's centre, but no further than the paper beside it. */
function placeIn(span: Span, offset: number, count: number): number {
  return clamp(
    Math.floor(centreOf(span) + offset),
    Math.max(0, span.start - 2),
    Math.min(count - 1, span.end + 1),
  );
}

/** Characters are about square, so strokes are joined, or parted, to that size. */
function characterCells(strokes: Span[], size: number): Span[] {
  const cells: Span[] = [];
  for (const stroke of strokes) {
    const last = cells.at(-1);
    if (last && stroke.end - last.start <= 1.15 * size) last.end = stroke.end;
    else cells.push({ ...stroke });
  }
  return cells.flatMap((cell) => {
    const count = Math.max(1, Math.round(sizeOf(cell) / size));
    const edge = (index: number) => Math.round(cell.start + (index * sizeOf(cell)) / count);
    return range(count).map((index) => ({ start: edge(index), end: edge(index + 1) }));
  });
}
