import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ContactForm } from '../../hooks/contacts/useContactForm';
import { spacing } from '../../theme';
import { CardTextField, type CardReading } from './CardTextField';

type Props = { form: ContactForm; reading?: CardReading };

const NARROWEST_FOR_TWO = 360;
const LETTERS_IN_HALF = 12;

/** First and last name, side by side where both fit. Typing never moves them. */
export function NameFields({ form: { control, setting }, reading }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const { first_name, last_name } = setting.opened;
  const bothFit =
    width / fontScale >= NARROWEST_FOR_TWO &&
    Math.max(first_name.length, last_name.length) <= LETTERS_IN_HALF;
  const field = { control, reading, kind: 'name' } as const;
  return (
    <View style={bothFit ? styles.row : styles.column}>
      <View style={bothFit && styles.half}>
        <CardTextField {...field} name="first_name" label="First name" />
      </View>
      <View style={bothFit && styles.half}>
        <CardTextField {...field} name="last_name" label="Last name" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.lg },
  half: { flex: 1 },
});
