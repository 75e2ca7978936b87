import { customValueProblem, type ContactFields, type CustomValue } from '@cardhaul/domain';
import { findCustomFields } from '../db/customFields';
import { findEvent } from '../db/events';
import type { TeamScope } from '../db/pool';
import { resolveTagIds } from '../db/tags';
import { ApiError } from '../lib/errors';

async function liveEventId(scope: TeamScope, id: string): Promise<string | null> {
  const event = await findEvent(scope, id);
  return event?.status === 'active' ? id : null;
}

async function liveCustomValues(scope: TeamScope, values: CustomValue[]): Promise<CustomValue[]> {
  const fields = await findCustomFields(
    scope,
    values.map((value) => value.field_id),
  );
  return values.filter(({ field_id, value }) => {
    const field = fields.find(({ id }) => id === field_id);
    if (field?.status !== 'active') return false;
    const problem = customValueProblem(field, value);
    if (problem) throw new ApiError('INVALID', problem);
    return true;
  });
}

/**
 * The fields with only those tags, events and custom fields that the team has now. Any other id is
 * dropped, not refused: it may have been deleted while the save waited on a phone.
 */
export async function withLiveReferences<Fields extends Partial<ContactFields>>(
  scope: TeamScope,
  fields: Fields,
): Promise<Fields> {
  const { tag_ids, event_id, custom_values } = fields;
  const live = { ...fields };
  if (tag_ids?.length) live.tag_ids = await resolveTagIds(scope, tag_ids);
  if (event_id) live.event_id = await liveEventId(scope, event_id);
  if (custom_values?.length) live.custom_values = await liveCustomValues(scope, custom_values);
  return live;
}
