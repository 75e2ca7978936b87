import type { CollectionName, RecordOf } from '@cardhaul/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Outbox } from '../outbox/outbox';
import { mergeTargetOf, withSurvivingTags, type OutboxItem } from '../outbox/outboxItem';
import type { Owner } from '../syncServices';
import { expectedRecords } from './expectedRecords';
import type { PulledCollections } from './pulledCollection';
import { isSameList } from './recordFiles';
import {
  EMPTY_TABLE,
  findIn,
  followMerges,
  isLive,
  withRecords,
  type AnyRecord,
  type Table,
} from './table';

/** `sources` is all that it was worked out from: while those are the same, so is it. */
type Shown = { sources: unknown[]; table: Table<AnyRecord>; live: AnyRecord[]; gone: AnyRecord[] };
type Effect = { sources: unknown[]; records: AnyRecord[] };
type Find = (id: string) => AnyRecord | undefined;

const NOTHING_SHOWN: Shown = { sources: [], table: EMPTY_TABLE, live: [], gone: [] };

/** The collection whose merges and deletions show in another. */
const PARENTS: Partial<Record<CollectionName, CollectionName>> = {
  contacts: 'tags',
  notes: 'contacts',
  tasks: 'contacts',
};

const keepIfSame = <Item>(before: Item[], after: Item[]) =>
  isSameList(before, after) ? before : after;

/**
 * What screens show: the server's records with the outbox applied on top. Lists and records keep
 * their identity until they change, so that React and the search index can skip the rest.
 */
export class RecordView {
  private readonly shown = new Map<CollectionName, Shown>();
  private readonly upToDate = new Set<CollectionName>();
  private readonly effects = new WeakMap<OutboxItem, Effect>();

  constructor(
    private readonly pulled: PulledCollections,
    private readonly outbox: Outbox,
    private readonly owner: Owner,
  ) {}

  list<Name extends CollectionName>(name: Name) {
    return this.show(name).live as RecordOf[Name][];
  }

  /** The deleted and the merged. */
  tombstones<Name extends CollectionName>(name: Name) {
    return this.show(name).gone as RecordOf[Name][];
  }

  /** The live record that an id stands for, following merges. */
  find<Name extends CollectionName>(name: Name, id: string) {
    const record = followMerges((next) => this.findExactly(name, next), id);
    return record && isLive(record) ? record : undefined;
  }

  /** The record with this very id, even as a tombstone. */
  findExactly<Name extends CollectionName>(name: Name, id: string) {
    return findIn(this.show(name).table, id) as RecordOf[Name] | undefined;
  }

  /** Makes the next read look at the server's records and the outbox again. */
  expire(): void {
    this.upToDate.clear();
  }

  private show(name: CollectionName): Shown {
    const before = this.shown.get(name) ?? NOTHING_SHOWN;
    if (this.upToDate.has(name)) return before;
    const after = this.workOut(name, before);
    this.shown.set(name, after);
    this.upToDate.add(name);
    return after;
  }

  private workOut(name: CollectionName, before: Shown): Shown {
    const { held } = this.pulled[name];
    const parent = PARENTS[name];
    const goneParents = parent ? this.show(parent).gone : NOTHING_SHOWN.gone;
    const items = this.outbox.waiting.filter((item) => item.table === name);
    const sources = [held.items, goneParents, ...items];
    if (isSameList(sources, before.sources)) return before;

    let table = withRecords(held, this.replay(items, held, goneParents));
    if (parent === 'contacts') table = this.followContacts(table, goneParents, before.table);
    const live: AnyRecord[] = [];
    const gone: AnyRecord[] = [];
    for (const record of table.items) (isLive(record) ? live : gone).push(record);
    return {
      sources,
      table,
      live: keepIfSame(before.live, live),
      gone: keepIfSame(before.gone, gone),
    };
  }

  private replay(items: OutboxItem[], held: Table<AnyRecord>, goneParents: AnyRecord[]) {
    const changed = new Map<string, AnyRecord>();
    const find: Find = (id) => changed.get(id) ?? findIn(held, id);
    for (const item of items) {
      for (const record of this.effectOf(item, find, goneParents)) changed.set(record.id, record);
    }
    return [...changed.values()];
  }

  /** Remembered for each item, since thousands can be waiting after a bulk edit. */
  private effectOf(item: OutboxItem, find: Find, goneParents: AnyRecord[]): AnyRecord[] {
    const followsMerges = item.op === 'update' || item.op === 'merge';
    const record = followsMerges ? followMerges(find, item.record_id) : find(item.record_id);
    const target = mergeTargetOf(item);
    const survivor = target ? followMerges(find, target) : undefined;
    const sources = [record, survivor, goneParents];
    const known = this.effects.get(item);
    if (known && isSameList(known.sources, sources)) return known.records;

    const change = withSurvivingTags(item, this.pulled.tags.find);
    const records = expectedRecords(change, { record, survivor }, this.owner);
    this.effects.set(item, { sources, records });
    return records;
  }

  /** Notes and tasks move with a merged contact, and go with a deleted one. */
  private followContacts(table: Table<AnyRecord>, gone: AnyRecord[], before: Table<AnyRecord>) {
    const goneIds = new Set(gone.map(({ id }) => id));
    const followers: AnyRecord[] = [];
    for (const record of table.items) {
      if (!('contact_id' in record) || !goneIds.has(record.contact_id)) continue;
      const contact = this.find('contacts', record.contact_id);
      const change = contact ? { contact_id: contact.id } : { status: 'deleted' as const };
      followers.push(replaceEqualDeep(findIn(before, record.id), { ...record, ...change }));
    }
    return withRecords(table, followers);
  }
}
