import { LIMITS, noteFieldsSchema, type Note } from '@cardhaul/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useAction } from '../../hooks/useAction';
import { DISCARD_QUESTION } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { Sheet, type SheetProps } from '../Sheet';

type Props = SheetProps & { note: Note };

export function EditNoteSheet({ note, visible, onClose }: Props) {
  const { dialogs } = useServices();
  const { update } = useWorkspace();
  const form = useForm({
    resolver: zodResolver(noteFieldsSchema),
    values: { text: note.text ?? '' },
  });
  const { isDirty } = form.formState;

  const save = useAction(
    "Couldn't save the note",
    form.handleSubmit(async (values) => {
      await update('notes', note, values);
      form.reset(values);
      onClose();
    }),
  );

  async function closeUnsaved() {
    if (isDirty && !(await dialogs.confirm(DISCARD_QUESTION))) return;
    form.reset();
    onClose();
  }

  return (
    <Sheet
      title="Edit note"
      visible={visible}
      onClose={() => void closeUnsaved()}
      footer={<Button label="Save" onPress={save.run} />}
    >
      <FormTextField
        control={form.control}
        name="text"
        label="Note"
        hideLabel
        multiline
        autoFocus
        maxLength={LIMITS.noteText}
      />
    </Sheet>
  );
}
