import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useTheme';
import { radius, shadows, spacing, type Theme } from '../../theme';
import { Text } from '../Text';
import { Logo } from './Logo';

/** `compact` shrinks the brand to its logo, to leave a small phone room for a longer form. */
type Props = { title: string; message: string; compact?: boolean; children: ReactNode };

// From the caret down past the field's message and the button under it.
const ROOM_UNDER_CARET = 140;

/** The frame of every screen outside a team: the brand on its backdrop, over a raised card. */
export function EntryScreen({ title, message, compact, children }: Props) {
  const styles = useStyles(stylesFor);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.backdrop, { paddingTop: top }]}>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_UNDER_CARET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
      >
        <View style={styles.brand}>
          <Logo size={compact ? 64 : 84} />
          {!compact && (
            <>
              <Text variant="display" colour="onBrand" style={styles.name}>
                Cardhaul
              </Text>
              <Text colour="onBrandMuted" centred style={styles.line}>
                Every card your team collects, in one place.
              </Text>
            </>
          )}
        </View>
        <Animated.View entering={FadeInDown} style={styles.card}>
          <View style={styles.words}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text colour="mutedText">{message}</Text>
          </View>
          {children}
        </Animated.View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colours.brand },
    content: { flexGrow: 1, paddingHorizontal: spacing.lg },
    brand: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: spacing.xl,
    },
    name: { marginTop: spacing.lg, marginBottom: spacing.xs },
    line: { maxWidth: 236 },
    card: {
      gap: spacing.lg,
      padding: spacing.xl,
      borderRadius: radius.xl,
      backgroundColor: colours.raised,
      boxShadow: shadows.high,
    },
    words: { gap: spacing.xs },
  });
