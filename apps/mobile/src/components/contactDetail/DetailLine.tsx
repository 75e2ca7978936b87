import { StyleSheet, View } from 'react-native';
import { useCopy } from '../../hooks/useCopy';
import { useOpenDetail } from '../../hooks/contacts/useOpenDetail';
import type { Detail } from '../../lib/contactDetails';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { detail: Detail; copyable?: boolean };

export function DetailLine({ detail, copyable }: Props) {
  const open = useOpenDetail();
  const copy = useCopy('Copied');
  const words = (
    <>
      <Text variant="caption" colour="mutedText">
        {detail.label}
      </Text>
      <Text colour={detail.link ? 'accent' : 'text'}>{detail.text}</Text>
    </>
  );
  return (
    <View style={styles.line}>
      {detail.link ? (
        <Touchable role="link" onPress={() => open(detail)} style={styles.words}>
          {words}
        </Touchable>
      ) : (
        <View accessible style={styles.words}>
          {words}
        </View>
      )}
      {copyable && (
        <IconButton
          icon="copy-outline"
          label={`Copy ${detail.text}`}
          colour="mutedText"
          size={18}
          onPress={() => copy(detail.text)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  words: { flex: 1, gap: 2, paddingVertical: 10, paddingLeft: spacing.lg },
});
