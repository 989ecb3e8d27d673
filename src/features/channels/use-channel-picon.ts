import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { isReceiverError } from '@/enigma2/receiver-error';
import type { Channel } from '@/enigma2/types';
import type { ReceiverManager } from '@/features/receivers/receiver-manager';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';
import { usePiconSource } from '@/features/receivers/use-picon-source';
import { useReceiverManager } from '@/features/receivers/use-receivers';

import { deletePiconPath, readPiconPath, writePiconPath } from './picon-path-table';

/** Invalidating these queries lets the picons that failed load again. */
export const PICON_KEY = 'picon';

interface ChannelPiconState {
  source: ReturnType<typeof usePiconSource>['source'];
  reportFailure: () => void;
}

async function resolvePiconPath(
  { database, getClient }: ReceiverManager,
  receiverId: string,
  channel: Channel,
  signal: AbortSignal,
): Promise<string | null> {
  if (!channel.needsPiconLookup) return channel.piconPath;
  const storedPath = await readPiconPath(database, receiverId, channel.serviceKey);
  if (storedPath !== null) return storedPath;

  const client = await getClient(receiverId);
  const piconPath = await client.findPiconPath(channel, { signal }).catch((error: unknown) => {
    if (isReceiverError(error, 'cancelled')) throw error;
    return null;
  });
  if (piconPath !== null) await writePiconPath(database, receiverId, channel.serviceKey, piconPath);
  return piconPath;
}

/**
 * The image source of a channel's picon; null while it is unknown and after it failed.
 * expo-image has its own connection pool on both platforms, so picons never queue before a list.
 */
export function useChannelPicon(receiverId: string, channel: Channel): ChannelPiconState {
  const manager = useReceiverManager();
  const queryClient = useQueryClient();
  const queryKey = getReceiverQueryKey(
    receiverId,
    PICON_KEY,
    channel.serviceKey,
    channel.piconPath,
  );
  const { data: piconPath = null } = useQuery({
    queryKey,
    queryFn: ({ signal }) => resolvePiconPath(manager, receiverId, channel, signal),
    initialData: channel.needsPiconLookup ? undefined : channel.piconPath,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const { source, isVerified } = usePiconSource(receiverId, piconPath);
  // Before the address is verified, a failure means only that the image cache lacks the picon.
  const [uncachedUri, setUncachedUri] = useState<string>();

  function reportFailure(): void {
    if (!isVerified) return setUncachedUri(source?.uri);
    queryClient.setQueryData(queryKey, null);
    deletePiconPath(manager.database, receiverId, channel.serviceKey).catch((error: unknown) =>
      manager.log.write('app', 'Deleting a picon path failed', error),
    );
  }

  return { source: !isVerified && source?.uri === uncachedUri ? null : source, reportFailure };
}
