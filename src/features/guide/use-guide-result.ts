import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { Channel } from '@/enigma2/types';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';
import { isUnreachableError } from '@/features/receivers/receiver-status';
import type { ReadyResult } from '@/features/receivers/use-cached-receiver-query';
import { activeTimersQuery } from '@/features/timers/timers-query';

import { GUIDE_QUERY_NAME } from './guide-window-query';
import type { GuideWindows } from './use-guide-windows';

/** The channels and their windows as one result, for the shared list states. */
export function useGuideResult(
  receiverId: string,
  channels: ReadyResult<Channel[]>,
  windows: GuideWindows,
): ReadyResult<Channel[]> {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const error = windows.error ?? channels.error;

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([
      channels.refresh(),
      ...[[GUIDE_QUERY_NAME], activeTimersQuery.key].map((key) =>
        queryClient.invalidateQueries({ queryKey: getReceiverQueryKey(receiverId, ...key) }),
      ),
    ]);
    setIsRefreshing(false);
  }

  return {
    ...channels,
    error,
    isOffline: isUnreachableError(error),
    fetchedAtMs: windows.fetchedAtMs ?? channels.fetchedAtMs,
    refresh,
    isRefreshing,
  };
}
