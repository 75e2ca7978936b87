import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { radius, type Theme } from '../theme';
import { Icon } from './Icon';

type Props = { checked: boolean };

/** The round mark of a checkbox. What holds it takes the tap. */
export function Tick({ checked }: Props) {
  const styles = useStyles(stylesFor);
  return (
    <View style={[styles.ring, checked && styles.checked]}>
      {checked && <Icon name="checkmark-sharp" size={16} colour="onPrimary" />}
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    ring: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 1.5,
      borderColor: colours.outline,
    },
    checked: { borderColor: colours.primary, backgroundColor: colours.primary },
  });
