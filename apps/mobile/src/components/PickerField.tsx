import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme';
import { Field, fieldBoxStyle, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = FieldProps & {
  /** The choice in words; without one, the placeholder shows. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Given for a field that may be left empty. */
  onClear?: () => void;
  disabled?: boolean;
  /** Drawn in place of the value's words. */
  children?: ReactNode;
};

/** A field that opens a sheet or a dialog. */
export function PickerField(props: Props) {
  const {
    value,
    placeholder = 'Choose',
    icon,
    onPress,
    onClear,
    disabled,
    children,
    ...field
  } = props;
  const theme = useTheme();
  const clear = value ? onClear : undefined;
  return (
    <Field {...field}>
      <View style={fieldBoxStyle(theme, field)}>
        <Touchable
          aria-label={field.label}
          aria-valuetext={value || placeholder}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.opener}
        >
          {icon && <Icon name={icon} />}
          {children || (
            <Text colour={value ? 'text' : 'placeholder'} numberOfLines={2} style={styles.value}>
              {value || placeholder}
            </Text>
          )}
          {!clear && <Icon name="chevron-down" size={18} />}
        </Touchable>
        {clear && (
          <IconButton
            icon="close-circle"
            label={`Clear ${field.label}`}
            colour="mutedText"
            size={20}
            onPress={clear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  value: { flex: 1 },
});
