import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { formatDayAndTime, formatTime } from '@/locales/format-date';
import { translate } from '@/locales/translate';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { listSlotStarts, SLOT_MS } from '../guide-timeline';
import type { GuideClock } from '../use-guide-clock';
import { LOGO_COLUMN_WIDTH, useGridMetrics } from './grid-metrics';
import type { TimeScroll } from './use-time-scroll';

const MARK_WIDTH = 200;
// The ruler starts this far above the logos, so that a label at the cells' left edge is whole.
const LABEL_OVERHANG = 28;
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

  const getLeft = (timeMs: number): number =>
    (timeMs - timeline.startMs) * pointsPerMs - MARK_WIDTH / 2;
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
        style={[
          styles.track,
          { width: (timeline.endMs - timeline.startMs) * pointsPerMs },
          trackStyle,
        ]}
      >
        {labelTimesMs.map((timeMs) => (
          <View key={timeMs} style={[styles.mark, { left: getLeft(timeMs) }]}>
            <AppText variant="captionText" color="textSecondary">
              {formatTime(timeMs)}
            </AppText>
          </View>
        ))}
        <View style={[styles.mark, { left: getLeft(nowMs) }]}>
          <View style={styles.stem} />
          <View style={styles.pill}>
            <AppText variant="captionText" color="actionText" weight="700">
              {nowText}
            </AppText>
          </View>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ruler: {
    marginLeft: LOGO_COLUMN_WIDTH - LABEL_OVERHANG,
    paddingLeft: LABEL_OVERHANG,
    overflow: 'hidden',
  },
  track: { flex: 1 },
  mark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MARK_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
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
