import type { TeamEvent } from '@cardhaul/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { describeEvent } from '../../lib/events';
import { plural } from '../../lib/plural';
import { radius, spacing, type Theme } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { event: TeamEvent; contactCount: number; onOpen: () => void; onEdit?: () => void };

export function EventRow({ event, contactCount, onOpen, onEdit }: Props) {
  const styles = useStyles(stylesFor);
  const start = parseISO(event.start_date);
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint="Opens the event's summary"
        onPress={onOpen}
        style={styles.opener}
      >
        <View aria-hidden style={styles.leaf}>
          <Text variant="caption" colour="accent" allowFontScaling={false}>
            {format(start, 'MMM')}
          </Text>
          <Text variant="heading" colour="accent" allowFontScaling={false}>
            {format(start, 'd')}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="strong">{event.name}</Text>
          <Text variant="detail" colour="mutedText">
            {describeEvent(event)}
          </Text>
          <View style={styles.row}>
            <Text variant="label" colour="accent">
              {plural(contactCount, 'contact')}
            </Text>
            <Icon name="chevron-forward" size={14} colour="accent" />
          </View>
        </View>
      </Touchable>
      {onEdit && <IconButton icon="create-outline" label={`Edit ${event.name}`} onPress={onEdit} />}
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingRight: spacing.xs },
    opener: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
      paddingLeft: spacing.lg,
    },
    leaf: {
      width: 48,
      alignItems: 'center',
      paddingVertical: 6,
      borderRadius: radius.md,
      backgroundColor: colours.accentSurface,
    },
    words: { flex: 1 },
  });
