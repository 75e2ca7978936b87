import { useSheet } from '../../hooks/useSheet';
import { OptionSheet, type Option } from '../OptionSheet';
import { Pill } from '../Pill';

type Props = {
  label: string;
  options: Option<string>[];
  value: string | null;
  onChange: (value: string | null) => void;
};

export function FilterPill({ label, options, value, onChange }: Props) {
  const sheet = useSheet();
  const chosen = options.find((option) => option.value === value);
  const noun = label.toLowerCase();
  const title = `Filter by ${noun}`;
  const detail = options.length === 0 ? `The team has no ${noun}s yet.` : undefined;
  return (
    <>
      <Pill
        label={chosen?.label ?? label}
        spokenLabel={chosen ? `${title}: ${chosen.label}` : title}
        selected={Boolean(chosen)}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      <OptionSheet<string | null>
        {...sheet.props}
        title={title}
        options={[{ value: null, label: `Any ${noun}`, detail }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
