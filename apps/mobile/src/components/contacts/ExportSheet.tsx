import type { Contact } from '@cardhaul/domain';
import { useContactExport } from '../../hooks/contacts/useContactExport';
import { plural } from '../../lib/plural';
import { ActionSheet } from '../ActionSheet';
import type { SheetProps } from '../Sheet';

type Props = SheetProps & { contacts: Contact[] };

const CSV_DETAIL = 'With notes. Opens in Excel too.';

const FORMATS = [
  { format: 'hubspot', icon: 'grid-outline', label: 'CSV for HubSpot', detail: CSV_DETAIL },
  { format: 'salesforce', icon: 'cloud-outline', label: 'CSV for Salesforce', detail: CSV_DETAIL },
  {
    format: 'vcards',
    icon: 'id-card-outline',
    label: 'vCards',
    detail: 'For phones, Outlook and Gmail.',
  },
] as const;

export function ExportSheet({ contacts, ...sheet }: Props) {
  const exportAs = useContactExport(contacts);
  return (
    <ActionSheet
      {...sheet}
      title={`Export ${plural(contacts.length, 'contact')}`}
      actions={FORMATS.map(({ format, ...row }) => ({ ...row, onPress: () => exportAs(format) }))}
    />
  );
}
