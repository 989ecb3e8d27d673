import { skipToken, useQuery } from '@tanstack/react-query';

import type { Database } from '@/database/database';
import { useDatabase } from '@/database/database-context';
import type { Channel } from '@/enigma2/types';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';
import type { ReceiverQueryResult } from '@/features/receivers/use-cached-receiver-query';

import type { BouquetChannel } from './bouquet-channel';
import { CHANNEL_CACHE_FILL, readChannelDirectory } from './channel-directory';
import { useCacheFill } from './use-cache-fill';

const DIRECTORY_KEY = 'channelDirectory';
// Every logo in a list of recordings observes the directory; a new row must not reread it.
const DIRECTORY_STALE_TIME_MS = 60_000;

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
  return useCacheFill(receiverId, CHANNEL_CACHE_FILL, DIRECTORY_KEY);
}
