import { use, useMemo } from 'react';
import { ThemeContext } from '../state/AppearanceState';
import type { Theme } from '../theme';

export const useTheme = () => use(ThemeContext);

/** Builds the styles at the foot of a file from the current theme. */
export function useStyles<Styles>(stylesFor: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => stylesFor(theme), [stylesFor, theme]);
}
