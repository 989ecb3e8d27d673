import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SkeletonBlock } from '@/components/skeleton-block';
import type { ActiveTimer } from '@/features/timers/event-timer';
import { spacing } from '@/theme/metrics';

import type { GuideCell } from '../guide-cells';
import { CellTimes } from './cell-times';
import { getCellTitle } from './describe-cell';
import { CELL_PADDING } from './grid-metrics';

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
      <CellTimes
        event={event}
        timer={timer}
        showsEndTime={isCurrent}
        color={isCurrent && !isDimmed ? 'textSecondary' : 'textTertiary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { ...CELL_PADDING, gap: spacing.sm },
  gap: CELL_PADDING,
  event: { ...CELL_PADDING, gap: 1 },
  title: { fontSize: 14 },
});
