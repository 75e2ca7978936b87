import {
  phoneDigits,
  shortWebsite,
  unique,
  type CustomValue,
  type LostValue,
  type Phone,
} from '@cardhaul/domain';
import { isEqual } from '../../lib/isEqual';
import type { AnyRecord } from '../records/table';
import type { Queued, Update, Values } from './outboxItem';

/** One field as the form opened with it, as it was saved here, and as the server has it now. */
type Sides<Value> = { base: Value; mine: Value; theirs: Value };
type Single = string | null;
type Entry = string | Phone;

function keyOf(field: string, entry: Entry): string {
  if (typeof entry !== 'string') return phoneDigits(entry.number);
  return field === 'websites' ? shortWebsite(entry) : entry;
}

/** Both sides' additions and removals stand. */
function mergeLists(field: string, sides: Sides<Entry[]>): Entry[] {
  if (isEqual(sides.base, sides.theirs)) return sides.mine;
  const byKey = (list: Entry[]) => new Map(list.map((entry) => [keyOf(field, entry), entry]));
  const [base, mine, merged] = [byKey(sides.base), byKey(sides.mine), byKey(sides.theirs)];
  for (const key of base.keys()) {
    if (!mine.has(key)) merged.delete(key);
  }
  for (const [key, entry] of mine) {
    const wasRemovedByThem = base.has(key) && !merged.has(key);
    if (!wasRemovedByThem && !isEqual(entry, base.get(key))) merged.set(key, entry);
  }
  return [...merged.values()];
}

type Judge = (field: string, sides: Sides<Single>) => 'mine' | 'theirs';

/** Each custom value is a field of its own. */
function mergeCustomValues(lists: Sides<CustomValue[]>, judge: Judge): CustomValue[] {
  const fieldIds = [...lists.theirs, ...lists.mine].map(({ field_id }) => field_id);
  return unique(fieldIds).flatMap((field_id) => {
    const valueIn = (list: CustomValue[]) =>
      list.find((custom) => custom.field_id === field_id)?.value ?? null;
    const sides = {
      base: valueIn(lists.base),
      mine: valueIn(lists.mine),
      theirs: valueIn(lists.theirs),
    };
    const value = sides[judge(`custom_values.${field_id}`, sides)];
    return value === null ? [] : [{ field_id, value }];
  });
}

/**
 * What an edit comes to on a record that may have changed since its form opened: the values to
 * write, and those that lost because both sides changed one field, where the later edit wins.
 */
export function resolveEdit(
  edit: Pick<Queued<Update>, 'payload' | 'made_at'>,
  current: AnyRecord,
): { values: Values; lostValues: LostValue[] } {
  const values: Values = {};
  const lostValues: LostValue[] = [];

  const judge: Judge = (field, { base, mine, theirs }) => {
    if (mine === base) return 'theirs';
    if (theirs === base) return 'mine';
    const isMineLater = edit.made_at >= (current.field_edited_at[field] ?? '');
    if (mine !== theirs) lostValues.push({ field, value: isMineLater ? theirs : mine });
    return isMineLater ? 'mine' : 'theirs';
  };

  const stored: Values = current;
  for (const [field, mine] of Object.entries(edit.payload.after)) {
    // Ticking a task that was deleted meanwhile does not bring it back.
    if (field === 'status' && current.status === 'deleted') continue;
    const sides = { base: edit.payload.before[field], mine, theirs: stored[field] };
    if (field === 'custom_values') {
      values[field] = mergeCustomValues(sides as Sides<CustomValue[]>, judge);
    } else if (Array.isArray(mine)) {
      values[field] = mergeLists(field, sides as Sides<Entry[]>);
    } else if (judge(field, sides as Sides<Single>) === 'mine') {
      values[field] = mine;
    }
  }
  return { values, lostValues };
}
