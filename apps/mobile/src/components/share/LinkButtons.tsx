import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme';
import { Button } from '../Button';

type Props = { link: string };

export function LinkButtons({ link }: Props) {
  const { clipboard, sharing } = useServices();
  const toast = useToast();
  const share = useAction("Couldn't share the link", () => sharing.shareLink(link));
  const copy = useAction("Couldn't copy the link", async () => {
    await clipboard.copy(link);
    toast('Link copied');
  });
  return (
    <View style={styles.buttons}>
      <Button
        label="Copy link"
        icon="copy-outline"
        variant="secondary"
        onPress={copy.run}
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
