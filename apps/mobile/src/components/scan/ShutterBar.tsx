import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useScans } from '../../hooks/scan/useScans';
import { useStyles } from '../../hooks/useTheme';
import { plural } from '../../lib/plural';
import { radius, spacing, textGrowth, type Theme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ScanThumbnail } from './ScanThumbnail';

type Props = {
  ready: boolean;
  onShutter: () => void;
  onImport: () => void;
  onOpenPile: () => void;
};

const SIDE_BUTTON = 52;

export function ShutterBar({ ready, onShutter, onImport, onOpenPile }: Props) {
  const styles = useStyles(stylesFor);
  const scans = useScans();
  const newest = scans.at(-1);
  return (
    <View style={styles.bar}>
      <Touchable aria-label="Import from gallery" onPress={onImport} style={styles.side}>
        <Icon name="images-outline" size={24} colour="white" />
      </Touchable>
      <Touchable aria-label="Take photo" disabled={!ready} onPress={onShutter} style={styles.ring}>
        <View style={styles.shutter} />
      </Touchable>
      <Touchable
        aria-label={`Open the pile, ${plural(scans.length, 'scan')}`}
        onPress={onOpenPile}
        style={styles.side}
      >
        {newest ? (
          <>
            <Animated.View key={newest.id} entering={ZoomIn}>
              <ScanThumbnail scan={newest} width={SIDE_BUTTON} height={SIDE_BUTTON} />
            </Animated.View>
            <View style={styles.count}>
              <Text variant="caption" colour="black" maxFontSizeMultiplier={textGrowth.bar}>
                {scans.length}
              </Text>
            </View>
          </>
        ) : (
          <Icon name="layers-outline" size={24} colour="white" />
        )}
      </Touchable>
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.xxl,
      paddingBottom: spacing.lg,
    },
    side: {
      width: SIDE_BUTTON,
      height: SIDE_BUTTON,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.md,
      backgroundColor: colours.scrim,
    },
    ring: {
      width: 76,
      height: 76,
      padding: spacing.xs,
      borderWidth: 4,
      borderRadius: radius.pill,
      borderColor: colours.white,
    },
    shutter: { flex: 1, borderRadius: radius.pill, backgroundColor: colours.white },
    count: {
      position: 'absolute',
      top: -spacing.sm,
      right: -spacing.sm,
      minWidth: 22,
      alignItems: 'center',
      paddingHorizontal: 6,
      paddingVertical: 3,
      borderRadius: radius.pill,
      backgroundColor: colours.toastAccent,
    },
  });
