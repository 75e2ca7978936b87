import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import type { Theme } from '../theme';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';

export type ScreenFrameProps = HeaderProps & {
  /** Stays under the header, as the offline banner does. */
  banner?: ReactNode;
  /** Buttons that stay at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The header over a bare body, for a screen that brings its own list. */
export function Screen({ banner, footer, children, ...header }: ScreenFrameProps) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.screen}>
      <Header {...header} />
      {banner}
      <View style={styles.body}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colours.background },
    body: { flex: 1 },
  });
