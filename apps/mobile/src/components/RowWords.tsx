import { StyleSheet, View } from 'react-native';
import { fonts } from '../theme';
import { Text } from './Text';

type Props = { label: string; detail?: string; weight: keyof typeof fonts; destructive?: boolean };

/** The middle of a row: its label, over a quieter line. */
export function RowWords({ label, detail, weight, destructive }: Props) {
  return (
    <View style={styles.words}>
      <Text colour={destructive ? 'danger' : 'text'} style={{ fontFamily: fonts[weight] }}>
        {label}
      </Text>
      {detail ? (
        <Text variant="detail" colour="mutedText">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
