import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useHasLasted } from '../../hooks/useHasLasted';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTheme } from '../../hooks/useTheme';
import { plural } from '../../lib/plural';
import { countWork } from '../../lib/unsent/countWork';
import type { SyncStatus } from '../../sync/syncStatus';
import { fonts, sizes, spacing, tones, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Content = { tone: Tone; icon: IconName; headline: string; detail: string };

/** An ordinary save is over sooner than this, and must not make the screen jump. */
const SLOW_SENDING_MS = 3000;

function contentFor(status: SyncStatus, isSlow: boolean): Content | undefined {
  const waiting = countWork(status.waitingChanges, status.waitingScans);
  const offlineDetail = waiting ? `${waiting} to send` : 'You can keep working';
  if (status.notSaved > 0) {
    const headline = `${plural(status.notSaved, 'change')} not saved`;
    const detail = status.isOffline ? `Offline · ${offlineDetail}` : status.notSavedReason;
    return { tone: 'danger', icon: 'alert-circle', headline, detail };
  }
  if (status.isOffline) {
    return {
      tone: 'neutral',
      icon: 'cloud-offline-outline',
      headline: 'Offline',
      detail: offlineDetail,
    };
  }
  if (!isSlow) return undefined;
  return {
    tone: 'accent',
    icon: 'cloud-upload-outline',
    headline: 'Sending',
    detail: `${waiting} to go`,
  };
}

export function OfflineBanner() {
  const navigation = useNavigation();
  const { colours } = useTheme();
  const status = useSyncStatus();
  const content = contentFor(status, useHasLasted(status.waitingChanges > 0, SLOW_SENDING_MS));
  if (!content) return null;
  const { ink, surface } = tones[content.tone];
  return (
    <Animated.View entering={FadeIn} aria-live="polite">
      <Touchable
        accessibilityHint="Lists what has not been sent"
        onPress={() => navigation.navigate('Unsent')}
        style={[styles.banner, { backgroundColor: colours[surface] }]}
      >
        <Icon name={content.icon} colour={ink} />
        <Text variant="detail" numberOfLines={2} style={styles.words}>
          <Text variant="detail" style={styles.headline}>
            {content.headline}
          </Text>
          {` · ${content.detail}`}
        </Text>
        <Icon name="chevron-forward" size={16} colour={ink} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  words: { flex: 1 },
  headline: { fontFamily: fonts.semibold },
});
