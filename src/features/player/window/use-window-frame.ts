import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarHeight } from '@/components/tab-bar';
import { spacing } from '@/theme/metrics';

import { clampWindowFrame, type WindowBounds, type WindowFrame } from './window-geometry';

const INITIAL_WIDTH_RATIO = 0.56;

export interface MovableWindowFrame {
  frame: SharedValue<WindowFrame>;
  bounds: WindowBounds;
}

/** The in-app window's frame. It starts at the bottom right and stays clear of the system bars and tabs. */
export function useWindowFrame(): MovableWindowFrame {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const left = insets.left + spacing.md;
  const top = insets.top + spacing.md;
  const right = width - insets.right - spacing.md;
  const bottom = height - useTabBarHeight() - spacing.md;
  const bounds = { left, top, right, bottom };
  const frame = useSharedValue(
    clampWindowFrame(
      { x: right, y: bottom, width: Math.min(width, height) * INITIAL_WIDTH_RATIO },
      bounds,
    ),
  );

  useEffect(() => {
    // The Player's rotation also changes the bounds, so a position in the old ones means nothing.
    const corner = { x: right, y: bottom, width: frame.get().width };
    frame.set(clampWindowFrame(corner, { left, top, right, bottom }));
  }, [frame, left, top, right, bottom]);

  return { frame, bounds };
}
