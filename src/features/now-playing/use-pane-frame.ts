import { useWindowDimensions, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarHeight } from '@/components/tab-bar';
import { breakpoints, spacing } from '@/theme/metrics';

const LIST_WIDTH = 400;
// Large phones pass the width breakpoint in landscape, but are too low for the pane.
const MIN_WINDOW_HEIGHT = 600;

/** The pane's area in window coordinates, or null when the window is too small for one. */
export function usePaneFrame(): LayoutRectangle | null {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  if (width < breakpoints.playerPane || height < MIN_WINDOW_HEIGHT) return null;

  const x = insets.left + LIST_WIDTH;
  const y = insets.top + spacing.md;
  return {
    x,
    y,
    width: width - x - insets.right - spacing.md,
    height: height - y - tabBarHeight - spacing.md,
  };
}
