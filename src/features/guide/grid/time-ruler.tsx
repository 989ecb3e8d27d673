import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { EdgeFade } from '@/components/edge-fade';
import { formatDayAndTime, formatTime } from '@/locales/format-date';
import { translate } from '@/locales/translate';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { listSlotStarts, SLOT_MS } from '../guide-timeline';
import type { GuideClock } from '../use-guide-clock';
import { LOGO_COLUMN_WIDTH, useGridMetrics } from './grid-metrics';
import { RulerMark } from './ruler-mark';
import type { TimeScroll } from './use-time-scroll';

const CHARACTER_WIDTH = 7;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimeRulerProps {
  clock: GuideClock;
  timeScroll: TimeScroll;
}

/** For a screen reader the ruler is a slider that moves the grid by an hour. */
export function TimeRuler({ clock, timeScroll }: TimeRulerProps): ReactElement {
  const styles = useStyles();
  const { pointsPerMs, rulerHeight, textScale } = useGridMetrics();
  const { nowMs, timeline } = clock;
  const { scrollX, slotStartMs, mountedRange, scrollToTime } = timeScroll;
  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  const getX = (timeMs: number): number => (timeMs - timeline.startMs) * pointsPerMs;
  const nowText = formatTime(nowMs);
  const pillClearance = nowText.length * CHARACTER_WIDTH * textScale + spacing.md;
  const labelTimesMs = listSlotStarts(mountedRange).filter(
    (timeMs) => Math.abs(timeMs - nowMs) * pointsPerMs > pillClearance,
  );

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const slotCount = nativeEvent.actionName === 'increment' ? 2 : -2;
    scrollToTime(slotStartMs + slotCount * SLOT_MS);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={translate('guide.time')}
      aria-valuetext={formatDayAndTime(slotStartMs, nowMs)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAction}
      style={[styles.ruler, { height: rulerHeight }]}
    >
      <Animated.View
        aria-hidden
        style={[styles.track, { width: getX(timeline.endMs) }, trackStyle]}
      >
        {labelTimesMs.map((timeMs) => (
          <RulerMark key={timeMs} x={getX(timeMs)} scrollX={scrollX}>
            <AppText variant="captionText" color="textSecondary">
              {formatTime(timeMs)}
            </AppText>
          </RulerMark>
        ))}
        <RulerMark x={getX(nowMs)} scrollX={scrollX}>
          <View style={styles.stem} />
          <View style={styles.pill}>
            <AppText variant="captionText" color="actionText" weight="700">
              {nowText}
            </AppText>
          </View>
        </RulerMark>
      </Animated.View>
      <EdgeFade edge="right" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ruler: { paddingLeft: LOGO_COLUMN_WIDTH, overflow: 'hidden' },
  track: { flex: 1 },
  stem: {
    position: 'absolute',
    top: '50%',
    bottom: 0,
    width: 2,
    backgroundColor: colors.actionFill,
  },
  pill: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.actionFill,
  },
}));
