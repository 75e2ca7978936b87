import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

type Props = { children: ReactNode };

/** The plain buttons at the foot of an entry screen's card. */
export function EntryLinks({ children }: Props) {
  return <View style={styles.links}>{children}</View>;
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    margin: -spacing.sm,
  },
});
