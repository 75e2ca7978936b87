import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { ScanJob } from '../../sync/scans/scanJob';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Field } from '../Field';
import { IconButton } from '../IconButton';
import { VoicePlayer } from '../notes/VoicePlayer';
import { Text } from '../Text';

type Props = { scan: ScanJob };

/** Notes that stay with the scan, and land on its contact. */
export function ScanNotes({ scan }: Props) {
  const { dialogs } = useServices();
  const { scans } = useWorkspace();
  const remove = useAction("Couldn't delete the note", async (noteId: string) => {
    const confirmed = await dialogs.confirm({
      title: 'Delete this note?',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await scans.removeNote(scan.id, noteId);
  });

  if (scan.notes.length === 0) return null;
  return (
    <Field label="Notes">
      {scan.notes.map((note) => (
        <Card key={note.id} flush style={styles.note}>
          <View style={styles.content}>
            {note.kind === 'text' ? (
              <Text>{note.text}</Text>
            ) : (
              <VoicePlayer url={note.audio_url} seconds={note.duration_s} />
            )}
          </View>
          <IconButton
            icon="trash-outline"
            size={18}
            colour="mutedText"
            label="Delete note"
            onPress={() => remove.run(note.id)}
          />
        </Card>
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, padding: spacing.md, paddingRight: 0 },
});
