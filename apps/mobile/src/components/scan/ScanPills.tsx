import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { useWorkspace } from '../../hooks/useWorkspace';
import { plural } from '../../lib/plural';
import type { ScanJob } from '../../sync/scans/scanJob';
import type { NoteInput } from '../../sync/scans/scanQueue';
import { spacing } from '../../theme';
import { NoteComposer } from '../notes/NoteComposer';
import { TagsSheet } from '../pickers/TagsSheet';
import { Pill } from '../Pill';
import { Sheet } from '../Sheet';

/** `card` is what to call it, such as "the last card". */
type Props = { scan: ScanJob; card: string; onAddBack: () => void };

/** What can be added to a card from the moment it is captured, read or not. */
export function ScanPills({ scan, card, onAddBack }: Props) {
  const { scans } = useWorkspace();
  const noteSheet = useSheet();
  const tagsSheet = useSheet();
  const setTags = useAction("Couldn't tag the scan", (tagIds: string[]) =>
    scans.setTags(scan.id, tagIds),
  );
  const [notes, tags] = [scan.notes.length, scan.tag_ids.length];

  async function addNote(note: NoteInput) {
    await scans.addNote(scan.id, note);
    noteSheet.close();
  }

  return (
    <View style={styles.pills}>
      <Pill
        icon="mic-outline"
        label={notes > 0 ? plural(notes, 'note') : 'Note'}
        spokenLabel={`Add a note to ${card}`}
        selected={notes > 0}
        onPress={noteSheet.open}
      />
      <Pill
        icon="pricetag-outline"
        label={tags > 0 ? plural(tags, 'tag') : 'Tag'}
        spokenLabel={`Tag ${card}`}
        selected={tags > 0}
        onPress={tagsSheet.open}
      />
      {!scan.photos.back && <Pill label="Add back" onPress={onAddBack} />}
      <Sheet title="What did you talk about?" {...noteSheet.props}>
        <NoteComposer onText={(text) => addNote({ text })} onVoice={addNote} />
      </Sheet>
      <TagsSheet
        title={`Tag ${card}`}
        {...tagsSheet.props}
        value={scan.tag_ids}
        onChange={setTags.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
