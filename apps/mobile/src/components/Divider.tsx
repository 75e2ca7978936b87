import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme';

type Props = { inset?: number };

export function Divider({ inset = spacing.lg }: Props) {
  const { colours } = useTheme();
  return (
    <View
      style={{
        height: StyleSheet.hairlineWidth,
        marginLeft: inset,
        backgroundColor: colours.border,
      }}
    />
  );
}
