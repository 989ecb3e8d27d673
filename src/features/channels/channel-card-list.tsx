import { useState, type ReactElement, type ReactNode } from 'react';

import { CardList } from '@/components/card-list';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { GroupHeader } from '@/components/group-header';
import type { Bouquet, Channel } from '@/enigma2/types';
import { usePlayingServiceRef } from '@/features/now-playing/use-now-playing';
import { ReceiverListBanner } from '@/features/receivers/receiver-list-banner';
import type { ReceiverQueryResult } from '@/features/receivers/use-cached-receiver-query';
import { translate } from '@/locales/translate';

import { createSubBouquet, getRemoteNumber, type BouquetChannel } from './bouquet-channel';
import { ChannelCard } from './channel-card';
import { buildChannelRows, type ChannelRow } from './channel-rows';
import { ChannelsPlaceholder } from './channels-placeholder';
import { listNowNextEvents } from './event-timing';
import { SubBouquetCard } from './sub-bouquet-card';
import { useFollowedRow } from './use-followed-row';
import { useNowNext } from './use-now-next';
import { useUntunableServiceKeys } from './use-tuner-availability';

export interface ChannelListProps {
  receiverId: string;
  bouquet: Bouquet;
  onChannelPress: (entry: BouquetChannel) => void;
  /** Without it, sub-bouquets are left out. */
  onSubBouquetPress?: (subBouquet: Bouquet) => void;
  header?: ReactNode;
  bottomPadding?: number;
  followsPlayingChannel?: boolean;
}

function isMarkerRow({ channel }: ChannelRow): boolean {
  return channel.kind === 'marker';
}

function getRowKey({ channel }: ChannelRow): string {
  return String(channel.position);
}

function getRowType({ channel }: ChannelRow): string {
  return channel.kind === 'marker' || channel.kind === 'bouquet' ? channel.kind : 'channel';
}

/** One list serves every state: a remount would cancel a touch on the header. */
export function ChannelCardList({
  receiverId,
  bouquet,
  result,
  onChannelPress,
  onSubBouquetPress,
  header,
  bottomPadding,
  followsPlayingChannel = false,
}: ChannelListProps & { result: ReceiverQueryResult<Channel[]> }): ReactElement {
  const hasChannels =
    result.status === 'ready' && result.data.some(({ kind }) => kind !== 'marker');
  // The EPG and the tuner state wait, so that the receiver answers with the channels first.
  const loadedBouquetRef = hasChannels ? bouquet.reference : null;
  const { listing, nowMs } = useNowNext(receiverId, loadedBouquetRef);
  const untunable = useUntunableServiceKeys(receiverId, loadedBouquetRef);
  const playingServiceRef = usePlayingServiceRef(receiverId);
  const [unsupportedChannel, setUnsupportedChannel] = useState<Channel | null>(null);

  const untunableServiceKeys = new Set(untunable.status === 'ready' ? untunable.data : []);
  const rows = hasChannels
    ? buildChannelRows(result.data, listing, onSubBouquetPress !== undefined)
    : [];
  const followedRowProps = useFollowedRow<ChannelRow>(
    followsPlayingChannel
      ? rows.findIndex(({ channel }) => channel.serviceRef === playingServiceRef)
      : -1,
  );

  function handlePress(channel: Channel): void {
    if (channel.kind === 'bouquet') onSubBouquetPress?.(createSubBouquet({ channel, bouquet }));
    else if (channel.kind === 'unsupported') setUnsupportedChannel(channel);
    else onChannelPress({ channel, bouquet });
  }

  function renderRow({ channel, nowNext }: ChannelRow): ReactElement {
    if (channel.kind === 'marker') return <GroupHeader title={channel.name} />;
    if (channel.kind === 'bouquet') {
      return <SubBouquetCard name={channel.name} onPress={() => handlePress(channel)} />;
    }
    return (
      <ChannelCard
        receiverId={receiverId}
        channel={channel}
        channelNumber={getRemoteNumber(channel, bouquet)}
        events={listNowNextEvents(nowNext)}
        nowMs={nowMs}
        isTunerBusy={untunableServiceKeys.has(channel.serviceKey)}
        isOffline={hasChannels && result.isOffline}
        onPress={() => handlePress(channel)}
      />
    );
  }

  return (
    <>
      <CardList
        testID="channel-list"
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        isFullWidth={isMarkerRow}
        {...followedRowProps}
        ListHeaderComponent={
          <>
            {hasChannels && <ReceiverListBanner result={result} />}
            {header}
          </>
        }
        ListEmptyComponent={<ChannelsPlaceholder kind={bouquet.kind} result={result} />}
        isRefreshing={hasChannels && result.isRefreshing}
        onRefresh={result.refresh}
        bottomPadding={bottomPadding}
      />
      <ConfirmSheet
        isVisible={unsupportedChannel !== null}
        onClose={() => setUnsupportedChannel(null)}
        title={unsupportedChannel?.name ?? ''}
        message={translate('channels.unsupportedMessage')}
        confirmLabel={translate('common.ok')}
      />
    </>
  );
}
