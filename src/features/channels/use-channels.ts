import type { Channel } from '@/enigma2/types';
import {
  useCachedReceiverQuery,
  type ReceiverQueryResult,
} from '@/features/receivers/use-cached-receiver-query';

import { buildChannelsQuery } from './channel-queries';

/** Every entry of the bouquet, including markers and sub-bouquets. */
export function useChannels(
  receiverId: string | null,
  bouquetRef: string | null,
): ReceiverQueryResult<Channel[]> {
  return useCachedReceiverQuery(
    bouquetRef === null ? null : buildChannelsQuery(bouquetRef),
    receiverId,
  );
}
