import { useState } from 'react';

import { useNow } from '@/components/use-now';
import type { NowNextListing } from '@/enigma2/types';
import type { ReceiverQueryResult } from '@/features/receivers/use-cached-receiver-query';

import { createTimeline, isTimelineCurrent, type Timeline } from './guide-timeline';

export interface GuideClock {
  /** The time on the receiver's clock, by which its events and timers run. */
  nowMs: number;
  timeline: Timeline;
}

/** Null until the first `nowNext` has loaded or failed. The offset persists across bouquets. */
export function useGuideClock(nowNext: ReceiverQueryResult<NowNextListing>): GuideClock | null {
  const deviceNowMs = useNow();
  const [lastOffsetMs, setLastOffsetMs] = useState<number | null>(null);
  const [timeline, setTimeline] = useState<Timeline | null>(null);

  const knownOffsetMs =
    (nowNext.status === 'ready' ? nowNext.data.clockOffsetMs : null) ?? lastOffsetMs;
  if (knownOffsetMs !== lastOffsetMs) setLastOffsetMs(knownOffsetMs);
  if (timeline === null && nowNext.status === 'loading') return null;

  const nowMs = deviceNowMs + (knownOffsetMs ?? 0);
  if (timeline === null || !isTimelineCurrent(timeline, nowMs)) {
    setTimeline(createTimeline(nowMs));
    return null;
  }
  return { nowMs, timeline };
}
