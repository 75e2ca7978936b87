import { useController } from 'react-hook-form';
import type { ContactControl } from '../../hooks/useContactForm';
import { useRecords } from '../../hooks/useRecords';
import { EventField } from '../pickers/EventField';
import { CardTextField, type CardReading } from './CardTextField';
import { CustomValueField } from './CustomValueField';
import { ListFields } from './ListFields';

type Props = { control: ContactControl; reading?: CardReading };

/** Every field of a contact but its tags, which a scan takes even before it is read. */
export function ContactFormFields(form: Props) {
  const customFields = useRecords('fields');
  const event = useController({ control: form.control, name: 'event_id' }).field;
  return (
    <>
      <CardTextField {...form} name="first_name" label="First name" kind="name" />
      <CardTextField {...form} name="last_name" label="Last name" kind="name" />
      <CardTextField {...form} name="job_title" label="Job title" kind="name" />
      <CardTextField {...form} name="company" label="Company" kind="name" />
      <ListFields {...form} name="emails" />
      <ListFields {...form} name="phones" />
      <ListFields {...form} name="websites" />
      <CardTextField {...form} name="address" label="Address" kind="name" multiline />
      {customFields.map((definition) => (
        <CustomValueField key={definition.id} control={form.control} definition={definition} />
      ))}
      <EventField value={event.value} onChange={event.onChange} />
    </>
  );
}
