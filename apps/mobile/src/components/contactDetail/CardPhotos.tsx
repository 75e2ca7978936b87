import type { CardImage, Contact } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useStyles } from '../../hooks/useTheme';
import { radius, shadows, spacing, type Theme } from '../../theme';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = { contact: Contact };

const PHOTO_HEIGHT = 148;

/** The contact's cards, lying over the edge of the header's colour. */
export function CardPhotos({ contact }: Props) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.stage}>
      <View style={styles.backdrop} />
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.photos}
      >
        {contact.images.length === 0 && <ContactAvatar contact={contact} size={72} />}
        {contact.images.map((image) => (
          <CardPhoto key={image.id} image={image} />
        ))}
      </ScrollView>
    </View>
  );
}

function CardPhoto({ image }: { image: CardImage }) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const thumbnail = useMediaSource(image.blob_url, { thumbnail: true });
  const photo = useMediaSource(image.blob_url);
  return (
    <Touchable
      aria-label={`Open the ${image.side} of the card`}
      onPress={() => navigation.navigate('CardPhoto', { url: image.blob_url })}
      style={[styles.card, { width: (PHOTO_HEIGHT * image.width) / image.height }]}
    >
      <Icon name="image-outline" size={28} />
      {/* The list has cached the thumbnail, so it shows at once and without a connection. */}
      <Image source={thumbnail} style={styles.image} />
      <Image source={photo} style={styles.image} />
    </Touchable>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    stage: { margin: -spacing.lg },
    // Reaches far up, so that pulling the page down opens no gap under the header.
    backdrop: {
      position: 'absolute',
      top: -1000,
      right: 0,
      bottom: '50%',
      left: 0,
      backgroundColor: colours.brand,
    },
    photos: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      paddingTop: spacing.md,
    },
    card: {
      height: PHOTO_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.md,
      backgroundColor: colours.mutedSurface,
      boxShadow: shadows.low,
    },
    image: { position: 'absolute', inset: 0, borderRadius: radius.md },
  });
