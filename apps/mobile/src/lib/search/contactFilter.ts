import type { Contact } from '@cardhaul/domain';

export type ContactFilter = {
  tagId: string | null;
  eventId: string | null;
  ownerId: string | null;
};

export const NO_FILTER: ContactFilter = { tagId: null, eventId: null, ownerId: null };

export const isFiltering = ({ tagId, eventId, ownerId }: ContactFilter) =>
  Boolean(tagId ?? eventId ?? ownerId);

export function filterContacts(contacts: Contact[], filter: ContactFilter): Contact[] {
  if (!isFiltering(filter)) return contacts;
  const { tagId, eventId, ownerId } = filter;
  return contacts.filter(
    (contact) =>
      (!tagId || contact.tag_ids.includes(tagId)) &&
      (!eventId || contact.event_id === eventId) &&
      (!ownerId || contact.owner_id === ownerId),
  );
}
