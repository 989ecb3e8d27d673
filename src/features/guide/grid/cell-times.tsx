import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { EpgEvent } from '@/enigma2/types';
import type { ActiveTimer } from '@/features/timers/event-timer';
import { TimerIcon } from '@/features/timers/timer-icon';
import { formatTime } from '@/locales/format-date';
import type { ColorToken } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';

import { useGridMetrics } from './grid-metrics';

interface CellTimesProps {
  event: EpgEvent;
  timer: ActiveTimer | undefined;
  showsEndTime: boolean;
  color: ColorToken;
}

/** A time that does not fit wraps to a clipped second line, so that none is cut in the middle. */
export function CellTimes({ event, timer, showsEndTime, color }: CellTimesProps): ReactElement {
  const height = typography.captionText.lineHeight * useGridMetrics().textScale;

  return (
    <View style={[styles.line, { height }]}>
      {timer && (
        <View style={[styles.timerMark, { height }]}>
          <TimerIcon timer={timer} />
        </View>
      )}
      <AppText variant="captionText" color={color} numberOfLines={1} style={{ height }}>
        {formatTime(event.startMs)}
      </AppText>
      {showsEndTime && (
        <AppText variant="captionText" color={color} numberOfLines={1}>
          {`\u00a0– ${formatTime(event.endMs)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  timerMark: { justifyContent: 'center', marginRight: spacing.xs },
});
