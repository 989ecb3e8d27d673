import { useCachedReceiverQuery } from '@/features/receivers/use-cached-receiver-query';

import type { ActiveTimer } from './event-timer';
import { activeTimersQuery } from './timers-query';

const NO_TIMERS: ActiveTimer[] = [];

/** Empty until the cache or the receiver has answered. */
export function useActiveTimers(receiverId: string): ActiveTimer[] {
  const result = useCachedReceiverQuery(activeTimersQuery, receiverId);
  return result.status === 'ready' ? result.data : NO_TIMERS;
}
