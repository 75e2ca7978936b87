import { canManage, canWrite, LIMITS, TAG_CATEGORIES, tagFieldsSchema } from '@cardhaul/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormTextField } from '../components/FormTextField';
import { OptionField } from '../components/OptionField';
import { ColourField } from '../components/setup/ColourField';
import { SetupForm } from '../components/setup/SetupForm';
import { useRecord } from '../hooks/useRecord';
import { useRecords } from '../hooks/useRecords';
import { useWorkspace } from '../hooks/useWorkspace';
import { CATEGORY_NAMES, findTagNamed, nextTagColour } from '../lib/tags';
import type { ScreenProps } from '../navigation/routes';

const CATEGORIES = TAG_CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }));

export function EditTagScreen({ route }: ScreenProps<'EditTag'>) {
  const { tagId } = route.params;
  const { create, update } = useWorkspace();
  const tag = useRecord('tags', tagId);
  const [opened] = useState(tag);
  const others = useRecords('tags').filter((other) => other.id !== tag?.id);

  const schema = tagFieldsSchema.refine(({ name }) => !findTagNamed(others, name), {
    error: 'There is already a tag with this name.',
    path: ['name'],
  });
  const { name = '', category = 'other', colour = nextTagColour(others) } = opened ?? {};
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name, category, colour },
  });
  const { control } = form;
  const categoryField = useController({ control, name: 'category' }).field;
  const colourField = useController({ control, name: 'colour' }).field;

  return (
    <SetupForm
      collection="tags"
      id={tagId}
      allows={tagId ? canManage : canWrite}
      form={form}
      onSave={(values) => (opened ? update('tags', opened, values) : create('tags', values))}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Hot lead"
        maxLength={LIMITS.tagName}
        autoFocus={!tagId}
      />
      <OptionField
        label="Category"
        options={CATEGORIES}
        value={categoryField.value}
        onChange={categoryField.onChange}
      />
      <ColourField value={colourField.value} onChange={colourField.onChange} />
    </SetupForm>
  );
}
