import { EMPTY_CONTACT_FIELDS } from '@cardhaul/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../components/Button';
import { ContactFormFields } from '../components/contactForm/ContactFormFields';
import { MatchCards } from '../components/contactForm/MatchCards';
import { SaveButtons } from '../components/contactForm/SaveButtons';
import { FormScreen } from '../components/FormScreen';
import { TagsField } from '../components/pickers/TagsField';
import { useAction } from '../hooks/useAction';
import { useContactForm } from '../hooks/useContactForm';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useRecord } from '../hooks/useRecord';
import { useWorkspace } from '../hooks/useWorkspace';
import type { SaveChoice } from '../lib/contactForm';
import type { ScreenProps } from '../navigation/routes';

export function EditContactScreen({ navigation, route }: ScreenProps<'EditContact'>) {
  const { create, update } = useWorkspace();
  // An edit is measured against the contact as it was opened, whatever teammates change meanwhile.
  const [opened] = useState(useRecord('contacts', route.params.contactId));
  const form = useContactForm(opened ?? EMPTY_CONTACT_FIELDS);
  const tags = useController({ control: form.control, name: 'tag_ids' });
  const allowLeaving = useDiscardGuard(form.isDirty);

  const save = useAction("Couldn't save the contact", (choice?: SaveChoice) =>
    form.handleSubmit(async (fields) => {
      if (opened) {
        await update('contacts', opened, fields);
        allowLeaving();
        navigation.goBack();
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
        opened ? (
          <Button label="Save changes" busy={save.pending} onPress={save.run} />
        ) : (
          <SaveButtons form={form} label="Save contact" busy={save.pending} onSave={save.run} />
        )
      }
    >
      {!opened && <MatchCards form={form} onSave={save.run} />}
      <ContactFormFields control={form.control} />
      <TagsField
        value={tags.field.value}
        onChange={tags.field.onChange}
        error={tags.fieldState.error?.message}
      />
    </FormScreen>
  );
}
