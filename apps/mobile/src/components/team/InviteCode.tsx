import { StyleSheet, View } from 'react-native';
import { useCopy } from '../../hooks/useCopy';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

type Props = { code: string };

export function InviteCode({ code }: Props) {
  const copy = useCopy('Code copied');
  return (
    <Card style={styles.card}>
      <View accessible aria-label={`Invite code: ${[...code].join(' ')}`} style={styles.words}>
        <Text variant="label" colour="mutedText">
          Invite code
        </Text>
        <Text variant="display" style={styles.code}>
          {`${code.slice(0, 4)} ${code.slice(4)}`}
        </Text>
      </View>
      <IconButton icon="copy-outline" label="Copy code" onPress={() => copy(code)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  words: { flex: 1 },
  code: { letterSpacing: 1.5 },
});
