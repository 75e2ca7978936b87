import { canManage, CUSTOM_FIELD_TYPES } from '@cardhaul/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormTextField } from '../components/FormTextField';
import { OptionField } from '../components/OptionField';
import { SetupForm } from '../components/setup/SetupForm';
import { useRecord } from '../hooks/useRecord';
import { useWorkspace } from '../hooks/useWorkspace';
import { customFieldFormSchema, FIELD_TYPES } from '../lib/customFields';
import type { ScreenProps } from '../navigation/routes';

const TYPES = CUSTOM_FIELD_TYPES.map((value) => ({ value, ...FIELD_TYPES[value] }));

export function EditCustomFieldScreen({ route }: ScreenProps<'EditCustomField'>) {
  const { fieldId } = route.params;
  const { create, update } = useWorkspace();
  const [opened] = useState(useRecord('fields', fieldId));

  const { label = '', type = 'text', choices } = opened ?? {};
  const form = useForm({
    resolver: zodResolver(customFieldFormSchema),
    defaultValues: { label, type, choices: choices?.join('\n') ?? '' },
  });
  const { control } = form;
  const typeField = useController({ control, name: 'type' }).field;

  return (
    <SetupForm
      collection="fields"
      id={fieldId}
      allows={canManage}
      form={form}
      onSave={(values) => (opened ? update('fields', opened, values) : create('fields', values))}
    >
      <FormTextField
        control={control}
        name="label"
        label="Label"
        placeholder="Such as Budget"
        autoFocus={!fieldId}
      />
      <OptionField
        label="Type"
        icon={FIELD_TYPES[typeField.value].icon}
        hint="The type can't be changed once the field is saved."
        disabled={fieldId !== undefined}
        options={TYPES}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      {typeField.value === 'choice' && (
        <FormTextField
          control={control}
          name="choices"
          label="Choices"
          hint="Put each choice on its own line."
          placeholder={'Small\nMedium\nLarge'}
          multiline
        />
      )}
    </SetupForm>
  );
}
