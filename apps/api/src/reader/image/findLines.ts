import {
  angleBetween,
  boxAround,
  endsOf,
  isLong,
  mainAxis,
  pointIn,
  QUARTER_TURN,
  type Box,
} from './box';
import { cutBox } from './cut';
import { detectLines } from './detect';
import { joinOverlapping } from './join';
import type { Model } from './models';
import type { Picture } from './photo';
import { quantile } from './statistics';

/** How many pixels the detector is shown. Its time and memory grow with them. */
const PIXELS = { firstLook: 480_000, closerLook: 700_000 };
/** Beyond this tilt, in radians, the detector breaks lines up and runs them together. */
const MOST_TILT = 0.3;
/** It starts to miss lines that are thinner than this many of its pixels. */
const LEAST_THICKNESS = 18;
/** About four cards' worth of print, counted as the lines' lengths over their thicknesses. */
const MOST_PRINT = 400;

/** Finds the lines, with a second and closer look at a card that lies askew or far away. */
export async function findLines(photo: Picture, detector: Model): Promise<Box[]> {
  const scale = scaleFor(photo, PIXELS.firstLook);
  const boxes = await detectLines(photo, scale, detector);
  const isHardToSee = isAskew(boxes) || isTiny(boxes, scale);
  const found = isHardToSee ? await lookCloser(photo, frameAround(boxes, photo), detector) : boxes;
  return joinOverlapping(largestPrint(found));
}

const scaleFor = ({ width, height }: Picture, pixels: number) =>
  Math.sqrt((width * height) / pixels);

function isAskew(boxes: Box[]): boolean {
  const axis = mainAxis(boxes);
  return Math.min(angleBetween(axis, 0), angleBetween(axis, QUARTER_TURN)) > MOST_TILT;
}

function isTiny(boxes: Box[], scale: number): boolean {
  const thicknesses = boxes.filter(isLong).map(({ thickness }) => thickness / scale);
  return thicknesses.length > 0 && quantile(thicknesses, 0.3) < LEAST_THICKNESS;
}

/**
 * A box of whole pixels that lies as the lines do and holds them with room to spare. It holds the
 * middle of the photo too, where the card's smallest print may have gone unseen.
 */
function frameAround(boxes: Box[], { width, height }: Picture): Box {
  const middle = [0.3, 0.7].flatMap((x) =>
    [0.3, 0.7].map((y) => ({ x: x * width, y: y * height })),
  );
  const frame = boxAround([...boxes.flatMap(endsOf), ...middle], mainAxis(boxes));
  const room = Math.max(...boxes.map(({ thickness }) => thickness)) + 0.2 * frame.length;
  return {
    ...frame,
    length: Math.round(frame.length + room),
    thickness: Math.round(frame.thickness + room),
  };
}

async function lookCloser(photo: Picture, frame: Box, detector: Model): Promise<Box[]> {
  const closeUp = cutBox(photo, frame, frame.length, frame.thickness);
  const boxes = await detectLines(closeUp, scaleFor(closeUp, PIXELS.closerLook), detector);
  return boxes.map((box) => ({
    ...box,
    ...pointIn(frame, { x: box.x - frame.length / 2, y: box.y - frame.thickness / 2 }),
    angle: box.angle + frame.angle,
  }));
}

/** Bounds the work, so that a photo of a whole page does not hold up the cards behind it. */
function largestPrint(boxes: Box[]): Box[] {
  let print = 0;
  return boxes
    .toSorted((a, b) => b.thickness - a.thickness)
    .filter((box) => {
      print += box.length / box.thickness;
      return print <= MOST_PRINT;
    });
}
