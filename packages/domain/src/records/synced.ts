import { z } from 'zod';
import { LIMITS } from '../limits';
import { paragraphsSchema, timeSchema, versionSchema } from './inputs';

/** What every record that phones pull has in common. Times are ISO text in UTC. */
export type SyncedRecord = {
  id: string;
  team_id: string;
  version: number;
  created_at: string;
  updated_at: string;
  /** When each field was last edited. A custom value's key is `custom_values.<field id>`. */
  field_edited_at: Record<string, string>;
};

export type Page<Item> = { items: Item[]; cursor: string; has_more: boolean };

/** A value that lost a conflict, as stored (an id, an ISO time); the server words the note. */
const lostValueSchema = z.object({
  field: z
    .string('A replaced value needs its field.')
    .regex(/^[\w.-]{1,60}$/, 'That is not the name of a field.'),
  value: paragraphsSchema('A replaced value', LIMITS.address).nullable(),
});
export type LostValue = z.output<typeof lostValueSchema>;

const isByField = (values: unknown): values is object =>
  typeof values === 'object' && values !== null && !Array.isArray(values);

/** A list, or an object such as `{job_title: "CEO"}`. */
const lostValuesSchema = z.preprocess(
  (values) =>
    isByField(values)
      ? Object.entries(values).map(([field, value]: [string, unknown]) => ({ field, value }))
      : values,
  z
    .array(lostValueSchema, 'Send the replaced values as a list.')
    .max(200, 'An edit can replace up to 200 values.'),
);

/** What a `PATCH` carries beside the changed fields. */
export const editShape = {
  version: versionSchema,
  edited_at: timeSchema.optional(),
  lost_values: lostValuesSchema.optional(),
};
