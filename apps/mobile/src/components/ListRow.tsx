import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { spacing } from '../theme';
import { Touchable } from './Touchable';

type Props = Pick<PressableProps, 'role' | 'aria-checked' | 'aria-busy' | 'onLongPress'> & {
  leading: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  children: ReactNode;
};

/** A person or a card in a list: a picture, then a few lines of text. */
export function ListRow({ leading, trailing, onPress, children, ...press }: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.words}>{children}</View>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row} {...press}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
