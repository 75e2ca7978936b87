import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useStyles } from '../../hooks/useTheme';
import { radius, spacing, type Theme } from '../../theme';
import { Icon } from '../Icon';

export type ImagePlace = 'portrait' | 'logo' | 'item' | 'smallItem';

type Props = {
  url: string | null | undefined;
  /** The picked file, which is shown while the server may not have it yet. */
  localUri?: string;
  place: ImagePlace;
};

const EMPTY_ICONS = {
  portrait: 'person-outline',
  logo: 'business-outline',
  item: 'image-outline',
  smallItem: 'image-outline',
} as const;

/** An image in the shape that the public page gives it, or an icon where it would be. */
export function PageImage({ url, localUri, place }: Props) {
  const styles = useStyles(stylesFor);
  const stored = useMediaSource(url ?? null, { thumbnail: place !== 'item' });
  const source = localUri ? { uri: localUri } : stored;
  const isLogo = place === 'logo';
  return (
    <View aria-hidden style={[styles.frame, styles[place], source && styles.filled]}>
      {source ? (
        <Image source={source} contentFit={isLogo ? 'contain' : 'cover'} style={styles.image} />
      ) : (
        <Icon name={EMPTY_ICONS[place]} size={place === 'smallItem' ? 22 : 32} colour="accent" />
      )}
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colours.accentSurface,
    },
    filled: { backgroundColor: colours.white },
    image: { width: '100%', height: '100%' },
    portrait: { width: 80, height: 80, borderRadius: radius.pill },
    logo: {
      width: 80,
      height: 80,
      padding: spacing.sm,
      borderRadius: radius.xl,
      borderWidth: 1,
      borderColor: colours.border,
    },
    item: { width: '100%', aspectRatio: 3 / 2 },
    smallItem: { width: 66, height: 44, borderRadius: radius.sm },
  });
