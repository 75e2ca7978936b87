import type { Point } from './box';

const PRINT_ABOVE = 0.3;
const LEAST_MEAN_CHANCE = 0.55;
const LEAST_PIXELS = 12;

/** Groups the touching pixels that the detector takes for print: one patch a line. */
export function findPatches(chances: Float32Array, width: number): Point[][] {
  const unvisited = chances.slice();
  const patches: Point[][] = [];
  for (let index = 0; index < unvisited.length; index += 1) {
    if ((unvisited[index] ?? 0) <= PRINT_ABOVE) continue;
    const start = { x: index % width, y: Math.floor(index / width) };
    const { pixels, meanChance } = flood(unvisited, width, start);
    if (pixels.length >= LEAST_PIXELS && meanChance >= LEAST_MEAN_CHANCE) patches.push(pixels);
  }
  return patches;
}

/** Collects the patch that holds `start`, and wipes it from `chances`. */
function flood(chances: Float32Array, width: number, start: Point) {
  const pixels: Point[] = [];
  let total = 0;
  const visit = (x: number, y: number) => {
    const chance = chances[y * width + x] ?? 0;
    if (x < 0 || x >= width || chance <= PRINT_ABOVE) return;
    chances[y * width + x] = 0;
    total += chance;
    pixels.push({ x, y });
  };
  visit(start.x, start.y);
  for (const { x, y } of pixels) {
    visit(x - 1, y);
    visit(x + 1, y);
    visit(x, y - 1);
    visit(x, y + 1);
  }
  return { pixels, meanChance: total / pixels.length };
}
