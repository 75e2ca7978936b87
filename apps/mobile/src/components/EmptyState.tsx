import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

/** Fills the room that it is given. Put it in something that scrolls, for large text. */
export function EmptyState({ icon, title, message, tone, children }: Props) {
  return (
    <View style={styles.room}>
      <IconTile icon={icon} tone={tone} size={68} />
      <View style={styles.words}>
        <Text variant="heading" centred>
          {title}
        </Text>
        {message ? (
          <Text colour="mutedText" centred>
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  words: { width: '100%', maxWidth: 280, gap: spacing.sm },
  actions: { width: '100%', maxWidth: 260, gap: spacing.sm, marginTop: spacing.sm },
});
