// The safe areas that no header or tab bar is already keeping clear.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useHeaderHeight } from '@react-navigation/elements';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function usePageInsets() {
  const insets = useSafeAreaInsets();
  const underHeader = useHeaderHeight() > 0;
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return {
    marginTop: underHeader ? 0 : insets.top,
    marginBottom: aboveTabBar ? 0 : insets.bottom,
  };
}
