import type { SqlExecutor } from '@/database/database';
import type { ReceiverClient } from '@/enigma2/receiver-client';

import { buildBouquetsQuery, buildChannelsQuery, type ListQuery } from './channel-queries';
import { bouquetKindSchema } from './list-schemas';

const MAX_LIST_AGE_MS = 24 * 60 * 60_000;

interface FillContext {
  database: SqlExecutor;
  receiverId: string;
  client: ReceiverClient;
  signal: AbortSignal;
}

async function loadList<Data>(
  { database, receiverId, client, signal }: FillContext,
  query: ListQuery<Data>,
): Promise<Data> {
  const entry = await query.cache.read(database, receiverId);
  if (entry && Date.now() - entry.fetchedAtMs < MAX_LIST_AGE_MS) return entry.data;
  const data = await query.fetchData(client, signal);
  await query.cache.write(database, receiverId, { data, fetchedAtMs: Date.now() });
  return data;
}

/** Caches every bouquet that is missing or a day old, with one request at a time. */
export async function fillChannelCache(context: FillContext): Promise<void> {
  const bouquetRefs = new Set<string>();
  for (const kind of bouquetKindSchema.options) {
    const bouquets = await loadList(context, buildBouquetsQuery(kind));
    for (const { reference } of bouquets) bouquetRefs.add(reference);
  }
  // The iteration also visits the sub-bouquets that it adds, each once.
  for (const bouquetRef of bouquetRefs) {
    const channels = await loadList(context, buildChannelsQuery(bouquetRef));
    for (const { kind, serviceRef } of channels) {
      if (kind === 'bouquet') bouquetRefs.add(serviceRef);
    }
  }
}
