import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 66;
const TAB_BAR_MARGIN = 12;

/** The distance from the bottom of the window to the bottom of the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_MARGIN);
}

/** The bottom padding that keeps content clear of the floating tab bar, safe area included. */
export function useTabBarInset(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT + TAB_BAR_MARGIN;
}
