import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { radius, spacing, type Theme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export type SquareAction = {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
};

type Props = { actions: SquareAction[] };

export function SquareActions({ actions }: Props) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, ...press }) => (
        <Touchable key={label} aria-label={label} style={styles.action} {...press}>
          <Icon name={icon} size={22} colour="accent" />
          <Text variant="caption" colour="accent" centred maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    action: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: 10,
      borderRadius: radius.lg,
      backgroundColor: colours.accentSurface,
    },
  });
