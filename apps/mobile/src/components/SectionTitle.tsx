import { StyleSheet } from 'react-native';
import { fonts, spacing } from '../theme';
import { Text } from './Text';

type Props = { children: string };

export function SectionTitle({ children }: Props) {
  return (
    <Text role="heading" variant="caption" colour="mutedText" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    fontFamily: fonts.semibold,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
