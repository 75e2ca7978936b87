import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';

type Props = {
  label: string;
  hint?: string;
  savedName: string;
  schema: z.ZodString;
  onSave: (name: string) => Promise<unknown>;
};

/** A name that is edited in place. Its Save button appears once it has been changed. */
export function NameForm({ savedName, schema, onSave, ...field }: Props) {
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(z.object({ name: schema })),
    defaultValues: { name: savedName },
  });
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty);

  const save = useSubmit(form, 'name', async ({ name }) => {
    await onSave(name);
    form.reset({ name });
    Keyboard.dismiss();
    toast('Name saved');
  });

  return (
    <FormTextField
      {...field}
      control={form.control}
      name="name"
      kind="name"
      returnKeyType="done"
      onSubmitEditing={isDirty ? () => save.run() : undefined}
      accessory={
        isDirty && (
          <Button
            variant="plain"
            label="Save"
            busy={save.pending}
            onPress={save.run}
            style={styles.save}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  save: { paddingHorizontal: spacing.md },
});
