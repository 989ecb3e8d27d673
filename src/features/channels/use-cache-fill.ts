import { useQueryClient } from '@tanstack/react-query';

import { useDatabase } from '@/database/database-context';
import type { ReceiverClient } from '@/enigma2/receiver-client';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';
import {
  useCachedReceiverQuery,
  type ReceiverQueryResult,
} from '@/features/receivers/use-cached-receiver-query';

import { fillListCache, type CacheFill } from './fill-list-cache';

export const CACHE_FILL_KEY = 'cacheFill';
const STALE_TIME_MS = 5 * 60_000;
const PUBLISH_INTERVAL_MS = 2000;

/** Runs `fill` in the background. The query `readerKey` rereads the cache as it fills. */
export function useCacheFill(
  receiverId: string,
  fill: CacheFill,
  readerKey: string,
): ReceiverQueryResult<null> {
  const database = useDatabase();
  const queryClient = useQueryClient();

  function invalidateReader(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: getReceiverQueryKey(receiverId, readerKey) });
  }

  async function runFill(client: ReceiverClient, signal: AbortSignal): Promise<null> {
    const interval = setInterval(invalidateReader, PUBLISH_INTERVAL_MS);
    await fillListCache(fill, { database, receiverId, client, signal }).finally(() => {
      clearInterval(interval);
      return invalidateReader();
    });
    return null;
  }

  return useCachedReceiverQuery(
    { key: [CACHE_FILL_KEY, readerKey], fetchData: runFill, staleTimeMs: STALE_TIME_MS },
    receiverId,
  );
}
