import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDatabase } from '@/database/database-context';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';
import {
  useCachedReceiverQuery,
  type ReceiverQueryResult,
} from '@/features/receivers/use-cached-receiver-query';

import type { BouquetChannel } from './bouquet-channel';
import { readChannelDirectory } from './channel-directory';
import { fillChannelCache } from './fill-channel-cache';

const DIRECTORY_KEY = 'channelDirectory';
// Every logo in a list of recordings observes the directory; a new row must not reread it.
const DIRECTORY_STALE_TIME_MS = 60_000;

/** The playable channels of all cached bouquets; undefined while they are read. */
export function useChannelDirectory(receiverId: string | null): BouquetChannel[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: getReceiverQueryKey(receiverId ?? '', DIRECTORY_KEY),
    queryFn: receiverId === null ? skipToken : () => readChannelDirectory(database, receiverId),
    staleTime: DIRECTORY_STALE_TIME_MS,
  }).data;
}

/** Adds the bouquets that were never opened to the directory, in the background. */
export function useChannelCacheFill(receiverId: string): ReceiverQueryResult<null> {
  const database = useDatabase();
  const queryClient = useQueryClient();

  return useCachedReceiverQuery(
    {
      key: ['channelCacheFill'],
      fetchData: (client, signal) =>
        fillChannelCache({ database, receiverId, client, signal })
          .then(() => null)
          .finally(() =>
            queryClient.invalidateQueries({
              queryKey: getReceiverQueryKey(receiverId, DIRECTORY_KEY),
            }),
          ),
    },
    receiverId,
  );
}
