import { StyleSheet, View } from 'react-native';
import { useVoicePlayer } from '../../hooks/notes/useVoicePlayer';
import { formatSeconds } from '../../lib/seconds';
import { spacing } from '../../theme';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { RoundButton } from './RoundButton';

type Props = { url: string; seconds: number };

export function VoicePlayer({ url, seconds }: Props) {
  const player = useVoicePlayer(url);
  const hasStarted = player.state === 'playing' || player.state === 'paused';
  return (
    <View style={styles.player}>
      <View style={styles.controls}>
        {player.state === 'playing' ? (
          <RoundButton icon="pause" label="Pause voice note" onPress={player.pause} />
        ) : (
          <RoundButton icon="play" label="Play voice note" onPress={player.play} />
        )}
        <View style={styles.progress}>
          <ProgressBar label="Played" value={player.seconds / seconds} />
        </View>
        <Text variant="label" colour="mutedText" style={styles.time}>
          {formatSeconds(hasStarted ? Math.min(player.seconds, seconds) : seconds)}
        </Text>
      </View>
      {player.state === 'failed' && (
        <Text role="alert" variant="detail" colour="danger">
          Couldn't play this voice note. Check your connection and try again.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
