import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, type ColourName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  colour?: ColourName;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({ icon, label, colour = 'accent', size = 22, style, ...rest }: Props) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} size={size} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
