import type { SqlExecutor } from '@/database/database';
import { isPlayableKind } from '@/enigma2/channel-kind';
import { getServiceKey } from '@/enigma2/service-reference';
import type { Bouquet } from '@/enigma2/types';

import { createSubBouquet, type BouquetChannel } from './bouquet-channel';
import { BOUQUETS_LIST_NAME, CHANNELS_LIST_NAME } from './channel-queries';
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
