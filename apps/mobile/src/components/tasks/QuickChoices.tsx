import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Pill } from '../Pill';

type Props = {
  choices: { label: string; value: string }[];
  value: string;
  onChange: (value: string) => void;
};

/** One-tap values for the field above. */
export function QuickChoices({ choices, value, onChange }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      {choices.map((choice) => (
        <Pill
          key={choice.label}
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    marginTop: -spacing.md,
    marginBottom: -spacing.xs,
    marginHorizontal: -spacing.lg,
  },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
