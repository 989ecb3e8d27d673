import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import type { RecordingListing } from '@/enigma2/types';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';
import {
  useCachedReceiverQuery,
  type ReceiverQueryResult,
} from '@/features/receivers/use-cached-receiver-query';

import { buildListingQuery, RECORDINGS_KEY } from './recording-queries';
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

  return result;
}
