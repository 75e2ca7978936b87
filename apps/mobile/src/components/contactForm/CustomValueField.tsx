import { LIMITS, unique, type CustomField } from '@cardhaul/domain';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import type { ContactControl } from '../../hooks/contacts/useContactForm';
import { DateField } from '../DateField';
import { OptionField } from '../OptionField';
import { TextField } from '../TextField';

type Props = { control: ContactControl; definition: CustomField };

// Each has a minus and a decimal mark, which iOS's number pads lack.
const NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function CustomValueField({ control, definition: { id, label, type, choices } }: Props) {
  // One controller for all the values, so that an empty field never counts as an edit.
  const { field, formState } = useController({ control, name: 'custom_values' });
  const value = field.value[id];
  const change = (next: string) => field.onChange({ ...field.value, [id]: next });
  const picker = { label, onChange: change, onClear: () => change('') };

  if (type === 'date') return <DateField {...picker} value={value || null} />;
  if (type === 'choice') {
    // A value stays on offer after an admin has taken its choice away.
    const offered = unique([...(choices ?? []), ...(value ? [value] : [])]);
    return (
      <OptionField
        {...picker}
        value={value}
        options={offered.map((choice) => ({ value: choice, label: choice }))}
      />
    );
  }
  return (
    <TextField
      label={label}
      value={value ?? ''}
      onChangeText={change}
      error={formState.errors.custom_values?.[id]?.message}
      maxLength={LIMITS.customValue}
      keyboardType={type === 'number' ? NUMBER_KEYBOARD : 'default'}
    />
  );
}
