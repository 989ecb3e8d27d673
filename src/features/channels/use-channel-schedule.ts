import { useNow } from '@/components/use-now';
import type { Channel, EpgListing } from '@/enigma2/types';
import type { ReceiverQuery } from '@/features/receivers/receiver-query';
import { useCachedReceiverQuery } from '@/features/receivers/use-cached-receiver-query';

import { getSchedule, listNowNextEvents, type Schedule } from './event-timing';
import { useDebouncedValue } from './use-debounced-value';
import { useNowNext } from './use-now-next';

const UPCOMING_EVENT_COUNT = 3;
const ZAP_DEBOUNCE_MS = 600;
const SCHEDULE_LENGTH_MS = 12 * 60 * 60_000;
const SCHEDULE_REFRESH_MS = 10 * 60_000;

interface ChannelSchedule extends Schedule {
  /** The time on the receiver's clock. */
  nowMs: number;
}

function buildScheduleQuery(serviceRef: string, clockOffsetMs: number): ReceiverQuery<EpgListing> {
  return {
    key: ['schedule', serviceRef],
    fetchData: (client, signal) => {
      const startMs = Date.now() + clockOffsetMs;
      const window = { startMs, endMs: startMs + SCHEDULE_LENGTH_MS };
      return client.getServiceEpg(serviceRef, window, { signal });
    },
    staleTimeMs: SCHEDULE_REFRESH_MS,
    refetchIntervalMs: SCHEDULE_REFRESH_MS,
  };
}

/** Answers from the bouquet's now/next at once, and from the channel's own EPG once it loads. */
export function useChannelSchedule(
  receiverId: string,
  channel: Channel,
  bouquetRef: string | null,
): ChannelSchedule {
  const { listing } = useNowNext(receiverId, bouquetRef);
  const isSettled = useDebouncedValue(channel.serviceRef, ZAP_DEBOUNCE_MS) === channel.serviceRef;
  const result = useCachedReceiverQuery(
    isSettled ? buildScheduleQuery(channel.serviceRef, listing?.clockOffsetMs ?? 0) : null,
    receiverId,
  );
  const serviceListing = result.status === 'ready' ? result.data : undefined;
  const nowMs = useNow() + (listing?.clockOffsetMs ?? serviceListing?.clockOffsetMs ?? 0);

  const entry = listing?.entries.find(({ serviceKey }) => serviceKey === channel.serviceKey);
  const bouquetSchedule = getSchedule(listNowNextEvents(entry), nowMs);
  const serviceSchedule = getSchedule(serviceListing?.events ?? [], nowMs);
  const { upcoming } = serviceSchedule.upcoming.length > 0 ? serviceSchedule : bouquetSchedule;

  return {
    now: bouquetSchedule.now ?? serviceSchedule.now,
    upcoming: upcoming.slice(0, UPCOMING_EVENT_COUNT),
    nowMs,
  };
}
