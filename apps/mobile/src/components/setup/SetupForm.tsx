import type { Role } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useAction } from '../../hooks/useAction';
import { useContactCount } from '../../hooks/contacts/useContactCount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMembership } from '../../hooks/useMembership';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import { plural } from '../../lib/plural';
import { Button } from '../Button';
import { FormScreen } from '../FormScreen';
import { Notice } from '../Notice';
import { RoleGate } from '../RoleGate';

const WORDS = {
  tags: {
    noun: 'tag',
    title: 'Tag',
    loss: (contacts: string) => `It will be taken off ${contacts}.`,
  },
  events: {
    noun: 'event',
    title: 'Event',
    loss: (contacts: string) => `Its ${contacts} will stay in the directory, with no event.`,
  },
  fields: {
    noun: 'custom field',
    title: 'Custom field',
    loss: (contacts: string) => `What was entered in it for ${contacts} will be deleted too.`,
  },
};

type Props<Values extends FieldValues, Output> = {
  collection: keyof typeof WORDS;
  /** Without an id, the form makes a new record. */
  id: string | undefined;
  allows: (role: Role) => boolean;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
  children: ReactNode;
};

/** The frame of the forms for a tag, an event and a custom field: saving, deleting and leaving. */
export function SetupForm<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { collection, id, allows, form, onSave, children } = props;
  const { noun, title, loss } = WORDS[collection];
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { role } = useMembership();
  const toast = useToast();
  const { remove } = useWorkspace();
  const record = useRecord(collection, id);
  const contactCount = useContactCount();
  const allowLeaving = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  async function leaveAfter(change: Promise<unknown>, confirmation: string) {
    await change;
    allowLeaving();
    navigation.goBack();
    toast(confirmation);
  }

  const saving = useAction(`Couldn't save the ${noun}`, () =>
    form.handleSubmit((values) => leaveAfter(onSave(values), `${title} saved`))(),
  );

  const deleting = useAction(`Couldn't delete the ${noun}`, async (recordId: string) => {
    const count = contactCount(recordId);
    const consequence = count ? loss(plural(count, 'contact')) : 'No contact uses it.';
    const confirmed = await dialogs.confirm({
      title: `Delete this ${noun}?`,
      message: `${consequence} This can't be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await leaveAfter(remove(collection, recordId), `${title} deleted`);
  });

  const isGone = id !== undefined && !record && !deleting.pending;
  return (
    <FormScreen
      title={`${id ? 'Edit' : 'New'} ${noun}`}
      actions={
        record && allows(role)
          ? [
              {
                icon: 'trash-outline',
                label: `Delete ${noun}`,
                onPress: () => deleting.run(record.id),
              },
            ]
          : []
      }
      footer={
        <RoleGate allows={allows}>
          {isGone ? (
            <Notice tone="danger" message={`A teammate has deleted this ${noun}.`} />
          ) : (
            <Button label={`Save ${noun}`} busy={saving.pending} onPress={saving.run} />
          )}
        </RoleGate>
      }
    >
      {children}
    </FormScreen>
  );
}
