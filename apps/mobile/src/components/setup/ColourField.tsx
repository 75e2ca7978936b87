import { TAG_COLOURS } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { radius, sizes } from '../../theme';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = { value: string; onChange: (colour: string) => void };

export function ColourField({ value, onChange }: Props) {
  return (
    <Field label="Colour">
      <View role="radiogroup" style={styles.palette}>
        {Object.entries(TAG_COLOURS).map(([name, colour]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: colour }]}>
              {colour === value && <Icon name="checkmark-sharp" colour="white" />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  // Reaches into the screen's margins, so that seven full targets fit the narrowest phone.
  palette: { flexDirection: 'row', marginHorizontal: -10 },
  target: { ...centred, flex: 1, height: sizes.target },
  swatch: { ...centred, width: 34, height: 34, borderRadius: radius.pill },
});
