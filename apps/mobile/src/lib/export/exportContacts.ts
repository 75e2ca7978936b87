import { toVCard, type Contact } from '@cardhaul/domain';
import type { SharedFile } from '../../device/sharing';
import { contactsCsv } from './contactsCsv';
import type { Crm, TeamRecords } from './csvColumns';

export type ExportFormat = Crm | 'vcards';

export function exportContacts(
  contacts: Contact[],
  records: TeamRecords,
  format: ExportFormat,
): Omit<SharedFile, 'name'> {
  return format === 'vcards'
    ? { type: 'vcf', text: contacts.map((contact) => toVCard(contact)).join('') }
    : { type: 'csv', text: contactsCsv(contacts, records, format) };
}
