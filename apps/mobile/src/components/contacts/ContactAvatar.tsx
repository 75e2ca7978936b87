import { fullName, type Contact } from '@cardhaul/domain';
import { StyleSheet } from 'react-native';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useStyles } from '../../hooks/useTheme';
import { radius, type Theme } from '../../theme';
import { Avatar } from '../Avatar';

/** `size` is the height; the shape is a business card's. */
type Props = { contact: Contact; size?: number };

/** The card's thumbnail, over initials that show when there is none or it has not arrived. */
export function ContactAvatar({ contact, size = 44 }: Props) {
  const styles = useStyles(stylesFor);
  const front = contact.images.find(({ side }) => side === 'front');
  const source = useMediaSource(front?.blob_url, { thumbnail: true });
  const name = fullName(contact) || (contact.company ?? '');
  return (
    <Avatar name={name} size={size} source={source} style={[styles.card, { width: size * 1.55 }]} />
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    card: {
      borderRadius: radius.sm,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colours.border,
    },
  });
