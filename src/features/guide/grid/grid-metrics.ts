import { millisecondsInHour } from 'date-fns/constants';
import { useWindowDimensions } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import { MAX_FONT_SCALE, typography } from '@/theme/typography';

export const CELL_GAP = 3;
export const CELL_PADDING = { paddingLeft: 10, paddingRight: spacing.xs };
export const LOGO_WIDTH = 72;
export const LOGO_MARGIN = 6;
export const LOGO_COLUMN_WIDTH = LOGO_MARGIN + LOGO_WIDTH + CELL_GAP;

const HOUR_WIDTH = 240;
// The width of a time such as 20:15.
const MIN_TEXT_WIDTH = 33;
const ROW_HEIGHT = 64;
const CELL_TEXT_HEIGHT = typography.bodyText.lineHeight + typography.captionText.lineHeight;

interface GridMetrics {
  textScale: number;
  pointsPerMs: number;
  /** Including the gap below the row. */
  rowHeight: number;
  rulerHeight: number;
  /** A narrower cell has no text. */
  minTextCellWidth: number;
}

export function useGridMetrics(): GridMetrics {
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const textGrowth = textScale - 1;

  return {
    textScale,
    // Half of the text's growth: with all of it, a phone would show only 40 minutes.
    pointsPerMs: (HOUR_WIDTH * (1 + textGrowth / 2)) / millisecondsInHour,
    rowHeight: Math.round(ROW_HEIGHT + CELL_TEXT_HEIGHT * textGrowth) + CELL_GAP,
    rulerHeight: Math.round(MIN_TOUCH_SIZE + spacing.sm * textGrowth),
    minTextCellWidth:
      CELL_PADDING.paddingLeft + MIN_TEXT_WIDTH * textScale + CELL_PADDING.paddingRight,
  };
}
