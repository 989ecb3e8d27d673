import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';
import type { RefreshControls } from '@/features/receivers/use-cached-receiver-query';
import { useIsReceiverOffline } from '@/features/receivers/use-receivers';

import { BOUQUETS_LIST_NAME, NOW_NEXT_LIST_NAME } from './channel-queries';
import { CACHE_FILL_KEY } from './use-cache-fill';
import { PICON_KEY } from './use-channel-picon';
import { UNTUNABLE_SERVICES_KEY } from './use-tuner-availability';

/** Extends the refresh of a bouquet's channels to all that is shown with them. */
export function useBouquetRefresh(
  receiverId: string,
  bouquetRef: string,
  channels: RefreshControls,
): () => Promise<void> {
  const queryClient = useQueryClient();
  const isOffline = useIsReceiverOffline(receiverId);

  // Picons that failed as the connection dropped load again when it is back.
  useEffect(() => {
    if (!isOffline) return;
    return () => {
      queryClient.invalidateQueries({ queryKey: getReceiverQueryKey(receiverId, PICON_KEY) });
    };
  }, [isOffline, queryClient, receiverId]);

  return async () => {
    await channels.refresh();
    const dependentKeys = [
      [BOUQUETS_LIST_NAME],
      [NOW_NEXT_LIST_NAME, bouquetRef],
      [UNTUNABLE_SERVICES_KEY, bouquetRef],
      [PICON_KEY],
      [CACHE_FILL_KEY],
    ];
    for (const key of dependentKeys) {
      queryClient.invalidateQueries({ queryKey: getReceiverQueryKey(receiverId, ...key) });
    }
  };
}
