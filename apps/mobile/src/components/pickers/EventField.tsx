import { useRecord } from '../../hooks/useRecord';
import { useSheet } from '../../hooks/useSheet';
import { PickerField } from '../PickerField';
import { EventSheet } from './EventSheet';

type Props = {
  value: string | null;
  onChange: (eventId: string | null) => void;
  label?: string;
  hint?: string;
};

export function EventField({ value, onChange, label = 'Event', hint }: Props) {
  const sheet = useSheet();
  const event = useRecord('events', value);
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        icon="calendar-outline"
        placeholder="No event"
        value={event?.name}
        onPress={sheet.open}
      />
      <EventSheet {...sheet.props} title={label} value={event?.id ?? null} onChange={onChange} />
    </>
  );
}
