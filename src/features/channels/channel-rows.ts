import type { Channel, NowNext, NowNextListing } from '@/enigma2/types';

export interface ChannelRow {
  channel: Channel;
  nowNext: NowNext | undefined;
}

export function buildChannelRows(
  channels: Channel[],
  listing: NowNextListing | undefined,
  includesSubBouquets: boolean,
): ChannelRow[] {
  const entriesByServiceKey = new Map(listing?.entries.map((entry) => [entry.serviceKey, entry]));
  return channels
    .filter(({ kind }) => includesSubBouquets || kind !== 'bouquet')
    .map((channel) => ({ channel, nowNext: entriesByServiceKey.get(channel.serviceKey) }));
}
