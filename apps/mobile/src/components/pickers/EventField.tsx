import { useState } from 'react';
import { useRecord } from '../../hooks/useRecord';
import { PickerField } from '../PickerField';
import { EventSheet } from './EventSheet';

type Props = {
  value: string | null;
  onChange: (eventId: string | null) => void;
  label?: string;
  hint?: string;
};

export function EventField({ value, onChange, label = 'Event', hint }: Props) {
  const [open, setOpen] = useState(false);
  const event = useRecord('events', value);
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        icon="calendar-outline"
        placeholder="No event"
        value={event?.name}
        onPress={() => setOpen(true)}
      />
      <EventSheet
        visible={open}
        title={label}
        value={event?.id ?? null}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
