import type { Point } from './box';

export type Patch = { pixels: Point[]; meanValue: number };

/** Groups the touching pixels whose values, given row by row, are above the threshold. */
export function findPatches(values: Float32Array, width: number, threshold: number): Patch[] {
  const unvisited = values.slice();
  const patches: Patch[] = [];
  for (let index = 0; index < unvisited.length; index += 1) {
    if ((unvisited[index] ?? 0) > threshold)
      patches.push(flood(unvisited, width, threshold, index));
  }
  return patches;
}

/** Collects the patch that holds the pixel at `start`, and wipes it from `values`. */
function flood(values: Float32Array, width: number, threshold: number, start: number): Patch {
  const pixels: Point[] = [];
  let total = 0;
  const visit = (x: number, y: number) => {
    const value = values[y * width + x] ?? 0;
    if (x < 0 || x >= width || value <= threshold) return;
    values[y * width + x] = 0;
    total += value;
    pixels.push({ x, y });
  };
  visit(start % width, Math.floor(start / width));
  for (const { x, y } of pixels) {
    visit(x - 1, y);
    visit(x + 1, y);
    visit(x, y - 1);
    visit(x, y + 1);
  }
  return { pixels, meanValue: total / pixels.length };
}
