import { StyleSheet, View } from 'react-native';
import type { Capture } from '../../hooks/scan/useCapture';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useSheet } from '../../hooks/useSheet';
import { plural } from '../../lib/plural';
import { spacing } from '../../theme';
import { CurrentEventSheet } from '../pickers/CurrentEventSheet';
import { TagsSheet } from '../pickers/TagsSheet';
import { Pill } from '../Pill';

type Props = { capture: Capture };

/** The event, and in a batch the tags, that the next scans are filed under. */
export function CaptureFiling({ capture: { mode, batchTagIds, setBatchTagIds } }: Props) {
  const { event } = useCurrentEvent();
  const eventSheet = useSheet();
  const tagsSheet = useSheet();
  return (
    <View style={styles.pills}>
      <View style={styles.event}>
        <Pill
          icon="calendar-outline"
          label={event?.name ?? 'No event'}
          trailingIcon="chevron-down"
          onPress={eventSheet.open}
        />
      </View>
      {mode === 'batch' && (
        <Pill
          icon="pricetags-outline"
          label={batchTagIds.length > 0 ? plural(batchTagIds.length, 'batch tag') : 'Batch tags'}
          selected={batchTagIds.length > 0}
          onPress={tagsSheet.open}
        />
      )}
      <CurrentEventSheet {...eventSheet.props} />
      <TagsSheet
        title="Tag the whole batch"
        {...tagsSheet.props}
        value={batchTagIds}
        onChange={setBatchTagIds}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the outline's shade, which comes later and reaches under these pills.
  pills: {
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  event: { flexShrink: 1 },
});
