import { StyleSheet, TextInput, View } from 'react-native';
import { useStyles, useTheme } from '../hooks/useTheme';
import { inputText, radius, sizes, spacing, textGrowth, type Theme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = {
  /** Such as "Search contacts". Also the placeholder, unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  maxLength?: number;
  onSubmitEditing?: () => void;
};

export function SearchBox({ label, placeholder = label, ...input }: Props) {
  const { colours } = useTheme();
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.box}>
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={placeholder}
        placeholderTextColor={colours.mutedText}
        cursorColor={colours.accent}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={textGrowth.content}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          colour="mutedText"
          size={18}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radius.md,
      backgroundColor: colours.mutedSurface,
    },
    input: { ...inputText, minHeight: sizes.target, padding: spacing.sm, color: colours.text },
  });
