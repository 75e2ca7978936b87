import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useTheme';
import { ToastContext, type ShowToast } from '../state/ToastState';
import { radius, shadows, sizes, spacing, type Theme } from '../theme';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Toast = { message: string; undo?: () => void };

const READING_MS = 3000;
const UNDOING_MS = 6000;

/** Draws the latest toast over its children, above the tab bar and the add button. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles(stylesFor);
  const bottom = useSafeAreaInsets().bottom + sizes.tabBar + ADD_BUTTON_CLEARANCE;
  const [toast, setToast] = useState<Toast | null>(null);

  const show = useCallback<ShowToast>((message, options) => {
    setToast({ message, ...options });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.undo ? UNDOING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function undo() {
    setToast(null);
    toast?.undo?.();
  }

  return (
    <ToastContext value={show}>
      {children}
      <View style={[styles.dock, { bottom }, toast?.undo ? styles.tappable : styles.untappable]}>
        {toast && (
          <Animated.View entering={FadeInDown} exiting={FadeOut} style={styles.toast}>
            <Text variant="label" colour="onToast" numberOfLines={3} style={styles.message}>
              {toast.message}
            </Text>
            {toast.undo && (
              <Touchable onPress={undo} style={styles.undo}>
                <Text variant="strong" colour="toastAccent">
                  Undo
                </Text>
              </Touchable>
            )}
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    dock: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center' },
    tappable: { pointerEvents: 'box-none' },
    untappable: { pointerEvents: 'none' },
    toast: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.lg,
      backgroundColor: colours.toast,
      boxShadow: shadows.high,
    },
    message: { flexShrink: 1, marginHorizontal: spacing.lg, marginVertical: spacing.md },
    undo: {
      minHeight: sizes.control,
      justifyContent: 'center',
      paddingLeft: spacing.sm,
      paddingRight: spacing.lg,
    },
  });
