import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useCopy } from '../../hooks/useCopy';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Button } from '../Button';

type Props = { link: string };

export function LinkButtons({ link }: Props) {
  const { sharing } = useServices();
  const share = useAction("Couldn't share the link", () => sharing.shareLink(link));
  const copy = useCopy('Link copied');
  return (
    <View style={styles.buttons}>
      <Button
        label="Copy link"
        icon="copy-outline"
        variant="secondary"
        onPress={() => copy(link)}
        style={styles.button}
      />
      <Button
        label="Share link"
        icon="share-outline"
        variant="secondary"
        onPress={share.run}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
