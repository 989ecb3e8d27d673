import type { BouquetKind } from '@/enigma2/types';
import { getRemoteNumber, type BouquetChannel } from '@/features/channels/bouquet-channel';

import { buildSearchIndex, findMatches, type SearchIndex } from './search-index';

export interface ChannelIndex {
  /** A channel that is in several bouquets has the entry of the first. */
  byServiceKey: Map<string, BouquetChannel>;
  /** Dreambox numbers each bouquet from 1, so a number can have several entries. */
  byNumber: Map<number, BouquetChannel[]>;
  byName: SearchIndex<BouquetChannel>;
}

function indexByServiceKey(entries: BouquetChannel[]): Map<string, BouquetChannel> {
  const byServiceKey = new Map<string, BouquetChannel>();
  for (const entry of entries) {
    const { serviceKey } = entry.channel;
    if (!byServiceKey.has(serviceKey)) byServiceKey.set(serviceKey, entry);
  }
  return byServiceKey;
}

export function buildChannelIndex(directory: BouquetChannel[], kind: BouquetKind): ChannelIndex {
  const entries = directory.filter(({ bouquet }) => bouquet.kind === kind);
  const byNumber = new Map<number, BouquetChannel[]>();
  for (const entry of entries) {
    const number = getRemoteNumber(entry.channel, entry.bouquet);
    if (number !== null) byNumber.set(number, [...(byNumber.get(number) ?? []), entry]);
  }
  const byServiceKey = indexByServiceKey(entries);
  const byName = buildSearchIndex([...byServiceKey.values()], ({ channel }) => channel.name);
  return { byServiceKey, byNumber, byName };
}

/** A number finds the channel that has it, before the channels with that number in their name. */
export function findChannels(index: ChannelIndex, query: string): BouquetChannel[] {
  const nameMatches = findMatches(index.byName, query);
  const numberMatches = /^\s*\d+\s*$/.test(query) && index.byNumber.get(Number(query));
  if (!numberMatches) return nameMatches;
  return [...indexByServiceKey(numberMatches.concat(nameMatches)).values()];
}
