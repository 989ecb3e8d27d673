import type { Bouquet, BouquetKind, Channel, NowNextListing } from '@/enigma2/types';
import type { CacheEntry, ReceiverQuery } from '@/features/receivers/receiver-query';

import { createListCache, type ListCache } from './list-cache';
import { bouquetListSchema, channelListSchema, nowNextListingSchema } from './list-schemas';

export const BOUQUETS_LIST_NAME = 'bouquets';
export const CHANNELS_LIST_NAME = 'channels';
export const NOW_NEXT_LIST_NAME = 'nowNext';

// Opening the Player on a list must not repeat its requests while the stream starts.
const LIST_STALE_TIME_MS = 5 * 60_000;
const MIN_NOW_NEXT_INTERVAL_MS = 60_000;
const MAX_NOW_NEXT_INTERVAL_MS = 10 * 60_000;

export type ListQuery<Data> = ReceiverQuery<Data> & { cache: ListCache<Data> };

export function buildBouquetsQuery(kind: BouquetKind): ListQuery<Bouquet[]> {
  return {
    key: [BOUQUETS_LIST_NAME, kind],
    fetchData: (client, signal) => client.getBouquets(kind, { signal }),
    cache: createListCache(BOUQUETS_LIST_NAME, kind, bouquetListSchema),
    staleTimeMs: LIST_STALE_TIME_MS,
  };
}

export function buildChannelsQuery(bouquetRef: string): ListQuery<Channel[]> {
  return {
    key: [CHANNELS_LIST_NAME, bouquetRef],
    fetchData: (client, signal) => client.getChannels(bouquetRef, { signal }),
    cache: createListCache(CHANNELS_LIST_NAME, bouquetRef, channelListSchema),
    staleTimeMs: LIST_STALE_TIME_MS,
  };
}

export function buildNowNextQuery(bouquetRef: string): ListQuery<NowNextListing> {
  return {
    key: [NOW_NEXT_LIST_NAME, bouquetRef],
    fetchData: (client, signal) => client.getNowNext(bouquetRef, { signal }),
    cache: createListCache(NOW_NEXT_LIST_NAME, bouquetRef, nowNextListingSchema),
    staleTimeMs: MIN_NOW_NEXT_INTERVAL_MS,
    refetchIntervalMs: getNowNextIntervalMs,
  };
}

/** The time from the response to the end of its first event, within the interval limits. */
export function getNowNextIntervalMs({ data, fetchedAtMs }: CacheEntry<NowNextListing>): number {
  const receiverTimeMs = fetchedAtMs + (data.clockOffsetMs ?? 0);
  let intervalMs = MAX_NOW_NEXT_INTERVAL_MS;
  for (const { now } of data.entries) {
    if (now) intervalMs = Math.min(intervalMs, now.endMs - receiverTimeMs);
  }
  return Math.max(intervalMs, MIN_NOW_NEXT_INTERVAL_MS);
}
