import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import type { Capture } from '../../hooks/useCapture';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useSheet } from '../../hooks/useSheet';
import { plural } from '../../lib/plural';
import { spacing } from '../../theme';
import { EventSheet } from '../pickers/EventSheet';
import { TagsSheet } from '../pickers/TagsSheet';
import { Pill } from '../Pill';

type Props = { capture: Capture };

/** The event, and in a batch the tags, that the next scans are filed under. */
export function CaptureFiling({ capture: { mode, batchTagIds, setBatchTagIds } }: Props) {
  const { event, choose } = useCurrentEvent();
  const eventSheet = useSheet();
  const tagsSheet = useSheet();
  const chooseEvent = useAction("Couldn't set the event", choose);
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
      <EventSheet
        title="File new scans under"
        {...eventSheet.props}
        value={event?.id ?? null}
        onChange={chooseEvent.run}
      />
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
