import { angleBetween, boxAround, facing, longAxis, type Box } from './box';
import type { Model } from './models';
import { findPatches } from './patches';
import { toPicture, toSharp, type Picture } from './photo';
import { highest, sum } from './statistics';

const LONG_SIDE = Number(process.env.DET ?? 960);
/** The detector takes only sizes that are a multiple of this. */
const GRID = 32;
/** A patch that is less than this many times as long as it is thick has no direction of its own. */
const LEAST_ELONGATION = 3;
const PARALLEL_WITHIN = 0.15;
const GROWTH = Number(process.env.GROW ?? 1.6);

/** Finds the lines of print, and the axis along which most of them lie. */
export async function detectLines(photo: Picture, detector: Model) {
  const scale = Math.max(photo.width, photo.height) / LONG_SIDE;
  const small = await shrink(photo, scale);
  const patches = findPatches(await detector(small), small.width);

  const axis = mainAxis(patches.map((patch) => boxAround(patch, longAxis(patch))).filter(isLong));
  const boxes = patches.map((patch) => {
    const core = boxAround(patch, longAxis(patch));
    return enlarge(isLong(core) ? core : boxAround(patch, axis), scale);
  });
  return { boxes, axis };
}

const isLong = (box: Box) => box.length >= LEAST_ELONGATION * box.thickness;

function shrink(photo: Picture, scale: number): Promise<Picture> {
  const width = Math.max(1, Math.round(photo.width / scale));
  const height = Math.max(1, Math.round(photo.height / scale));
  const padding = (size: number) => Math.ceil(size / GRID) * GRID - size;
  return toPicture(
    toSharp(photo)
      .resize(width, height, { fit: 'fill' })
      .extend({ right: padding(width), bottom: padding(height), extendWith: 'copy' }),
  );
}

/** The mean direction of the longest family of parallel lines. */
export function mainAxis(boxes: Box[]): number {
  const parallelTo = ({ angle }: Box) =>
    boxes.filter((box) => angleBetween(box.angle, angle) < PARALLEL_WITHIN);
  const leader = highest(boxes, (box) => sum(parallelTo(box).map(({ length }) => length)));
  if (!leader) return 0;
  const family = parallelTo(leader).map((box) => facing(box, leader.angle));
  return Math.atan2(
    sum(family.map(({ angle, length }) => length * Math.sin(angle))),
    sum(family.map(({ angle, length }) => length * Math.cos(angle))),
  );
}

/** The detector marks only a line's core, shrunk by a margin that follows from its shape. */
function enlarge(core: Box, scale: number): Box {
  const margins = (GROWTH * core.length * core.thickness) / (core.length + core.thickness);
  return {
    x: (core.x + 0.5) * scale,
    y: (core.y + 0.5) * scale,
    length: (core.length + margins) * scale,
    thickness: (core.thickness + margins) * scale,
    angle: core.angle,
  };
}
