import { useState } from 'react';

import type { EpgListing } from '@/enigma2/types';
import { useDebouncedValue } from '@/features/channels/use-debounced-value';
import {
  useCachedReceiverQuery,
  type ReceiverQueryResult,
} from '@/features/receivers/use-cached-receiver-query';

const DEBOUNCE_MS = 350;
const MIN_TEXT_LENGTH = 2;
const STALE_TIME_MS = 60_000;

interface EpgSearch {
  /** The latest response, which stays while the next one is pending. */
  listing: EpgListing | undefined;
  /** Null when `query` is too short to send. */
  request: ReceiverQueryResult<EpgListing> | null;
}

/** Searches the receiver's EPG for titles once typing pauses. */
export function useEpgSearch(receiverId: string, query: string): EpgSearch {
  const text = query.trim();
  const isSettled = useDebouncedValue(text, DEBOUNCE_MS) === text;
  const isLongEnough = text.length >= MIN_TEXT_LENGTH;
  const result = useCachedReceiverQuery(
    isSettled && isLongEnough
      ? {
          key: ['epgSearch', text],
          fetchData: (client, signal) => client.searchEpg(text, { signal }),
          staleTimeMs: STALE_TIME_MS,
        }
      : null,
    receiverId,
  );

  const [listing, setListing] = useState<EpgListing>();
  if (result.status === 'ready' && result.data !== listing) setListing(result.data);

  return { listing, request: isLongEnough ? result : null };
}
