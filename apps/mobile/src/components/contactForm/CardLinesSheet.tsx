import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { Sheet, type SheetProps } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = SheetProps & {
  lines: string[];
  onUse: (line: string) => void;
  /** Given for a value that may run over several lines. */
  onAppend?: (line: string) => void;
};

/** The card's own lines, so that a field is put right without typing. */
export function CardLinesSheet({ lines, onUse, onAppend, ...sheet }: Props) {
  return (
    <Sheet {...sheet}>
      <Text variant="detail" colour="mutedText" centred>
        {onAppend
          ? 'Tap a line to use it, or + to add it at the end.'
          : 'Tap a line from the card to use it.'}
      </Text>
      <View>
        {lines.map((line) => (
          <View key={line}>
            <Divider inset={0} />
            <View style={styles.row}>
              <Touchable aria-label={`Use ${line}`} onPress={() => onUse(line)} style={styles.line}>
                <Text>{line}</Text>
              </Touchable>
              {onAppend && (
                <IconButton
                  icon="add-circle-outline"
                  label={`Add ${line}`}
                  onPress={() => onAppend(line)}
                />
              )}
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  line: {
    flex: 1,
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});
