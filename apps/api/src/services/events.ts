import {
  ENDS_BEFORE_START,
  LIMITS,
  hasDatesInOrder,
  type EventEdit,
  type NewEvent,
  type TeamEvent,
} from '@cardhaul/domain';
import { removeFromContacts } from '../db/contacts';
import { findEvent, saveEvent } from '../db/events';
import { countActive } from '../db/syncedRows';
import { ApiError, notFound, teamFull } from '../lib/errors';
import { applyEdit, type Created } from './edits';
import type { MemberWrite } from './teamWrite';

async function requireEvent(write: MemberWrite, id: string): Promise<TeamEvent> {
  const event = await findEvent(write, id);
  if (!event) throw notFound('event');
  return event;
}

export async function createEvent(
  write: MemberWrite,
  input: NewEvent,
): Promise<Created<TeamEvent>> {
  const existing = await findEvent(write, input.id);
  if (existing) return { record: existing, isNew: false };
  if ((await countActive(write, 'events')) >= LIMITS.eventsPerTeam) {
    throw teamFull('events', LIMITS.eventsPerTeam);
  }
  return { record: await saveEvent(write, { ...input, status: 'active' }), isNew: true };
}

export async function editEvent(
  write: MemberWrite,
  id: string,
  edit: EventEdit,
): Promise<TeamEvent> {
  const event = await requireEvent(write, id);
  if (write.isRepeat || event.status === 'deleted') return event;

  const edited = applyEdit(write, event, edit);
  if (!hasDatesInOrder(edited)) throw new ApiError('INVALID', ENDS_BEFORE_START);
  return saveEvent(write, edited);
}

export async function deleteEvent(write: MemberWrite, id: string): Promise<TeamEvent> {
  const event = await requireEvent(write, id);
  if (event.status === 'deleted') return event;
  await removeFromContacts(write, { eventId: id });
  return saveEvent(write, { ...event, status: 'deleted' });
}
