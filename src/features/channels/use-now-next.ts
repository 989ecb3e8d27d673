import { useNow } from '@/components/use-now';
import type { NowNextListing } from '@/enigma2/types';
import { useCachedReceiverQuery } from '@/features/receivers/use-cached-receiver-query';

import { buildNowNextQuery } from './channel-queries';

interface NowNextState {
  listing: NowNextListing | undefined;
  /** The time on the receiver's clock. */
  nowMs: number;
}

export function useNowNext(receiverId: string, bouquetRef: string | null): NowNextState {
  const result = useCachedReceiverQuery(
    bouquetRef === null ? null : buildNowNextQuery(bouquetRef),
    receiverId,
  );
  const listing = result.status === 'ready' ? result.data : undefined;
  const nowMs = useNow() + (listing?.clockOffsetMs ?? 0);
  return { listing, nowMs };
}
