import type { EpgEvent } from '@/enigma2/types';
import type { BouquetChannel } from '@/features/channels/bouquet-channel';
import { getEventKey } from '@/features/channels/event-timing';

import type { ChannelIndex } from './channel-index';
import { buildSearchIndex, filterIndex, MAX_RESULT_COUNT, type SearchIndex } from './search-index';

export interface Programme extends BouquetChannel {
  event: EpgEvent;
}

function compareStarts(first: Programme, second: Programme): number {
  return first.event.startMs - second.event.startMs;
}

/** Indexes, in start order, the `events` on the channels of `channelIndex`. */
export function buildProgrammeIndex(
  events: EpgEvent[],
  channelIndex: ChannelIndex,
): SearchIndex<Programme> {
  const programmes = events.flatMap((event) => {
    const entry = channelIndex.byServiceKey.get(event.serviceKey);
    return entry ? { channel: entry.channel, bouquet: entry.bouquet, event } : [];
  });
  return buildSearchIndex(programmes.sort(compareStarts), ({ event }) => event.title);
}

/** The earliest matches that have not ended, each once. Stops beyond `MAX_RESULT_COUNT`. */
export function findProgrammes(
  indexes: SearchIndex<Programme>[],
  query: string,
  nowMs: number,
): Programme[] {
  const matchesByKey = new Map<string, Programme>();
  for (const index of indexes) {
    let matchCount = 0;
    for (const { item } of filterIndex(index, query)) {
      if (item.event.endMs <= nowMs) continue;
      matchesByKey.set(getEventKey(item.event), item);
      if (++matchCount > MAX_RESULT_COUNT) break;
    }
  }
  return [...matchesByKey.values()].sort(compareStarts);
}
