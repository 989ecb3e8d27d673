import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { withOpacity } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';

export const EDGE_FADE_SIZE = spacing.xxl;

const GRADIENT_POINTS = {
  left: { start: { x: 1, y: 0 }, end: { x: 0, y: 0 } },
  right: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
  bottom: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } },
};

/** Fades scrolling content into the screen's background at one edge of the parent view. */
export function EdgeFade({ edge }: { edge: keyof typeof GRADIENT_POINTS }): ReactElement {
  const { screenBackground } = useTheme().colors;
  return (
    <LinearGradient
      {...GRADIENT_POINTS[edge]}
      colors={[withOpacity(screenBackground, 0), screenBackground]}
      style={[styles.fade, styles[edge]]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', pointerEvents: 'none' },
  left: { top: 0, bottom: 0, left: 0, width: spacing.lg },
  right: { top: 0, right: 0, bottom: 0, width: EDGE_FADE_SIZE },
  bottom: { right: 0, bottom: 0, left: 0, height: EDGE_FADE_SIZE },
});
