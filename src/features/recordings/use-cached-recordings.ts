import { useQuery, type QueryClient } from '@tanstack/react-query';

import { useDatabase } from '@/database/database-context';
import type { Recording } from '@/enigma2/types';
import { useCacheFill } from '@/features/channels/use-cache-fill';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';
import type { ReceiverQueryResult } from '@/features/receivers/use-cached-receiver-query';

import { readCachedRecordings, RECORDING_CACHE_FILL } from './recording-tree';

const CACHED_RECORDINGS_KEY = 'cachedRecordings';

/** The recordings of all cached directories; undefined while they are read. */
export function useCachedRecordings(receiverId: string): Recording[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: getReceiverQueryKey(receiverId, CACHED_RECORDINGS_KEY),
    queryFn: () => readCachedRecordings(database, receiverId),
  }).data;
}

export function invalidateCachedRecordings(
  queryClient: QueryClient,
  receiverId: string,
): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: getReceiverQueryKey(receiverId, CACHED_RECORDINGS_KEY),
  });
}

/** Adds the directories that were never opened to the cache, in the background. */
export function useRecordingCacheFill(receiverId: string): ReceiverQueryResult<null> {
  return useCacheFill(receiverId, RECORDING_CACHE_FILL, CACHED_RECORDINGS_KEY);
}
