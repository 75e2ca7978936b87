import { fullName, initialsOf, type Contact } from '@cardhaul/domain';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useStyles } from '../../hooks/useTheme';
import { radius, type Theme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** `size` is the height; the shape is a business card's. */
type Props = { contact: Contact; size?: number };

/** The card's thumbnail, over initials that show when there is none or it has not arrived. */
export function ContactAvatar({ contact, size = 44 }: Props) {
  const styles = useStyles(stylesFor);
  const front = contact.images.find(({ side }) => side === 'front');
  const source = useMediaSource(front?.blob_url ?? null, { thumbnail: true });
  const initials = initialsOf(fullName(contact) || (contact.company ?? ''));
  return (
    <View aria-hidden style={[styles.card, { width: size * 1.55, height: size }]}>
      {initials ? (
        <Text
          variant="strong"
          colour="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} colour="accent" />
      )}
      {source && (
        <Image source={source} recyclingKey={contact.id} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.sm,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colours.border,
      backgroundColor: colours.accentSurface,
    },
  });
