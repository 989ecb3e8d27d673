import { z } from 'zod';

import { createListCache } from '@/features/channels/list-cache';
import type { ReceiverQuery } from '@/features/receivers/receiver-query';

import { isActiveTimer, type ActiveTimer } from './event-timer';

const LIST_NAME = 'timers';
// Timers start, end and are edited on the receiver without notice.
const REFETCH_INTERVAL_MS = 60_000;

const activeTimerSchema: z.ZodType<ActiveTimer> = z.object({
  serviceRef: z.string(),
  serviceKey: z.string(),
  channelName: z.string(),
  name: z.string(),
  eventId: z.number().nullable(),
  startMs: z.number(),
  endMs: z.number(),
  state: z.enum(['waiting', 'running']),
  isRecording: z.boolean(),
  isRepeating: z.boolean(),
  fileStem: z.string().nullable(),
});

export const activeTimersQuery: ReceiverQuery<ActiveTimer[]> = {
  key: [LIST_NAME],
  fetchData: async (client, signal) => (await client.getTimers({ signal })).filter(isActiveTimer),
  cache: createListCache(LIST_NAME, 'active', z.array(activeTimerSchema)),
  refetchIntervalMs: REFETCH_INTERVAL_MS,
};
