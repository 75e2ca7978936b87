import { LIMITS } from './limits';
import { unique, uniqueBy } from './lists';
import { hasExtension, isSameNumber } from './matching/numbers';
import { phoneDigits, type Phone } from './phones';
import type { ContactFields } from './records/contact';
import type { LostValue } from './records/synced';
import { wordsOf } from './text';
import { shortWebsite } from './websites';

const SINGLE_FIELDS = [
  'first_name',
  'last_name',
  'job_title',
  'company',
  'address',
  'event_id',
] as const;

/** One entry a number, in its fuller spelling and with its more telling label. */
function unitePhones(kept: Phone[], added: Phone[]): Phone[] {
  const phones = kept.map((phone) => ({ ...phone }));
  for (const { label, number } of added) {
    const same = phones.find(
      (phone) =>
        isSameNumber(phone.number, number) && hasExtension(phone.number) === hasExtension(number),
    );
    if (!same) {
      phones.push({ label, number });
      continue;
    }
    if (same.label === 'other') same.label = label;
    const isFuller =
      number.startsWith('+') || phoneDigits(number).length > phoneDigits(same.number).length;
    if (isFuller && !same.number.startsWith('+')) same.number = number;
  }
  return phones;
}

function unite(survivor: ContactFields, loser: ContactFields): ContactFields {
  return {
    first_name: survivor.first_name || loser.first_name,
    last_name: survivor.last_name || loser.last_name,
    job_title: survivor.job_title || loser.job_title,
    company: survivor.company || loser.company,
    address: survivor.address || loser.address,
    event_id: survivor.event_id || loser.event_id,
    emails: unique([...survivor.emails, ...loser.emails]),
    phones: unitePhones(survivor.phones, loser.phones),
    websites: uniqueBy([...survivor.websites, ...loser.websites], shortWebsite),
    tag_ids: unique([...survivor.tag_ids, ...loser.tag_ids]),
    custom_values: uniqueBy(
      [...survivor.custom_values, ...loser.custom_values],
      (custom) => custom.field_id,
    ),
  };
}

/** Case, accents and punctuation alone are not worth a note. */
const readsTheSame = (first: string, second: string) =>
  wordsOf(first).join(' ') === wordsOf(second).join(' ');

function displacedValues(merged: ContactFields, loser: ContactFields): LostValue[] {
  const singles = SINGLE_FIELDS.map((field) => ({ field, value: loser[field] })).filter(
    ({ field, value }) => value && !readsTheSame(value, merged[field] ?? ''),
  );
  const customs = loser.custom_values
    .filter(
      ({ field_id, value }) =>
        !merged.custom_values.some((kept) => kept.field_id === field_id && kept.value === value),
    )
    .map(({ field_id, value }) => ({ field: `custom_values.${field_id}`, value }));
  return [...singles, ...customs];
}

const valuesPast = (limit: number, field: string, values: string[]): LostValue[] =>
  values.slice(limit).map((value) => ({ field, value }));

/** Fills the survivor's empty fields and unites the lists. What does not fit is in `lostValues`. */
export function mergeContactFields(
  survivor: ContactFields,
  loser: ContactFields,
): { fields: ContactFields; lostValues: LostValue[] } {
  const { valuesPerList, tagsPerContact, customValuesPerContact } = LIMITS;
  const united = unite(survivor, loser);
  const fields = {
    ...united,
    emails: united.emails.slice(0, valuesPerList),
    phones: united.phones.slice(0, valuesPerList),
    websites: united.websites.slice(0, valuesPerList),
    tag_ids: united.tag_ids.slice(0, tagsPerContact),
    custom_values: united.custom_values.slice(0, customValuesPerContact),
  };
  const lostValues = [
    ...displacedValues(fields, loser),
    ...valuesPast(valuesPerList, 'emails', united.emails),
    ...valuesPast(
      valuesPerList,
      'phones',
      united.phones.map((phone) => phone.number),
    ),
    ...valuesPast(valuesPerList, 'websites', united.websites),
    ...valuesPast(tagsPerContact, 'tag_ids', united.tag_ids),
  ];
  return { fields, lostValues };
}
