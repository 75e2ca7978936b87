import { contactLabel } from '@cardhaul/domain';
import { useServices } from '../../hooks/useServices';
import { formatMoment } from '../../lib/dates';
import type { PileEntry, PileGroup } from '../../lib/pile';
import { plural } from '../../lib/plural';
import type { ColourName } from '../../theme';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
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
    <ListRow
      onPress={onPress}
      leading={<ScanThumbnail scan={scan} width={68} height={44} />}
      trailing={<Icon name="chevron-forward" size={18} colour="outline" />}
    >
      <Text variant="strong" numberOfLines={2}>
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
    </ListRow>
  );
}
