import { angleBetween, endsOf, isLong, mainAxis, offsetFrom, type Box, type Point } from './box';

type Size = { width: number; height: number };

const LEAST_LINES_CUT_OFF = 8;
const DEGREE = Math.PI / 180;

/**
 * The lines of a page that the card lies on. A card is framed whole, but a page runs out of the
 * photo, so the search starts at the lines that are cut off and spreads from row to row.
 */
export function findBackground(boxes: Box[], photo: Size): Set<Box> {
  const page = new Set(boxes.filter((box) => isCutOff(box, photo)));
  if (page.size < LEAST_LINES_CUT_OFF) return new Set();

  const pageAxis = mainAxis([...page]);
  const middle = boxes.filter((box) => distanceToEdge(box, photo) > shortSide(photo) / 4);
  const cardAxis = mainAxis(middle);
  // A card that is cropped tightly also has lines at the edge, but they lie as its others do.
  if (!middle.some(isLong) || angleBetween(pageAxis, cardAxis) < 2 * DEGREE) return new Set();

  const liesWithCard = (box: Box) =>
    isLong(box) && angleBetween(box.angle, cardAxis) < angleBetween(box.angle, pageAxis);
  const candidates = boxes.filter((box) => !liesWithCard(box));
  for (const row of page) {
    for (const box of candidates) if (isNextTo(box, { ...row, angle: pageAxis })) page.add(box);
  }
  return page;
}

function isCutOff(box: Box, photo: Size): boolean {
  return endsOf(box).some((end) => distanceToEdge(end, photo) < box.thickness / 4);
}

/** In the same row or the next. A card's margin keeps its own lines further off than this. */
function isNextTo(box: Box, row: Box): boolean {
  const { x, y } = offsetFrom(row, box);
  const gap = Math.abs(x) - (box.length + row.length) / 2;
  return gap < row.thickness && Math.abs(y) < 1.6 * Math.min(box.thickness, row.thickness);
}

const distanceToEdge = ({ x, y }: Point, { width, height }: Size) =>
  Math.min(x, y, width - x, height - y);

const shortSide = ({ width, height }: Size) => Math.min(width, height);
