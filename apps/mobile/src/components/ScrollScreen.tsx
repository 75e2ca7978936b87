import { RefreshControl, ScrollView, type ViewStyle } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '../theme';
import { Screen, type ScreenFrameProps } from './Screen';

type Props = ScreenFrameProps & { refresh?: { refreshing: boolean; onRefresh: () => void } };

/** A screen whose children scroll, with margins around them and gaps between them. */
export function ScrollScreen({ refresh, children, ...frame }: Props) {
  const bottomInset = useBottomInset();
  return (
    <Screen {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && <RefreshControl {...refresh} />}
        contentContainerStyle={scrollContentStyle(frame.footer ? 0 : bottomInset)}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

export const scrollContentStyle = (bottomInset: number): ViewStyle => ({
  flexGrow: 1,
  gap: spacing.lg,
  padding: spacing.lg,
  paddingBottom: spacing.xl + bottomInset,
});
