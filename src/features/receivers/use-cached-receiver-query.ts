import { skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useState } from 'react';

import { buildReceiverQueryOptions, type ReceiverQuery } from './receiver-query';
import { isUnreachableError } from './receiver-status';
import { useActiveReceiverId, useReceiverFailure, useReceiverManager } from './use-receivers';

export interface RefreshControls {
  refresh(): Promise<void>;
  /** True only during `refresh`, not during a refresh behind the cached rows. */
  isRefreshing: boolean;
}

export interface ReadyResult<Data> extends RefreshControls {
  status: 'ready';
  data: Data;
  fetchedAtMs: number;
  /** Why `data` may be out of date. */
  error: Error | null;
  isOffline: boolean;
}

export type PendingResult = RefreshControls &
  ({ status: 'noReceiver' } | { status: 'loading' } | { status: 'failed'; error: Error });

export type ReceiverQueryResult<Data> = ReadyResult<Data> | PendingResult;

/** A null `query` stays loading. `requestedReceiverId` defaults to the active receiver. */
export function useCachedReceiverQuery<Data>(
  query: ReceiverQuery<Data> | null,
  requestedReceiverId?: string | null,
): ReceiverQueryResult<Data> {
  const manager = useReceiverManager();
  const activeReceiverId = useActiveReceiverId();
  const receiverId = requestedReceiverId === undefined ? activeReceiverId : requestedReceiverId;
  const receiverFailure = useReceiverFailure(receiverId);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const isEnabled = query !== null && receiverId !== null;
  const options: UseQueryOptions<Data> = isEnabled
    ? buildReceiverQueryOptions(manager, receiverId, query)
    : { queryKey: ['disabled'], queryFn: skipToken };
  const {
    data,
    dataUpdatedAt,
    error: queryError,
    refetch,
  } = useQuery({
    ...options,
    // A refresh that changes nothing but `dataUpdatedAt` must not rerender the list.
    notifyOnChangeProps: ['data', 'error'],
  });

  async function refresh(): Promise<void> {
    if (!isEnabled) return;
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  const controls = { refresh, isRefreshing };
  if (receiverId === null) return { ...controls, status: 'noReceiver' };
  if (data === undefined) {
    return queryError
      ? { ...controls, status: 'failed', error: queryError }
      : { ...controls, status: 'loading' };
  }
  const error = queryError ?? (isUnreachableError(receiverFailure) ? receiverFailure : null);
  const isOffline = isUnreachableError(error);
  return { ...controls, status: 'ready', data, fetchedAtMs: dataUpdatedAt, error, isOffline };
}
