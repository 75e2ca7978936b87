// Records as a phone holds them, for tests that need no server.
import { EMPTY_CONTACT_FIELDS } from '@cardhaul/domain';
import { randomUUID } from 'node:crypto';

export const sampleRecord = (fields) => ({
  id: randomUUID(),
  created_at: '2027-03-09T12:00:00.000Z',
  status: 'active',
  ...fields,
});

export const sampleContact = (fields) => sampleRecord({ ...EMPTY_CONTACT_FIELDS, ...fields });

export const sampleNote = (contact, text, fields = {}) =>
  sampleRecord({ contact_id: contact.id, kind: 'text', text, automatic: false, ...fields });
