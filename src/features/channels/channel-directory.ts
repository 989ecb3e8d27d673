import type { SqlExecutor } from '@/database/database';
import { isPlayableKind } from '@/enigma2/channel-kind';
import { getServiceKey } from '@/enigma2/service-reference';
import type { Bouquet } from '@/enigma2/types';

import { createSubBouquet, type BouquetChannel } from './bouquet-channel';
import {
  BOUQUETS_LIST_NAME,
  buildBouquetsQuery,
  buildChannelsQuery,
  CHANNELS_LIST_NAME,
} from './channel-queries';
import type { CacheFill, ListLoader } from './fill-list-cache';
import { readCachedLists } from './list-cache';
import { bouquetKindSchema, bouquetListSchema, channelListSchema } from './list-schemas';

/** The playable channels of every cached bouquet and sub-bouquet, in the receiver's order. */
export async function readChannelDirectory(
  database: SqlExecutor,
  receiverId: string,
): Promise<BouquetChannel[]> {
  const [bouquetLists, channelLists] = await Promise.all([
    readCachedLists(database, receiverId, BOUQUETS_LIST_NAME, bouquetListSchema),
    readCachedLists(database, receiverId, CHANNELS_LIST_NAME, channelListSchema),
  ]);
  const directory: BouquetChannel[] = [];

  function addBouquet(bouquet: Bouquet): void {
    const channels = channelLists.get(bouquet.reference) ?? [];
    // Sub-bouquets can contain each other, so each list is visited once.
    channelLists.delete(bouquet.reference);
    for (const channel of channels) {
      if (channel.kind === 'bouquet') addBouquet(createSubBouquet({ channel, bouquet }));
      else if (isPlayableKind(channel.kind)) directory.push({ channel, bouquet });
    }
  }

  bouquetKindSchema.options.flatMap((kind) => bouquetLists.get(kind) ?? []).forEach(addBouquet);
  return directory;
}

export async function findCachedChannel(
  database: SqlExecutor,
  receiverId: string,
  serviceRef: string,
): Promise<BouquetChannel | null> {
  const serviceKey = getServiceKey(serviceRef);
  const directory = await readChannelDirectory(database, receiverId);
  return directory.find(({ channel }) => channel.serviceKey === serviceKey) ?? null;
}

async function loadAllBouquets(loadList: ListLoader): Promise<void> {
  const bouquetRefs = new Set<string>();
  for (const kind of bouquetKindSchema.options) {
    const bouquets = await loadList(buildBouquetsQuery(kind));
    for (const { reference } of bouquets ?? []) bouquetRefs.add(reference);
  }
  // The iteration also visits the sub-bouquets that it adds, each once.
  for (const bouquetRef of bouquetRefs) {
    const channels = await loadList(buildChannelsQuery(bouquetRef));
    for (const { kind, serviceRef } of channels ?? []) {
      if (kind === 'bouquet') bouquetRefs.add(serviceRef);
    }
  }
}

export const CHANNEL_CACHE_FILL: CacheFill = {
  maxAgeMs: 24 * 60 * 60_000,
  loadLists: loadAllBouquets,
};
