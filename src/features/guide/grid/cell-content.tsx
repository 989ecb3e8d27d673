import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SkeletonBlock } from '@/components/skeleton-block';
import type { ActiveTimer } from '@/features/timers/event-timer';
import { TimerIcon } from '@/features/timers/timer-icon';
import { formatTime, formatTimeRange } from '@/locales/format-date';
import { spacing } from '@/theme/metrics';

import type { GuideCell } from '../guide-cells';
import { getCellTitle } from './describe-cell';

interface CellContentProps {
  cell: GuideCell;
  timer: ActiveTimer | undefined;
  isCurrent: boolean;
  isDimmed: boolean;
}

export function CellContent({ cell, timer, isCurrent, isDimmed }: CellContentProps): ReactElement {
  const { event } = cell;

  if (cell.status === 'loading') {
    return (
      <View style={styles.skeleton}>
        <SkeletonBlock width={132} height={11} />
        <SkeletonBlock width={56} height={8} />
      </View>
    );
  }
  if (!event) {
    return (
      <AppText variant="detailText" color="textTertiary" numberOfLines={1} style={styles.gap}>
        {getCellTitle(cell)}
      </AppText>
    );
  }
  const titleColor = isCurrent ? 'textPrimary' : 'textSecondary';
  return (
    <View style={styles.event}>
      <AppText
        color={isDimmed ? 'textTertiary' : titleColor}
        weight={isCurrent ? '700' : '600'}
        numberOfLines={1}
        style={styles.title}
      >
        {getCellTitle(cell)}
      </AppText>
      <View style={styles.timeLine}>
        {timer && <TimerIcon timer={timer} />}
        <AppText
          variant="captionText"
          color={isCurrent && !isDimmed ? 'textSecondary' : 'textTertiary'}
          numberOfLines={1}
          style={styles.time}
        >
          {isCurrent ? formatTimeRange(event.startMs, event.endMs) : formatTime(event.startMs)}
        </AppText>
      </View>
    </View>
  );
}

const padding = { paddingLeft: 10, paddingRight: spacing.xs };

const styles = StyleSheet.create({
  skeleton: { ...padding, gap: spacing.sm },
  gap: padding,
  event: { ...padding, gap: 1 },
  title: { fontSize: 14 },
  timeLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { flexShrink: 1 },
});
