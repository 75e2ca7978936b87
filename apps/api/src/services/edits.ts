// Rules that every record shares which a phone creates and edits through its outbox.
import type { CustomValue, SyncedRecord } from '@cardhaul/domain';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { staleVersion } from '../lib/errors';
import type { TeamWrite } from './teamWrite';

/** Not new when a phone repeats a create whose answer it missed. */
export type Created<Row> = { record: Row; isNew: boolean };

type WithCustomValues = { custom_values?: CustomValue[] };
type Edit<Row> = Partial<Row> & { version: number; edited_at?: string; lost_values?: unknown };

/** When something was done on a phone. Its clock may be fast, so the future counts as now. */
export const phoneTime = ({ now }: TeamWrite, claimed: string | undefined) =>
  min([claimed ?? now, now]).toISOString();

/** The keys of `field_edited_at` that these changes touch. Each custom value has its own. */
function editedKeys(record: WithCustomValues, { custom_values, ...fields }: WithCustomValues) {
  const [before = [], after = before] = [record.custom_values, custom_values];
  const valueIn = (values: CustomValue[], id: string) =>
    values.find(({ field_id }) => field_id === id)?.value;
  const customKeys = [...before, ...after]
    .filter(({ field_id }) => valueIn(before, field_id) !== valueIn(after, field_id))
    .map(({ field_id }) => `custom_values.${field_id}`);
  return [...Object.keys(fields), ...customKeys];
}

/** The record with the changes made, and with `time` noted as when each of them was. */
export function withChanges<Row extends SyncedRecord & WithCustomValues>(
  record: Row,
  changes: object,
  time: string,
): Row {
  const field_edited_at = { ...record.field_edited_at };
  for (const key of editedKeys(record, changes)) {
    // However slow a phone's clock is, its edit is no older than the value that it replaces.
    field_edited_at[key] = max([time, field_edited_at[key] ?? time]).toISOString();
  }
  return { ...record, ...changes, field_edited_at };
}

/** The record after a `PATCH`, which must have been made against its current version. */
export function applyEdit<Row extends SyncedRecord>(
  write: TeamWrite,
  record: Row,
  { version, edited_at, lost_values, ...changes }: Edit<NoInfer<Row>>,
): Row {
  if (version !== record.version) throw staleVersion(record);
  return withChanges(record, changes, phoneTime(write, edited_at));
}
