import type { EpgEvent } from '@/enigma2/types';
import type { BouquetChannel } from '@/features/channels/bouquet-channel';

import type { ChannelIndex } from './channel-index';
import { buildSearchIndex, findMatches, MAX_RESULT_COUNT, type SearchIndex } from './search-index';

export interface Programme extends BouquetChannel {
  event: EpgEvent;
}

export function getEventKey({ serviceKey, startMs }: EpgEvent): string {
  return `${serviceKey}:${startMs}`;
}

/** Indexes the `events` on the channels of `channelIndex`; the others cannot be watched. */
export function buildProgrammeIndex(
  events: EpgEvent[],
  channelIndex: ChannelIndex,
): SearchIndex<Programme> {
  const programmes = events.flatMap((event) => {
    const entry = channelIndex.byServiceKey.get(event.serviceKey);
    return entry ? { channel: entry.channel, bouquet: entry.bouquet, event } : [];
  });
  return buildSearchIndex(programmes, ({ event }) => event.title);
}

/** The matches that have not ended at `nowMs`, each once and the earliest first. */
export function findProgrammes(
  indexes: SearchIndex<Programme>[],
  query: string,
  nowMs: number,
): Programme[] {
  const matches = indexes.flatMap((index) =>
    findMatches(index, query)
      .filter(({ event }) => event.endMs > nowMs)
      .slice(0, MAX_RESULT_COUNT + 1),
  );
  const matchesByKey = new Map(matches.map((match) => [getEventKey(match.event), match]));
  return [...matchesByKey.values()].sort(
    (first, second) => first.event.startMs - second.event.startMs,
  );
}
