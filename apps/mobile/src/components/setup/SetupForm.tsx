import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useAction } from '../../hooks/useAction';
import { useContactCount } from '../../hooks/useContactCount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../hooks/useServices';
import { useWorkspace } from '../../hooks/useWorkspace';
import { plural } from '../../lib/plural';
import { Button } from '../Button';
import { FormScreen } from '../FormScreen';
import { Notice } from '../Notice';

const NOUNS = { tags: 'tag', events: 'event', fields: 'custom field' };

const CONSEQUENCES = {
  tags: (contacts: string) => `It will be taken off ${contacts}.`,
  events: (contacts: string) => `Its ${contacts} will stay in the directory, with no event.`,
  fields: (contacts: string) => `What was entered in it for ${contacts} will be deleted too.`,
};

type Props<Values extends FieldValues, Output> = {
  collection: keyof typeof NOUNS;
  /** Without an id, the form makes a new record. */
  id: string | undefined;
  mayChange: boolean;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
  children: ReactNode;
};

/** The frame of the forms for a tag, an event and a custom field: saving, deleting and leaving. */
export function SetupForm<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { collection, id, mayChange, form, onSave, children } = props;
  const noun = NOUNS[collection];
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { remove } = useWorkspace();
  const record = useRecord(collection, id);
  const contactCount = useContactCount();
  const allowLeaving = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  async function leaveAfter(change: Promise<unknown>) {
    await change;
    allowLeaving();
    navigation.goBack();
  }

  const saving = useAction(`Couldn't save the ${noun}`, () =>
    form.handleSubmit((values) => leaveAfter(onSave(values)))(),
  );

  const deleting = useAction(`Couldn't delete the ${noun}`, async (recordId: string) => {
    const count = contactCount(recordId);
    const consequence = count
      ? CONSEQUENCES[collection](plural(count, 'contact'))
      : 'No contact uses it.';
    const confirmed = await dialogs.confirm({
      title: `Delete this ${noun}?`,
      message: `${consequence} This can't be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await leaveAfter(remove(collection, recordId));
  });

  const isGone = id !== undefined && !record && !deleting.pending;
  return (
    <FormScreen
      title={`${id ? 'Edit' : 'New'} ${noun}`}
      footer={
        mayChange && !isGone && <Button label="Save" busy={saving.pending} onPress={saving.run} />
      }
    >
      {isGone && <Notice tone="danger" message={`A teammate has deleted this ${noun}.`} />}
      {!mayChange && (
        <Notice icon="lock-closed" message={`Only owners and admins can change ${noun}s.`} />
      )}
      {children}
      {mayChange && record && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={`Delete ${noun}`}
          onPress={() => deleting.run(record.id)}
        />
      )}
    </FormScreen>
  );
}
