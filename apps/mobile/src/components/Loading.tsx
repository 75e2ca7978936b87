import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme';
import { Text } from './Text';

type Props = { label: string };

export function Loading({ label }: Props) {
  const { colours } = useTheme();
  return (
    <View aria-busy style={styles.room}>
      <ActivityIndicator size="large" color={colours.accent} />
      <Text colour="mutedText" centred>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
});
