import { millisecondsInHour } from 'date-fns/constants';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, typography } from '@/theme/typography';

export const CELL_GAP = 3;
export const MIN_TEXT_CELL_WIDTH = 40;
export const LOGO_WIDTH = 72;
export const LOGO_MARGIN = 6;
export const LOGO_COLUMN_WIDTH = LOGO_MARGIN + LOGO_WIDTH + CELL_GAP;

const HOUR_WIDTH = 240;
const ROW_HEIGHT = 64;
const RULER_HEIGHT = 36;
const CELL_TEXT_HEIGHT = typography.bodyText.lineHeight + typography.captionText.lineHeight;

interface GridMetrics {
  textScale: number;
  pointsPerMs: number;
  /** Including the gap below the row. */
  rowHeight: number;
  rulerHeight: number;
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
    rulerHeight: Math.round(RULER_HEIGHT + typography.captionText.lineHeight * textGrowth),
  };
}
