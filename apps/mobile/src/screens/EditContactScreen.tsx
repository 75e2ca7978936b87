import { canWrite, EMPTY_CONTACT_FIELDS } from '@cardhaul/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../components/Button';
import { ContactFormFields } from '../components/contactForm/ContactFormFields';
import { MatchCards } from '../components/contactForm/MatchCards';
import { SaveButtons } from '../components/contactForm/SaveButtons';
import { FormScreen } from '../components/FormScreen';
import { TagsField } from '../components/pickers/TagsField';
import { RoleGate } from '../components/RoleGate';
import { useAction } from '../hooks/useAction';
import { useContactForm } from '../hooks/contacts/useContactForm';
import { useCurrentEvent } from '../hooks/useCurrentEvent';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useRecord } from '../hooks/useRecord';
import { useToast } from '../hooks/useToast';
import { useWorkspace } from '../hooks/useWorkspace';
import type { SaveChoice } from '../lib/contactForm';
import type { ScreenProps } from '../navigation/routes';

export function EditContactScreen({ navigation, route }: ScreenProps<'EditContact'>) {
  const { create, update } = useWorkspace();
  const toast = useToast();
  // An edit is measured against the contact as it was opened, whatever teammates change meanwhile.
  const [opened] = useState(useRecord('contacts', route.params.contactId));
  const { event } = useCurrentEvent();
  const [blank] = useState({ ...EMPTY_CONTACT_FIELDS, event_id: event?.id ?? null });
  const form = useContactForm(opened ?? blank);
  const tags = useController({ control: form.control, name: 'tag_ids' });
  const allowLeaving = useDiscardGuard(form.isDirty);

  const save = useAction("Couldn't save the contact", (choice?: SaveChoice) =>
    form.handleSubmit(async (fields) => {
      if (opened) {
        await update('contacts', opened, fields);
        allowLeaving();
        navigation.goBack();
        toast('Contact saved');
      } else {
        const contactId = await create('contacts', { ...fields, ...choice, source: 'manual' });
        allowLeaving();
        navigation.replace('ContactDetail', { contactId });
      }
    })(),
  );

  return (
    <FormScreen
      title={opened ? 'Edit contact' : 'New contact'}
      footer={
        <RoleGate allows={canWrite}>
          {opened ? (
            <Button label="Save changes" busy={save.pending} onPress={save.run} />
          ) : (
            <SaveButtons form={form} label="Save contact" busy={save.pending} onSave={save.run} />
          )}
        </RoleGate>
      }
    >
      {!opened && <MatchCards form={form} onSave={save.run} />}
      <ContactFormFields form={form} />
      <TagsField
        value={tags.field.value}
        onChange={tags.field.onChange}
        error={tags.fieldState.error?.message}
      />
    </FormScreen>
  );
}
