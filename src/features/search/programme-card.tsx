import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { MediaCard } from '@/components/media-card';
import { ProgressBar } from '@/components/progress-bar';
import { useIsLargeText } from '@/components/use-is-large-text';
import { ChannelLogo } from '@/features/channels/channel-logo';
import { getEventProgress } from '@/features/channels/event-timing';
import { describeAirTime } from '@/features/timers/describe-air-time';
import type { ActiveTimer } from '@/features/timers/event-timer';
import { TimerIcon } from '@/features/timers/timer-icon';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import type { Programme } from './programme-index';

interface ProgrammeCardProps {
  receiverId: string;
  programme: Programme;
  timer: ActiveTimer | undefined;
  nowMs: number;
  isOffline: boolean;
  onPress: () => void;
}

export function ProgrammeCard({
  receiverId,
  programme: { channel, event },
  timer,
  nowMs,
  isOffline,
  onPress,
}: ProgrammeCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const airTime = describeAirTime(event, nowMs);
  const timerState = timer && translate(`timers.state.${timer.state}`);

  return (
    <MediaCard
      label={[event.title, channel.name, airTime, timerState].filter(Boolean).join(', ')}
      leading={<ChannelLogo receiverId={receiverId} channel={channel} isDimmed={isOffline} />}
      footer={
        event.startMs <= nowMs &&
        !isOffline && <ProgressBar progress={getEventProgress(event, nowMs)} />
      }
      onPress={onPress}
    >
      <AppText
        variant="headingSmall"
        color={isOffline ? 'textTertiary' : 'textPrimary'}
        numberOfLines={isLargeText ? 4 : 2}
      >
        {event.title}
      </AppText>
      <AppText
        variant="detailText"
        color={isOffline ? 'textTertiary' : 'textSecondary'}
        numberOfLines={isLargeText ? 2 : 1}
      >
        {channel.name}
      </AppText>
      <View style={styles.timeLine}>
        {timer && <TimerIcon timer={timer} />}
        <AppText variant="captionText" color="textTertiary" style={styles.time}>
          {airTime}
        </AppText>
      </View>
    </MediaCard>
  );
}

const styles = StyleSheet.create({
  timeLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 3 },
  time: { flex: 1 },
});
