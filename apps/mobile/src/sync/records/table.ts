import type { CollectionName, RecordOf } from '@cardhaul/domain';

export type AnyRecord = RecordOf[CollectionName];

/** Records in the order that they first came, tombstones included. Never changed in place. */
export type Table<Item> = { items: Item[]; positions: ReadonlyMap<string, number> };

export const EMPTY_TABLE: Table<never> = { items: [], positions: new Map() };

export function findIn<Item>({ items, positions }: Table<Item>, id: string): Item | undefined {
  const position = positions.get(id);
  return position === undefined ? undefined : items[position];
}

/** The table with these records, each in the place of its id or else at the end. */
export function withRecords<Item extends { id: string }>(
  table: Table<Item>,
  records: Item[],
): Table<Item> {
  if (records.length === 0) return table;
  const items = table.items.slice();
  let grown: Map<string, number> | undefined;
  for (const record of records) {
    const position = (grown ?? table.positions).get(record.id) ?? items.length;
    if (position === items.length) {
      grown ??= new Map(table.positions);
      grown.set(record.id, position);
    }
    items[position] = record;
  }
  return { items, positions: grown ?? table.positions };
}

export const isLive = ({ status }: AnyRecord) => status !== 'deleted' && status !== 'merged';

/** The record that an id stands for now: itself, or the one that it was merged into. */
export function followMerges<Item extends AnyRecord>(
  find: (id: string) => Item | undefined,
  id: string,
): Item | undefined {
  const record = find(id);
  const next = record?.status === 'merged' ? record.merged_into : null;
  return next ? followMerges(find, next) : record;
}
