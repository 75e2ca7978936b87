import type { CardSide } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useScanPhoto } from '../../hooks/useScanPhoto';
import { useStyles } from '../../hooks/useTheme';
import type { ScanJob } from '../../sync/scans/scanJob';
import { radius, spacing, type Theme } from '../../theme';
import { Pill } from '../Pill';
import { Touchable } from '../Touchable';

type Props = { scan: ScanJob; onAddBack: () => void };

export function ScanPhotos({ scan, onAddBack }: Props) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.sides}>
      <Side scan={scan} side="front" />
      {scan.photos.back ? (
        <Side scan={scan} side="back" />
      ) : (
        <View style={styles.addBack}>
          <Pill icon="camera-outline" label="Add back" onPress={onAddBack} />
        </View>
      )}
    </View>
  );
}

function Side({ scan, side }: { scan: ScanJob; side: CardSide }) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const { url, source, placeholder } = useScanPhoto(scan, side);
  return (
    <Touchable
      aria-label={`Enlarge the ${side} of the card`}
      onPress={() => navigation.navigate('CardPhoto', { url })}
      style={styles.side}
    >
      <Image
        source={source}
        placeholder={placeholder}
        placeholderContentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    sides: { flexDirection: 'row', gap: spacing.sm },
    addBack: { position: 'absolute', right: spacing.sm, bottom: spacing.xs },
    side: {
      flex: 1,
      aspectRatio: 1.6,
      overflow: 'hidden',
      borderRadius: radius.lg,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colours.border,
      backgroundColor: colours.mutedSurface,
    },
  });
