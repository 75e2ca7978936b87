import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { inputText, spacing, textGrowth } from '../theme';
import { Field, fieldBoxStyle, type FieldProps } from './Field';

/** The keyboard that each kind of value needs. */
const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  website: { keyboardType: 'url', autoCapitalize: 'none', autoCorrect: false },
  phone: { keyboardType: 'phone-pad' },
} satisfies Record<string, TextInputProps>;

const WRAPPING = {
  multiline: true,
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
} as const;

export type TextFieldProps = FieldProps &
  TextInputProps & {
    kind?: keyof typeof KEYBOARDS;
    /** One line of text that takes more rows when it is long, so that all of it can be read. */
    wraps?: boolean;
    /** Sits inside the box, after the text; usually an `IconButton`. */
    accessory?: ReactNode;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hideLabel,
  error,
  warning,
  hint,
  kind = 'text',
  wraps,
  accessory,
  ...input
}: TextFieldProps) {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} error={error} warning={warning} hint={hint}>
      <View style={fieldBoxStyle(theme, { error, warning, focused })}>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? warning}
          maxFontSizeMultiplier={textGrowth.content}
          placeholderTextColor={theme.colours.placeholder}
          cursorColor={theme.colours.accent}
          {...KEYBOARDS[kind]}
          {...(wraps && WRAPPING)}
          {...input}
          style={[
            styles.input,
            wraps && styles.wrapping,
            input.multiline && styles.multiline,
            Boolean(accessory) && styles.besideAccessory,
            { color: theme.colours.text },
            input.style,
          ]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { ...inputText, alignSelf: 'stretch', padding: spacing.md },
  wrapping: { alignSelf: 'center', paddingVertical: 14 },
  besideAccessory: { paddingRight: 0 },
  multiline: { minHeight: 92, maxHeight: 220, textAlignVertical: 'top' },
});
