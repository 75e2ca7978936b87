import { useController } from 'react-hook-form';
import type { ContactForm } from '../../hooks/contacts/useContactForm';
import { useRecords } from '../../hooks/useRecords';
import { sortFields } from '../../lib/customFields';
import { EventField } from '../pickers/EventField';
import { CardTextField, type CardReading } from './CardTextField';
import { CustomValueField } from './CustomValueField';
import { ListFields } from './ListFields';
import { NameFields } from './NameFields';

type Props = { form: ContactForm; reading?: CardReading };

/** Every field of a contact but its tags, which a scan takes even before it is read. */
export function ContactFormFields({ form, reading }: Props) {
  const { control } = form;
  const customFields = sortFields(useRecords('fields'));
  const event = useController({ control, name: 'event_id' }).field;
  const field = { control, reading, kind: 'name' } as const;
  return (
    <>
      <NameFields form={form} reading={reading} />
      <CardTextField {...field} name="job_title" label="Job title" />
      <CardTextField {...field} name="company" label="Company" />
      <ListFields control={control} reading={reading} />
      <CardTextField {...field} name="address" label="Address" />
      {customFields.map((definition) => (
        <CustomValueField key={definition.id} control={control} definition={definition} />
      ))}
      <EventField value={event.value} onChange={event.onChange} />
    </>
  );
}
