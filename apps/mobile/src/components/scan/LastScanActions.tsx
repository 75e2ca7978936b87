import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { useWorkspace } from '../../hooks/useWorkspace';
import { plural } from '../../lib/plural';
import type { ScanJob } from '../../sync/scans/scanJob';
import { spacing } from '../../theme';
import { TagsSheet } from '../pickers/TagsSheet';
import { Pill } from '../Pill';
import { ScanNoteSheet } from './ScanNoteSheet';

type Props = { scan: ScanJob; onAddBack: () => void };

/** What can be added to the card just captured, without leaving the camera. */
export function LastScanActions({ scan, onAddBack }: Props) {
  const { scans } = useWorkspace();
  const noteSheet = useSheet();
  const tagsSheet = useSheet();
  const setTags = useAction("Couldn't tag the scan", (tagIds: string[]) =>
    scans.setTags(scan.id, tagIds),
  );
  const [notes, tags] = [scan.notes.length, scan.tag_ids.length];
  return (
    <View style={styles.pills}>
      <Pill
        icon="mic-outline"
        label={notes > 0 ? plural(notes, 'note') : 'Note'}
        spokenLabel="Add a note to the last card"
        selected={notes > 0}
        onPress={noteSheet.open}
      />
      <Pill
        icon="pricetag-outline"
        label={tags > 0 ? plural(tags, 'tag') : 'Tag'}
        spokenLabel="Tag the last card"
        selected={tags > 0}
        onPress={tagsSheet.open}
      />
      {!scan.photos.back && <Pill label="Add back" onPress={onAddBack} />}
      <ScanNoteSheet scanId={scan.id} {...noteSheet.props} />
      <TagsSheet
        title="Tag the last card"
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
