import { StyleSheet, View } from 'react-native';
import { useNotSavedActions } from '../../hooks/useNotSavedActions';
import { useStyles } from '../../hooks/useTheme';
import { useWorkspaceValue } from '../../hooks/useWorkspace';
import { changeText } from '../../lib/unsent/changeText';
import type { OutboxItem } from '../../sync/outbox/outboxItem';
import { radius, sizes, spacing, type Theme } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { VoicePlayer } from '../notes/VoicePlayer';
import { Text } from '../Text';
import { ChangeSummary } from './ChangeSummary';

type Props = { item: OutboxItem };

/** A change that the server did not take: why, and all that was typed or recorded. */
export function NotSavedCard({ item }: Props) {
  const styles = useStyles(stylesFor);
  const { retry, dismiss } = useNotSavedActions([item]);
  const text = useWorkspaceValue(({ records }) => changeText(item, records));
  const note = item.op === 'insert' && item.table === 'notes' ? item.payload : undefined;
  return (
    <Card>
      <ChangeSummary item={item} />
      <Text variant="label" colour="danger">
        {item.refusal?.reason}
      </Text>
      {text ? (
        <View style={styles.entered}>
          <Text variant="detail" selectable>
            {text}
          </Text>
        </View>
      ) : null}
      {note?.kind === 'voice' && <VoicePlayer url={note.audio_url} seconds={note.duration_s} />}
      <View style={styles.buttons}>
        <Button label="Dismiss" variant="plain" onPress={dismiss.run} style={styles.button} />
        <Button label="Retry" variant="secondary" onPress={retry.run} style={styles.button} />
      </View>
    </Card>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    entered: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colours.background },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, minHeight: sizes.target },
  });
