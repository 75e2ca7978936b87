import { LIMITS } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { formatSeconds } from '../../lib/seconds';
import { radius, sizes, spacing, textGrowth, type Theme } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { RoundButton } from './RoundButton';

type Props = { seconds: number; onSave: () => void; onDiscard: () => void };

export function RecordingBar({ seconds, onSave, onDiscard }: Props) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="trash-outline"
        label="Discard recording"
        colour="mutedText"
        onPress={onDiscard}
      />
      <View accessible role="timer" style={styles.timer}>
        <Icon name={seconds % 2 === 0 ? 'ellipse' : 'ellipse-outline'} size={12} colour="danger" />
        <Text variant="label" numberOfLines={1} style={styles.state}>
          Recording
        </Text>
        <Text variant="label" maxFontSizeMultiplier={textGrowth.bar} style={styles.time}>
          {formatSeconds(seconds)} / {formatSeconds(LIMITS.voiceNoteSeconds)}
        </Text>
      </View>
      <RoundButton icon="checkmark" label="Save voice note" onPress={onSave} />
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center' },
    timer: {
      flex: 1,
      minHeight: sizes.target,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      marginRight: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radius.pill,
      backgroundColor: colours.dangerSurface,
    },
    state: { flex: 1 },
    time: { fontVariant: ['tabular-nums'] },
  });
