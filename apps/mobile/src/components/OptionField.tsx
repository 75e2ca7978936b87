import { useSheet } from '../hooks/useSheet';
import type { FieldProps } from './Field';
import type { IconName } from './Icon';
import { OptionSheet, type Option } from './OptionSheet';
import { PickerField } from './PickerField';

type Props<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: Value) => void;
  onClear?: () => void;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
};

/** A field with its own sheet of options. */
export function OptionField<Value extends string | null>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>) {
  const sheet = useSheet();
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField {...field} value={chosen?.label} onPress={sheet.open} />
      <OptionSheet
        {...sheet.props}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
