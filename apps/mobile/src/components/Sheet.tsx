import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetMotion } from '../hooks/useSheetMotion';
import { useStyles } from '../hooks/useTheme';
import { radius, spacing, type Theme } from '../theme';
import { Text } from './Text';

export type SheetProps = {
  visible: boolean;
  /** Asked for by a tap outside, a drag down or Android's back button. */
  onClose: () => void;
  title?: string;
};

type Props = SheetProps & {
  /** The sheet has gone. Until then iOS cannot present a dialog, a picker or another sheet. */
  onClosed?: () => void;
  /** Full height and no scrolling or margins, for children that bring their own list. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet({ visible, onClose, onClosed, title, tall, footer, children }: Props) {
  const styles = useStyles(stylesFor);
  const { top, bottom } = useSafeAreaInsets();
  const { shown, scrimStyle, panelStyle, dragHandlers } = useSheetMotion(visible, onClose);
  return (
    <Modal
      visible={shown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.stage, { paddingTop: top + spacing.xl }]}
      >
        <Animated.View style={[styles.scrim, scrimStyle]}>
          <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.fill} />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            tall && styles.fill,
            !visible && styles.leaving,
            { paddingBottom: bottom },
            panelStyle,
          ]}
        >
          <View style={styles.grip} {...dragHandlers}>
            <View style={styles.handle} />
            {title ? (
              <Text role="heading" variant="heading" centred numberOfLines={2}>
                {title}
              </Text>
            ) : null}
          </View>
          {tall ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <DismissalWatcher onDismissed={onClosed} />
    </Modal>
  );
}

// Modal's own `onDismiss` is iOS-only, but on both platforms it keeps its children until it has gone.
function DismissalWatcher({ onDismissed }: { onDismissed?: () => void }) {
  const report = useEffectEvent(() => onDismissed?.());
  useEffect(() => () => report(), []);
  return null;
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    scrim: { position: 'absolute', inset: 0, backgroundColor: colours.scrim },
    stage: { flex: 1, justifyContent: 'flex-end' },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radius.xl,
      borderTopRightRadius: radius.xl,
      backgroundColor: colours.raised,
    },
    leaving: { pointerEvents: 'none' },
    grip: {
      gap: spacing.md,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 5,
      borderRadius: radius.pill,
      backgroundColor: colours.outline,
      opacity: 0.5,
    },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.md,
    },
  });
