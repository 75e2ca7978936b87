import type { OutboxItem } from './outboxItem';

/** Every text in a payload, however deep. The ids of the records that it names are among them. */
function textsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(textsIn) : [];
}

/** The later items that change the same record, or name one that cannot exist without `failed`. */
export function dependantsOf(failed: OutboxItem, later: OutboxItem[]): OutboxItem[] {
  const heldBack = new Set<string>();
  const neverCreated = new Set<string>();
  const holdBack = (item: OutboxItem) => {
    heldBack.add(item.record_id);
    if (item.op === 'insert') neverCreated.add(item.record_id);
  };
  const namesUncreated = (item: OutboxItem) =>
    'payload' in item && textsIn(item.payload).some((text) => neverCreated.has(text));

  holdBack(failed);
  const dependants: OutboxItem[] = [];
  for (const item of later) {
    if (!heldBack.has(item.record_id) && !namesUncreated(item)) continue;
    holdBack(item);
    dependants.push(item);
  }
  return dependants;
}
