import type { CardSide } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useScanPhoto } from '../../hooks/scan/useScanPhoto';
import { useStyles } from '../../hooks/useTheme';
import { sidesOf, type ScanJob } from '../../sync/scans/scanJob';
import { radius, spacing, type Theme } from '../../theme';
import { Touchable } from '../Touchable';

type Props = { scan: ScanJob };

// Width over height. A photo that is narrower than the first holds a standing card or a badge.
const STANDING = 1.25;
const LYING = 1.5;

export function ScanPhotos({ scan }: Props) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.sides}>
      {sidesOf(scan).map(({ side }) => (
        <Side key={side} scan={scan} side={side} />
      ))}
    </View>
  );
}

/** Until it is read, a photo shows its middle, where the camera's outline was. */
function Side({ scan, side }: Props & { side: CardSide }) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const { url, upright, source, placeholder } = useScanPhoto(scan, side);
  const shape = upright ? upright.width / upright.height : LYING;
  const isStanding = shape < STANDING;
  return (
    <Touchable
      aria-label={`Enlarge the ${side} of the card`}
      onPress={() => navigation.navigate('CardPhoto', { url })}
      style={[styles.side, { aspectRatio: isStanding ? STANDING : Math.max(shape, LYING) }]}
    >
      <Image
        source={source}
        contentFit={isStanding ? 'contain' : 'cover'}
        placeholder={placeholder}
        placeholderContentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    sides: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    side: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: radius.md,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colours.border,
      backgroundColor: colours.mutedSurface,
    },
  });
