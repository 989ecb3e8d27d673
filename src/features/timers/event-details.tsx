import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/action-button';
import { AppText } from '@/components/app-text';
import { isPlayableKind } from '@/enigma2/channel-kind';
import type { Channel, EpgEvent } from '@/enigma2/types';
import { ChannelLogo } from '@/features/channels/channel-logo';
import { getEventKey } from '@/features/channels/event-timing';
import { LogoHeading } from '@/features/channels/logo-heading';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { EventDescription } from './event-description';
import { EventSummary } from './event-summary';
import { findEventTimer, isRecordableChannel } from './event-timer';
import { RecordControl } from './record-control';
import { useActiveTimers } from './use-active-timers';

export interface EventDetailsProps {
  receiverId: string;
  channel: Channel;
  /** Null for a time without EPG data. */
  event: EpgEvent | null;
  /** The time on the receiver's clock. */
  nowMs: number;
  /** Without it there is no Watch button. */
  onWatch?: () => void;
}

export function EventDetails({
  receiverId,
  channel,
  event,
  nowMs,
  onWatch,
}: EventDetailsProps): ReactElement {
  const timers = useActiveTimers(receiverId);
  const timer = event ? findEventTimer(timers, event) : undefined;
  const isRecordable = isRecordableChannel(channel);
  const isUnfinished = event !== null && nowMs < event.endMs;
  const isRecordPrimary = isRecordable && event !== null && nowMs < event.startMs;

  return (
    <View style={styles.details}>
      <LogoHeading logo={<ChannelLogo receiverId={receiverId} channel={channel} />}>
        <AppText variant="detailText" color="textSecondary" weight="600">
          {channel.name}
        </AppText>
        <AppText role="heading" variant="headingMedium">
          {event?.title || translate('timers.noInformation')}
        </AppText>
      </LogoHeading>
      {event && <EventSummary event={event} timer={timer} nowMs={nowMs} />}
      <View style={styles.actions}>
        {onWatch && isPlayableKind(channel.kind) && (
          <ActionButton
            variant={isRecordPrimary ? 'outlined' : 'filled'}
            icon="play"
            label={translate(channel.isRadio ? 'timers.watch.radio' : 'timers.watch.tv')}
            onPress={onWatch}
          />
        )}
        {event && (timer || (isUnfinished && isRecordable)) && (
          <RecordControl
            key={getEventKey(event)}
            receiverId={receiverId}
            event={event}
            timer={timer}
            nowMs={nowMs}
            isPrimary={isRecordPrimary}
          />
        )}
        {isUnfinished && !isRecordable && !timer && (
          <AppText variant="detailText" color="textTertiary" align="center">
            {translate('timers.notRecordable')}
          </AppText>
        )}
      </View>
      {event && <EventDescription event={event} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  actions: { gap: spacing.sm },
});
