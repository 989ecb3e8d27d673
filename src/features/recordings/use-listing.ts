import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import type { RecordingListing } from '@/enigma2/types';
import { PICON_KEY } from '@/features/channels/use-channel-picon';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';
import {
  useCachedReceiverQuery,
  type ReceiverQueryResult,
} from '@/features/receivers/use-cached-receiver-query';

import { buildListingQuery, LOCATIONS_QUERY, RECORDINGS_KEY } from './recording-queries';
import { invalidateCachedRecordings } from './use-cached-recordings';

/** One directory, requested when it or its tab is opened and never polled. */
export function useListing(
  receiverId: string,
  directory: string,
): ReceiverQueryResult<RecordingListing> {
  const queryClient = useQueryClient();
  const result = useCachedReceiverQuery(buildListingQuery(directory), receiverId);
  const listing = result.status === 'ready' ? result.data : null;

  useFocusEffect(
    useCallback(() => {
      const queryKey = getReceiverQueryKey(receiverId, RECORDINGS_KEY);
      queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, receiverId]),
  );

  useEffect(() => {
    if (listing) invalidateCachedRecordings(queryClient, receiverId);
  }, [queryClient, receiverId, listing]);

  async function refresh(): Promise<void> {
    await result.refresh();
    for (const key of [LOCATIONS_QUERY.key, [PICON_KEY]]) {
      queryClient.invalidateQueries({ queryKey: getReceiverQueryKey(receiverId, ...key) });
    }
  }

  return { ...result, refresh };
}
