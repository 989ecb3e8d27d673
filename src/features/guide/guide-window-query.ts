import type { EpgListing, EpgWindow } from '@/enigma2/types';
import type { ReceiverQuery } from '@/features/receivers/receiver-query';

import { HISTORY_MS } from './guide-timeline';
import { pruneGuideWindows, readGuideWindow, writeGuideWindow } from './guide-window-table';

export const GUIDE_QUERY_NAME = 'guide';
const STALE_TIME_MS = 10 * 60_000;

export function buildGuideWindowQuery(
  bouquetRef: string,
  window: EpgWindow,
): ReceiverQuery<EpgListing> {
  return {
    key: [GUIDE_QUERY_NAME, bouquetRef, window.startMs],
    fetchData: (client, signal) => client.getBouquetEpg(bouquetRef, window, { signal }),
    cache: {
      read: (database, receiverId) => readGuideWindow(database, { receiverId, bouquetRef, window }),
      async write(transaction, receiverId, entry) {
        const receiverTimeMs = entry.fetchedAtMs + (entry.data.clockOffsetMs ?? 0);
        await writeGuideWindow(transaction, { receiverId, bouquetRef, window }, entry);
        await pruneGuideWindows(transaction, receiverId, receiverTimeMs - HISTORY_MS);
      },
    },
    staleTimeMs: STALE_TIME_MS,
  };
}
