import type { Contact } from '@cardhaul/domain';
import { sortFields } from '../../lib/customFields';
import { toDay } from '../../lib/dates';
import { exportContacts, type ExportFormat } from '../../lib/export/exportContacts';
import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useWorkspace } from '../useWorkspace';

/** Writes the contacts to a file on the phone and opens the share sheet. */
export function useContactExport(contacts: Contact[]) {
  const { sharing, now } = useServices();
  const { records } = useWorkspace();
  return useAction("Couldn't export the contacts", (format: ExportFormat) => {
    const team = {
      notes: records.list('notes'),
      tags: records.list('tags'),
      events: records.list('events'),
      members: records.list('members'),
      fields: sortFields(records.list('fields')),
    };
    const name = `Cardhaul contacts ${toDay(now())}`;
    return sharing.shareFile({ name, ...exportContacts(contacts, team, format) });
  }).run;
}
