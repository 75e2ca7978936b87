/**
 * What was added to a list and removed from it, by identity: an edited record counts as both.
 * The unchanged ends are skipped first, so that one edit builds no set of thousands.
 */
export function listChanges<Item>(before: readonly Item[], after: readonly Item[]) {
  let start = 0;
  let beforeEnd = before.length;
  let afterEnd = after.length;
  while (start < beforeEnd && before[start] === after[start]) start += 1;
  while (start < beforeEnd && start < afterEnd && before[beforeEnd - 1] === after[afterEnd - 1]) {
    beforeEnd -= 1;
    afterEnd -= 1;
  }
  const older = before.slice(start, beforeEnd);
  const newer = after.slice(start, afterEnd);
  return { added: without(newer, older), removed: without(older, newer) };
}

function without<Item>(items: Item[], unwanted: Item[]): Item[] {
  if (items.length === 0 || unwanted.length === 0) return items;
  const unwantedItems = new Set(unwanted);
  return items.filter((item) => !unwantedItems.has(item));
}
