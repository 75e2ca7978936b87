import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, sizes, spacing, type ColourName, type Theme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  /** Keeps the label for screen readers only, as in a list of phones under one heading. */
  hideLabel?: boolean;
  error?: string;
  /** Turns the field amber and shows these words, such as "Check this". */
  warning?: string;
  hint?: string;
};

/** A label above any control, and the one message that matters most below it. */
export function Field({
  label,
  hideLabel,
  children,
  ...messages
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" colour="mutedText">
          {label}
        </Text>
      )}
      {children}
      <Message {...messages} />
    </View>
  );
}

function Message({ error, warning, hint }: Pick<FieldProps, 'error' | 'warning' | 'hint'>) {
  if (error) return <Flag icon="alert-circle" colour="danger" words={error} />;
  if (warning) return <Flag icon="warning" colour="amber" words={warning} />;
  if (!hint) return null;
  return (
    <Text variant="detail" colour="mutedText">
      {hint}
    </Text>
  );
}

function Flag({ icon, colour, words }: { icon: IconName; colour: ColourName; words: string }) {
  return (
    <View aria-live="polite" style={styles.flag}>
      <View style={styles.flagIcon}>
        <Icon name={icon} size={16} colour={colour} />
      </View>
      <Text variant="label" colour={colour} style={styles.flagWords}>
        {words}
      </Text>
    </View>
  );
}

type BoxState = Pick<FieldProps, 'error' | 'warning'> & { focused?: boolean };

/** The box that a field's value sits in, whether it is typed or picked. */
export function fieldBoxStyle(
  { colours }: Theme,
  { error, warning, focused }: BoxState,
): ViewStyle[] {
  let borderColor = focused ? colours.accent : colours.border;
  if (warning) borderColor = colours.amber;
  if (error) borderColor = colours.danger;
  const backgroundColor = warning && !error ? colours.amberSurface : colours.surface;
  const boxShadow = focused ? `0 0 0 1px ${borderColor}` : undefined;
  return [styles.box, { borderColor, backgroundColor, boxShadow }];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
  },
  flag: { flexDirection: 'row', gap: spacing.xs },
  flagIcon: { paddingTop: 2 },
  flagWords: { flex: 1 },
});
