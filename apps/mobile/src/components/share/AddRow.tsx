import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Button } from '../Button';

type Props = { label: string; disabled: boolean; onPress: () => void };

/** The last row of a list in the booth editor. */
export function AddRow(props: Props) {
  return <Button variant="plain" icon="add-circle-outline" style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, justifyContent: 'flex-start', paddingHorizontal: spacing.lg },
});
