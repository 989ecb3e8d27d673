import type { ReactNode } from 'react';

import { useNow } from '@/components/use-now';
import { joinDescriptions } from '@/enigma2/join-descriptions';
import { getRemoteNumber } from '@/features/channels/bouquet-channel';
import { getLogoName } from '@/features/channels/get-logo-name';
import { useChannelSchedule } from '@/features/channels/use-channel-schedule';
import type { ChannelItem, PlayerItem, SeekableItem } from '@/features/now-playing/player-item';
import { formatDay } from '@/locales/format-date';
import { joinDetails } from '@/locales/join-details';
import { translate } from '@/locales/translate';
import { getChannelTint } from '@/theme/tints';

import { BouquetLookup } from './bouquet-lookup';
import { PlayerContentContext, type PlayerContent } from './player-content';
import { useWatchHistory } from './use-watch-history';
import { useZapping } from './use-zapping';

interface ProviderProps<Item> {
  item: Item;
  children: ReactNode;
}

export function PlayerContentProvider({ item, children }: ProviderProps<PlayerItem>): ReactNode {
  return item.kind === 'channel' ? (
    <ChannelContentProvider item={item}>{children}</ChannelContentProvider>
  ) : (
    <SeekableContentProvider item={item}>{children}</SeekableContentProvider>
  );
}

function ChannelContentProvider({ item, children }: ProviderProps<ChannelItem>): ReactNode {
  const { receiverId, channel, bouquet } = item;
  const { now, upcoming, nowMs } = useChannelSchedule(
    receiverId,
    channel,
    bouquet?.reference ?? null,
  );
  const zap = useZapping(item);
  useWatchHistory(item);

  const channelNumber = getRemoteNumber(channel, bouquet);
  const content: PlayerContent = {
    item,
    title: now?.title ?? channel.name,
    subtitle: now ? channel.name : null,
    description: now ? now.shortDescription || now.longDescription : '',
    tint: getChannelTint(channel.name),
    live: { item, channelNumber, event: now, upcomingEvents: upcoming, nowMs, zap },
  };
  return (
    <PlayerContentContext value={content}>
      {children}
      {!bouquet && <BouquetLookup item={item} />}
    </PlayerContentContext>
  );
}

function SeekableContentProvider({ item, children }: ProviderProps<SeekableItem>): ReactNode {
  const nowMs = useNow();
  const content: PlayerContent = { item, live: null, ...describeSeekableItem(item, nowMs) };
  return <PlayerContentContext value={content}>{children}</PlayerContentContext>;
}

function describeSeekableItem(
  item: SeekableItem,
  nowMs: number,
): Omit<PlayerContent, 'item' | 'live'> {
  if (item.kind === 'file') {
    const title = item.file.name;
    const subtitle = translate('player.fileOnDevice');
    return { title, subtitle, description: '', tint: getChannelTint(title) };
  }
  const { title, channelName, startedAtMs } = item.recording;
  const day = startedAtMs === null ? null : formatDay(startedAtMs, nowMs);
  return {
    title,
    subtitle: joinDetails(channelName, day) || null,
    description: item.kind === 'recording' ? joinDescriptions(item.recording) : '',
    tint: getChannelTint(getLogoName(item.recording)),
  };
}
