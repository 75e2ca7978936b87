import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { textGrowth, textStyles, type ColourName, type TextVariant } from '../theme';

type Props = TextProps & { variant?: TextVariant; colour?: ColourName; centred?: boolean };

export function Text({ variant = 'body', colour = 'text', centred, style, ...rest }: Props) {
  const { colours } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={textGrowth.content}
      style={[
        textStyles[variant],
        { color: colours[colour], minWidth: 0 },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
