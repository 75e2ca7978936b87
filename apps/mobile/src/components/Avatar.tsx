import { initialsOf } from '@cardhaul/domain';
import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { radius, type Theme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = {
  name: string;
  size?: number;
  source?: ImageSource | null;
  style?: StyleProp<ViewStyle>;
};

/** A person's initials in a circle, under their photo if they have one. */
export function Avatar({ name, size = 40, source, style }: Props) {
  const styles = useStyles(stylesFor);
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }, style]}>
      {initials ? (
        <Text
          variant="strong"
          colour="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} colour="accent" />
      )}
      {source && (
        <Image source={source} recyclingKey={source.uri} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.pill,
      backgroundColor: colours.accentSurface,
    },
  });
