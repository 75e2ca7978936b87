import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../hooks/useTheme';

/** Our colours under React Navigation's names. */
export function useNavigationTheme(): Theme {
  const { scheme, colours } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colours.accent,
        background: colours.background,
        card: colours.background,
        text: colours.text,
        border: colours.border,
        notification: colours.danger,
      },
    }),
    [scheme, colours],
  );
}
