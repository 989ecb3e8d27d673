import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { MediaCard } from '@/components/media-card';
import { ProgressBar } from '@/components/progress-bar';
import { useIsLargeText } from '@/components/use-is-large-text';
import type { Channel, EpgEvent } from '@/enigma2/types';
import { useIsChannelPlaying } from '@/features/now-playing/use-now-playing';
import { formatTime } from '@/locales/format-date';
import { formatMinutesLeft } from '@/locales/format-duration';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { ChannelLogo } from './channel-logo';
import { ChannelStatusLabel, describeChannelStatus, type ChannelStatus } from './channel-status';
import { getEventProgress, getRemainingSec, getSchedule } from './event-timing';

interface ChannelCardProps {
  receiverId: string;
  channel: Channel;
  channelNumber: number | null;
  /** In start order. The card picks the current and the next one by `nowMs`. */
  events: EpgEvent[];
  nowMs: number;
  isTunerBusy?: boolean;
  isOffline: boolean;
  onPress: () => void;
}

function getStatus(channel: Channel, isPlaying: boolean, isBusy: boolean): ChannelStatus | null {
  if (channel.kind === 'unsupported') return 'unsupported';
  if (isPlaying) return 'playing';
  return isBusy ? 'tunerBusy' : null;
}

export function ChannelCard({
  receiverId,
  channel,
  channelNumber,
  events,
  nowMs,
  isTunerBusy = false,
  isOffline,
  onPress,
}: ChannelCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isPlaying = useIsChannelPlaying(receiverId, channel.serviceKey);
  const status = getStatus(channel, isPlaying, isTunerBusy && !isOffline);
  const isDimmed = isOffline || status === 'tunerBusy' || status === 'unsupported';
  const { now, upcoming } = getSchedule(events, nowMs);
  const next = upcoming[0];
  const timeLeft = now && !isOffline ? formatMinutesLeft(getRemainingSec(now, nowMs)) : null;
  const primaryColor = isDimmed ? 'textTertiary' : 'textPrimary';
  const nameVariant = now ? 'detailText' : 'headingSmall';
  const statusLabel = <ChannelStatusLabel status={status} timeLeft={timeLeft} />;

  const labelParts = [
    channel.name,
    channelNumber !== null && translate('channels.channelNumber', { number: channelNumber }),
    now?.title,
    status ? describeChannelStatus(status) : timeLeft,
    next && translate('channels.nextEvent', { time: formatTime(next.startMs), title: next.title }),
  ];

  return (
    <MediaCard
      label={labelParts.filter(Boolean).join(', ')}
      leading={<ChannelLogo receiverId={receiverId} channel={channel} isDimmed={isDimmed} />}
      isHighlighted={isPlaying}
      onPress={onPress}
    >
      <View style={styles.statusLine}>
        <View style={styles.nameLine}>
          {channelNumber !== null && (
            <AppText variant={nameVariant} weight="700" color={now ? primaryColor : 'textTertiary'}>
              {channelNumber}
            </AppText>
          )}
          <AppText
            variant={nameVariant}
            weight={now ? '500' : '700'}
            color={now && !isDimmed ? 'textSecondary' : primaryColor}
            numberOfLines={(now ? 1 : 2) + (isLargeText ? 1 : 0)}
            style={styles.name}
          >
            {channel.name}
          </AppText>
        </View>
        {!isLargeText && statusLabel}
      </View>
      {now && (
        <AppText variant="headingSmall" color={primaryColor} numberOfLines={isLargeText ? 3 : 1}>
          {now.title}
        </AppText>
      )}
      {isLargeText && <View style={styles.statusLine}>{statusLabel}</View>}
      {now && !isOffline && (
        <ProgressBar
          progress={getEventProgress(now, nowMs)}
          color={isDimmed ? 'textTertiary' : 'actionFill'}
          style={styles.progress}
        />
      )}
      {next && (
        <View style={styles.nextLine}>
          <AppText variant="captionText" color="textTertiary">
            {formatTime(next.startMs)}
          </AppText>
          <AppText
            variant="captionText"
            color="textTertiary"
            numberOfLines={1}
            style={styles.nextTitle}
          >
            {next.title}
          </AppText>
        </View>
      )}
    </MediaCard>
  );
}

const styles = StyleSheet.create({
  statusLine: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  nameLine: { flex: 1, flexDirection: 'row', columnGap: 6 },
  name: { flex: 1 },
  nextLine: { flexDirection: 'row', columnGap: 6, marginTop: spacing.xs },
  nextTitle: { flex: 1 },
  progress: { marginTop: spacing.xs, marginBottom: 1 },
});
