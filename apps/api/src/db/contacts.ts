import { dedupeKey, matchKeys, type Contact, type ContactFields } from '@cardhaul/domain';
import { pullPage } from './paging';
import { onlyRow, type TeamScope } from './pool';
import {
  RESTAMP,
  STAMP_COLUMNS,
  SYNCED_COLUMNS,
  findRecord,
  stampValues,
  type Draft,
  type Stamp,
} from './syncedRows';

/** The keys that duplicates are found by follow from the fields, so saving works them out. */
export type ContactDraft = Omit<Draft<Contact>, 'dedupe_key'>;

const OWN_COLUMNS = `first_name, last_name, job_title, company, emails, phones, websites, address,
  event_id, tag_ids, custom_values, images, distinct_from, status, merged_into, deleted_at,
  source, owner_id, dedupe_key`;
const COLUMNS = `${SYNCED_COLUMNS}, ${OWN_COLUMNS}`;
const SOURCE = { table: 'contacts', columns: COLUMNS };

// The team is part of each key. Given `team_id` to filter on, PostgreSQL would read a whole team
// that is still missing from its statistics, rather than search the keys.
const teamMatchKeys = (teamId: string, fields: ContactFields) =>
  matchKeys(fields).map((key) => `${teamId} ${key}`);

export const pullContacts = (scope: TeamScope, since: unknown) =>
  pullPage<Contact>(scope, SOURCE, since);

export const findContact = (scope: TeamScope, id: string) => findRecord<Contact>(scope, SOURCE, id);

/** The contacts that these ids lead to after every merge since. They may be deleted ones. */
export async function findSurvivors({ db, teamId }: TeamScope, ids: string[]): Promise<Contact[]> {
  const { rows } = await db.query<Contact>(
    `WITH RECURSIVE trail AS (
       SELECT * FROM contacts WHERE team_id = $1 AND id = ANY($2)
       UNION
       SELECT next.* FROM trail
       JOIN contacts AS next ON next.team_id = $1 AND next.id = trail.merged_into
     )
     SELECT ${COLUMNS} FROM trail WHERE status <> 'merged'`,
    [teamId, ids],
  );
  return rows;
}

/** The active contacts that could be this person, which is all that `findMatches` need look at. */
export async function findLookAlikes(
  { db, teamId }: TeamScope,
  fields: ContactFields,
): Promise<Contact[]> {
  const { rows } = await db.query<Contact>(
    `SELECT ${COLUMNS} FROM contacts WHERE match_keys && $1 AND status = 'active'`,
    [teamMatchKeys(teamId, fields)],
  );
  return rows;
}

export async function findContactsDeletedBefore(
  { db, teamId }: TeamScope,
  time: Date,
): Promise<Contact[]> {
  const { rows } = await db.query<Contact>(
    `SELECT ${COLUMNS} FROM contacts WHERE team_id = $1 AND deleted_at < $2`,
    [teamId, time],
  );
  return rows;
}

export async function saveContact(stamp: Stamp, contact: ContactDraft): Promise<Contact> {
  const result = await stamp.db.query<Contact>(
    `INSERT INTO contacts AS saved (${STAMP_COLUMNS}, ${OWN_COLUMNS}, match_keys)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19,
       $20, $21, $22, $23, $24, $25, $26)
     ON CONFLICT (team_id, id) DO UPDATE SET ${RESTAMP},
       first_name = $7, last_name = $8, job_title = $9, company = $10, emails = $11, phones = $12,
       websites = $13, address = $14, event_id = $15, tag_ids = $16, custom_values = $17,
       images = $18, distinct_from = $19, status = $20, merged_into = $21, deleted_at = $22,
       dedupe_key = $25, match_keys = $26
     RETURNING ${COLUMNS}`,
    [
      ...stampValues(stamp, contact),
      contact.first_name,
      contact.last_name,
      contact.job_title,
      contact.company,
      contact.emails,
      JSON.stringify(contact.phones),
      contact.websites,
      contact.address,
      contact.event_id,
      contact.tag_ids,
      JSON.stringify(contact.custom_values),
      JSON.stringify(contact.images),
      contact.distinct_from,
      contact.status,
      contact.merged_into,
      contact.deleted_at,
      contact.source,
      contact.owner_id,
      dedupeKey(contact),
      teamMatchKeys(stamp.teamId, contact),
    ],
  );
  stamp.changed('contacts');
  return onlyRow(result);
}

/**
 * Takes a deleted tag, event or custom field off every contact. Their versions stay, so that an
 * edit still queued on a phone meets no conflict.
 */
export async function removeFromContacts(
  { db, teamId, revision, changed }: Stamp,
  { tagId, eventId, fieldId }: { tagId?: string; eventId?: string; fieldId?: string },
): Promise<void> {
  const { rowCount } = await db.query(
    `UPDATE contacts SET revision = $2,
       tag_ids = array_remove(tag_ids, $3),
       event_id = nullif(event_id, $4),
       custom_values = (
         SELECT coalesce(jsonb_agg(entry), '[]') FROM jsonb_array_elements(custom_values) AS entry
         WHERE entry->>'field_id' IS DISTINCT FROM $5::text
       )
     WHERE team_id = $1 AND (
       $3 = ANY(tag_ids) OR event_id = $4
       OR custom_values @> jsonb_build_array(jsonb_build_object('field_id', $5::text))
     )`,
    [teamId, revision, tagId, eventId, fieldId],
  );
  if (rowCount) changed('contacts');
}
