import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowWords } from './RowWords';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Stands where the icon would, such as an avatar. */
  leading?: ReactNode;
  /** The current setting, in a word or two. */
  value?: string;
  /** Stands where the chevron would. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
};

/** One row of a `RowGroup`. */
export function Row({
  label,
  detail,
  icon,
  leading,
  value,
  trailing,
  onPress,
  destructive,
  disabled,
}: Props) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={destructive ? 'danger' : 'accent'} /> : leading}
      <RowWords label={label} detail={detail} weight="medium" destructive={destructive} />
      {value ? (
        <Text variant="detail" colour="mutedText" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.row}>
      {content}
      {!trailing && !destructive && <Icon name="chevron-forward" size={18} colour="outline" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  value: { maxWidth: '40%' },
});
