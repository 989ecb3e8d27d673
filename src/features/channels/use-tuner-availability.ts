import { isPlayableKind } from '@/enigma2/channel-kind';
import type { Channel } from '@/enigma2/types';
import { usePlayingServiceRef } from '@/features/now-playing/use-now-playing';
import {
  useCachedReceiverQuery,
  type ReceiverQueryResult,
} from '@/features/receivers/use-cached-receiver-query';

import { useChannels } from './use-channels';

export const UNTUNABLE_SERVICES_KEY = 'untunableServices';
const POLL_INTERVAL_MS = 30_000;

/** The service keys of the bouquet for which the receiver has no tuner. */
export function useUntunableServiceKeys(
  receiverId: string,
  bouquetRef: string | null,
  staleTimeMs: number = POLL_INTERVAL_MS,
): ReceiverQueryResult<string[]> {
  // The receiver answers as if this stream were closed, so a zap does not change the result.
  const playingServiceRef = usePlayingServiceRef(receiverId);

  return useCachedReceiverQuery(
    bouquetRef === null
      ? null
      : {
          key: [UNTUNABLE_SERVICES_KEY, bouquetRef],
          fetchData: (client, signal) =>
            client.getUntunableServiceKeys(bouquetRef, playingServiceRef, { signal }),
          staleTimeMs,
          refetchIntervalMs: POLL_INTERVAL_MS,
        },
    receiverId,
  );
}

/** The channels of the bouquet that can play now. Empty until the receiver has answered. */
export function useTunableChannels(receiverId: string, bouquetRef: string | null): Channel[] {
  const channels = useChannels(receiverId, bouquetRef);
  const untunable = useUntunableServiceKeys(receiverId, bouquetRef, 0);
  if (channels.status !== 'ready' || untunable.status !== 'ready') return [];

  const untunableServiceKeys = new Set(untunable.data);
  return channels.data.filter(
    ({ kind, serviceKey }) => isPlayableKind(kind) && !untunableServiceKeys.has(serviceKey),
  );
}
