import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useDatabase } from '@/database/database-context';
import type { Recording } from '@/enigma2/types';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';
import {
  useCachedReceiverQuery,
  type ReceiverQueryResult,
} from '@/features/receivers/use-cached-receiver-query';

import { fillRecordingCache, readCachedRecordings } from './recording-queries';

const CACHED_RECORDINGS_KEY = 'cachedRecordings';
const FILL_STALE_TIME_MS = 5 * 60_000;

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
  const database = useDatabase();
  const queryClient = useQueryClient();

  return useCachedReceiverQuery(
    {
      key: ['recordingCacheFill'],
      fetchData: (client, signal) =>
        fillRecordingCache(database, receiverId, client, signal)
          .then(() => null)
          .finally(() => invalidateCachedRecordings(queryClient, receiverId)),
      staleTimeMs: FILL_STALE_TIME_MS,
    },
    receiverId,
  );
}
