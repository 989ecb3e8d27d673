import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ProgressBar } from '@/components/progress-bar';
import type { EpgEvent } from '@/enigma2/types';
import {
  getEventProgress,
  getRemainingSec,
  isEventRunning,
} from '@/features/channels/event-timing';
import { formatDuration, formatMinutesLeft } from '@/locales/format-duration';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { describeAirTime } from './describe-air-time';
import type { ActiveTimer } from './event-timer';
import { TimerIcon } from './timer-icon';

interface EventSummaryProps {
  event: EpgEvent;
  timer: ActiveTimer | undefined;
  nowMs: number;
}

function describeLength(event: EpgEvent, nowMs: number): string {
  if (event.endMs <= nowMs) return translate('timers.ended');
  if (event.startMs <= nowMs) return formatMinutesLeft(getRemainingSec(event, nowMs));
  return formatDuration((event.endMs - event.startMs) / 1000);
}

/** When the event airs, and whether it is recorded. */
export function EventSummary({ event, timer, nowMs }: EventSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.times}>
        <AppText variant="detailText" color="textSecondary">
          {describeAirTime(event, nowMs)}
        </AppText>
        <AppText variant="detailText" color="textSecondary">
          {describeLength(event, nowMs)}
        </AppText>
      </View>
      {isEventRunning(event, nowMs) && <ProgressBar progress={getEventProgress(event, nowMs)} />}
      {timer && (
        <View style={styles.timer}>
          <TimerIcon timer={timer} />
          <AppText variant="detailText" weight="600" aria-live="polite">
            {translate(`timers.state.${timer.state}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  timer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
