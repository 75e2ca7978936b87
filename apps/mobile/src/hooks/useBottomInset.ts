import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const useIsInTabs = () => use(BottomTabBarHeightContext) !== undefined;

/** The room that a screen leaves for the home bar. In a tab, the tab bar has already left it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsInTabs() ? 0 : bottom;
}
