import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowWords } from './RowWords';
import { Tick } from './Tick';
import { Touchable } from './Touchable';

export type SheetRowContent = {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Stands where the icon would, such as an avatar. */
  leading?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
};

type Props = SheetRowContent & {
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
};

/** One action or choice in a sheet. */
export function SheetRow({
  label,
  detail,
  icon,
  leading,
  destructive,
  role = 'button',
  checked,
  ...press
}: Props) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={checked}
      style={styles.row}
      {...press}
    >
      {icon ? <IconTile icon={icon} tone={destructive ? 'danger' : 'accent'} size={38} /> : leading}
      <RowWords
        label={label}
        detail={detail}
        weight={checked ? 'semibold' : 'regular'}
        destructive={destructive}
      />
      {role === 'checkbox' && <Tick checked={Boolean(checked)} />}
      {role === 'radio' && checked && <Icon name="checkmark" size={22} colour="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
