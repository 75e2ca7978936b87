import { contactLabel } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { formatMoment } from '../../lib/dates';
import type { PileEntry, PileGroup } from '../../lib/pile';
import { plural } from '../../lib/plural';
import { spacing, type ColourName } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ScanThumbnail } from './ScanThumbnail';

type Props = { entry: PileEntry; onPress: () => void };

const REMARK_COLOURS: Record<PileGroup, ColourName> = {
  'needs-look': 'amber',
  ready: 'success',
  waiting: 'mutedText',
  failed: 'danger',
};

export function PileRow({ entry: { scan, fields, group, remark }, onPress }: Props) {
  const { now } = useServices();
  const title = contactLabel(fields) || formatMoment(scan.captured_at, now());
  const details = [
    fields.company !== title && fields.company,
    scan.notes.length > 0 && plural(scan.notes.length, 'note'),
  ].filter(Boolean);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <ScanThumbnail scan={scan} width={68} height={44} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        {details.length > 0 && (
          <Text variant="detail" colour="mutedText" numberOfLines={1}>
            {details.join(' · ')}
          </Text>
        )}
        {remark ? (
          <Text variant="label" colour={REMARK_COLOURS[group]} numberOfLines={2}>
            {remark}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
});
