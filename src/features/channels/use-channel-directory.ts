import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Database } from '@/database/database';
import { useDatabase } from '@/database/database-context';
import type { ReceiverClient } from '@/enigma2/receiver-client';
import type { Channel } from '@/enigma2/types';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';
import {
  useCachedReceiverQuery,
  type ReceiverQueryResult,
} from '@/features/receivers/use-cached-receiver-query';

import type { BouquetChannel } from './bouquet-channel';
import { readChannelDirectory } from './channel-directory';
import { fillChannelCache } from './fill-channel-cache';

const DIRECTORY_KEY = 'channelDirectory';
/** Invalidating this query also renews the directory. */
export const FILL_KEY = 'channelCacheFill';
// Every logo in a list of recordings observes the directory; a new row must not reread it.
const DIRECTORY_STALE_TIME_MS = 60_000;
const FILL_STALE_TIME_MS = 5 * 60_000;
const FILL_PUBLISH_INTERVAL_MS = 2000;

interface IndexedDirectory {
  entries: BouquetChannel[];
  /** Of channels with the same name, the first. */
  channelsByName: Map<string, Channel>;
}

async function readIndexedDirectory(
  database: Database,
  receiverId: string,
): Promise<IndexedDirectory> {
  const entries = await readChannelDirectory(database, receiverId);
  const channelsByName = new Map<string, Channel>();
  for (const { channel } of entries) {
    if (!channelsByName.has(channel.name)) channelsByName.set(channel.name, channel);
  }
  return { entries, channelsByName };
}

function useDirectorySelection<Selection>(
  receiverId: string | null,
  select: (directory: IndexedDirectory) => Selection,
): Selection | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: getReceiverQueryKey(receiverId ?? '', DIRECTORY_KEY),
    queryFn: receiverId === null ? skipToken : () => readIndexedDirectory(database, receiverId),
    staleTime: DIRECTORY_STALE_TIME_MS,
    select,
  }).data;
}

/** The playable channels of all cached bouquets; undefined while they are read. */
export function useChannelDirectory(receiverId: string | null): BouquetChannel[] | undefined {
  return useDirectorySelection(receiverId, ({ entries }) => entries);
}

export function useChannelByName(receiverId: string | null, name: string): Channel | undefined {
  return useDirectorySelection(receiverId, ({ channelsByName }) => channelsByName.get(name));
}

/** Adds the bouquets that were never opened to the directory, in the background. */
export function useChannelCacheFill(receiverId: string): ReceiverQueryResult<null> {
  const database = useDatabase();
  const queryClient = useQueryClient();

  async function fillCache(client: ReceiverClient, signal: AbortSignal): Promise<null> {
    const publishDirectory = (): Promise<void> =>
      queryClient.invalidateQueries({ queryKey: getReceiverQueryKey(receiverId, DIRECTORY_KEY) });
    const interval = setInterval(publishDirectory, FILL_PUBLISH_INTERVAL_MS);
    await fillChannelCache({ database, receiverId, client, signal }).finally(() => {
      clearInterval(interval);
      return publishDirectory();
    });
    return null;
  }

  return useCachedReceiverQuery(
    { key: [FILL_KEY], fetchData: fillCache, staleTimeMs: FILL_STALE_TIME_MS },
    receiverId,
  );
}
