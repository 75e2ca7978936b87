import { canManage, eventFieldsSchema } from '@cardhaul/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { DateField } from '../components/DateField';
import { FormTextField } from '../components/FormTextField';
import { SetupForm } from '../components/setup/SetupForm';
import { useRecord } from '../hooks/useRecord';
import { useServices } from '../hooks/useServices';
import { useWorkspace } from '../hooks/useWorkspace';
import { toDay } from '../lib/dates';
import type { ScreenProps } from '../navigation/routes';

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>) {
  const { eventId } = route.params;
  const { now } = useServices();
  const { create, update } = useWorkspace();
  const [opened] = useState(useRecord('events', eventId));

  const { name = '', start_date = toDay(now()), end_date = null, location } = opened ?? {};
  const form = useForm({
    resolver: zodResolver(eventFieldsSchema),
    defaultValues: { name, start_date, end_date, location: location ?? '' },
  });
  const { control } = form;
  const start = useController({ control, name: 'start_date', rules: { deps: 'end_date' } });
  const end = useController({ control, name: 'end_date' });

  return (
    <SetupForm
      collection="events"
      id={eventId}
      allows={canManage}
      form={form}
      onSave={(values) => (opened ? update('events', opened, values) : create('events', values))}
    >
      <FormTextField control={control} name="name" label="Name" kind="name" autoFocus={!eventId} />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        kind="name"
        placeholder="City or venue"
      />
      <DateField
        label="First day"
        value={start.field.value}
        onChange={start.field.onChange}
        error={start.fieldState.error?.message}
      />
      <DateField
        label="Last day"
        placeholder="Same day"
        earliest={start.field.value}
        value={end.field.value}
        onChange={end.field.onChange}
        onClear={() => end.field.onChange(null)}
        error={end.fieldState.error?.message}
      />
    </SetupForm>
  );
}
