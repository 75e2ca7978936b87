import { Switch } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from './Icon';
import { Row } from './Row';

type Props = {
  label: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, disabled, ...row }: Props) {
  const { colours } = useTheme();
  return (
    <Row
      {...row}
      trailing={
        <Switch
          accessibilityLabel={row.label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colours.outline, true: colours.primary }}
          thumbColor={colours.white}
        />
      }
    />
  );
}
