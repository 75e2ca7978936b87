import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findBackground } from '../../src/reader/image/background';
import { angleBetween, mainAxis } from '../../src/reader/image/box';
import { joinOverlapping } from '../../src/reader/image/join';
import { findPatches } from '../../src/reader/image/patches';

const PHOTO = { width: 1600, height: 1200 };

const box = (x, y, length, angle = 0) => ({ x, y, length, thickness: 40, angle });

/** Rows that run out of the photo on its left. */
const cutOffRows = (angle) =>
  Array.from({ length: 12 }, (_, row) => box(100, 300 + 50 * row, 200, angle));

describe('finding lines', () => {
  it('does not join the end of one row of pixels to the start of the next', () => {
    assert.equal(findPatches(new Float32Array([0, 0, 1, 1, 0, 0]), 3, 0.5).length, 2);
  });

  it('takes the axis from most of the print, whichever way each line points', () => {
    const axis = mainAxis([
      box(0, 0, 400, 0.2),
      box(0, 0, 400, 0.2 - Math.PI),
      box(0, 0, 600, 1.5),
    ]);
    assert.ok(angleBetween(axis, 0.2) < 0.001);
  });

  it('joins boxes that overlap along one line', () => {
    assert.equal(joinOverlapping([box(100, 0, 200), box(480, 0, 200), box(290, 2, 200)]).length, 1);
  });

  it('keeps close rows apart', () => {
    assert.equal(joinOverlapping([box(100, 0, 200), box(100, 35, 200)]).length, 2);
  });

  it('takes cut-off rows at another tilt than the card’s for a page behind it', () => {
    const page = cutOffRows(0.15);
    assert.deepEqual([...findBackground([...page, box(800, 600, 500)], PHOTO)], page);
  });

  it('keeps the cut-off rows of a card that is cropped too tightly', () => {
    assert.equal(findBackground([...cutOffRows(0), box(800, 600, 500)], PHOTO).size, 0);
  });
});
