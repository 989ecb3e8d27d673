import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { TintGradient } from '@/components/tint-gradient';
import { Touchable } from '@/components/touchable';
import type { Channel, EpgEvent } from '@/enigma2/types';
import type { ActiveTimer } from '@/features/timers/event-timer';
import { TimerIcon } from '@/features/timers/timer-icon';
import { withOpacity } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';
import { createThemedStyles } from '@/theme/themed-styles';
import { getChannelTint } from '@/theme/tints';

import type { GuideCell } from '../guide-cells';
import { CellContent } from './cell-content';
import { getCellLabel } from './describe-cell';
import { useGridMetrics } from './grid-metrics';

const CORNER_RADIUS = radii.cell;
const TINT_OPACITY = 0.6;

export interface GuideSelection {
  channel: Channel;
  event: EpgEvent | null;
}

interface GridCellProps {
  channel: Channel;
  cell: GuideCell;
  x: number;
  width: number;
  /** From the cell's start to now; null unless its event is running. */
  elapsedWidth: number | null;
  timer: ActiveTimer | undefined;
  isSelected: boolean;
  isDimmed: boolean;
  scrollX: SharedValue<number>;
  onSelect: (selection: GuideSelection) => void;
}

export function GridCell({
  channel,
  cell,
  x,
  width,
  elapsedWidth,
  timer,
  isSelected,
  isDimmed,
  scrollX,
  onSelect,
}: GridCellProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { minTextCellWidth } = useGridMetrics();
  const isCurrent = elapsedWidth !== null;
  const isHighlighted = isCurrent && !isDimmed;
  const tint = getChannelTint(channel.name);
  // Follows the viewport's left edge until only its corners remain. A transform would clip the
  // title instead of truncating it. The style changes for at most one cell per row and frame.
  const frameStyle = useAnimatedStyle(() => {
    const hiddenWidth = Math.max(0, scrollX.get() - x);
    const inset = width - hiddenWidth > CORNER_RADIUS ? hiddenWidth : 0;
    return { left: x + inset, width: width - inset };
  });
  const contentStyle = useAnimatedStyle(() => ({
    opacity: x + width - scrollX.get() < minTextCellWidth ? 0 : 1,
  }));

  return (
    <Animated.View style={[styles.frame, frameStyle]}>
      <Touchable
        aria-label={getCellLabel(cell, channel.name, isCurrent, timer)}
        aria-selected={isSelected}
        disabled={cell.status !== 'ready'}
        onPress={() => onSelect({ channel, event: cell.event })}
        style={[styles.cell, isHighlighted && styles.currentCell]}
      >
        {isHighlighted && scheme === 'dark' && (
          <TintGradient
            tint={withOpacity(tint, TINT_OPACITY)}
            fadeTo={withOpacity(tint, 0)}
            direction="horizontal"
            style={styles.tint}
          />
        )}
        {width >= minTextCellWidth ? (
          <Animated.View style={contentStyle}>
            <CellContent cell={cell} timer={timer} isCurrent={isCurrent} isDimmed={isDimmed} />
          </Animated.View>
        ) : (
          timer && (
            <View style={styles.timerMark}>
              <TimerIcon timer={timer} />
            </View>
          )
        )}
        {isHighlighted && <View style={[styles.underline, { right: width - elapsedWidth }]} />}
        {isSelected && <View style={styles.outline} />}
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute', top: 0, bottom: 0 },
  cell: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surfaceLow,
  },
  currentCell: { backgroundColor: colors.surfaceHigh },
  tint: { position: 'absolute', top: 0, bottom: 0, left: 0, width: '100%', maxWidth: 180 },
  timerMark: { alignSelf: 'center' },
  underline: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    height: 2,
    backgroundColor: colors.actionFill,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.textPrimary,
  },
}));
