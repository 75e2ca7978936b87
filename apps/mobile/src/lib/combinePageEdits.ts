import { isEqual } from './isEqual';

/** A field that was changed both here and on another phone, to different values. */
export type Clash = { field: string; theirValue: unknown };

const holds = (list: unknown[], item: unknown) => list.some((other) => isEqual(other, item));

/** Both sides' additions and removals stand, so an item that both rewrote is there twice. */
function combineLists(opened: unknown[], mine: unknown[], theirs: unknown[]): unknown[] {
  const combined = mine.filter((item) => holds(theirs, item) || !holds(opened, item));
  theirs.forEach((item, index) => {
    if (!holds(opened, item) && !holds(mine, item)) combined.splice(index, 0, item);
  });
  return combined;
}

/**
 * Joins my edits of a card or booth with those that were saved since I opened it. Where the two
 * clash, a list is combined, and any other value is mine.
 */
export function combinePageEdits<Fields extends Record<string, unknown>>(
  opened: Fields,
  mine: Fields,
  theirs: Fields,
): { combined: Fields; clashes: Clash[] } {
  const combined: Record<string, unknown> = { ...theirs };
  const clashes: Clash[] = [];
  for (const [field, myValue] of Object.entries(mine)) {
    const [openedValue, theirValue] = [opened[field], theirs[field]];
    if (isEqual(myValue, openedValue) || isEqual(myValue, theirValue)) continue;
    combined[field] = myValue;
    if (isEqual(theirValue, openedValue)) continue;

    clashes.push({ field, theirValue });
    if (Array.isArray(openedValue) && Array.isArray(myValue) && Array.isArray(theirValue)) {
      combined[field] = combineLists(openedValue, myValue, theirValue);
    }
  }
  return { combined: combined as Fields, clashes };
}
