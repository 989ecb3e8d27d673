import { Platform } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { cell: 8, field: 10, card: 12, tinted: 14, sheet: 16, round: 999 } as const;

/** Minimum widths in points. */
export const breakpoints = { twoColumns: 700, playerPane: 900 } as const;

export const MAX_CONTENT_WIDTH = 700;
export const MAX_OVERLAY_WIDTH = 560;
export const MIN_TOUCH_SIZE = Platform.OS === 'android' ? 48 : 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** The `hitSlop` that extends a control of `size` points to `MIN_TOUCH_SIZE`. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}
