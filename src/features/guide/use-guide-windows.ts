import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { EpgListing, EpgWindow, NowNextListing } from '@/enigma2/types';
import { listNowNextEvents } from '@/features/channels/event-timing';
import { useDebouncedValue } from '@/features/channels/use-debounced-value';
import { buildReceiverQueryOptions } from '@/features/receivers/receiver-query';
import { useReceiverManager } from '@/features/receivers/use-receivers';

import { indexEventsByService, type EventsByService, type GuideWindow } from './guide-cells';
import { listWindows, overlaps } from './guide-timeline';
import { buildGuideWindowQuery } from './guide-window-query';

// A fling passes several windows a second, and each costs the receiver a bouquet's EPG lookup.
const REQUEST_DEBOUNCE_MS = 150;
// A window of a large bouquet holds about a megabyte, and SQLite has a copy.
const MEMORY_TIME_MS = 60_000;

interface WindowResult {
  data: EventsByService | undefined;
  error: Error | null;
  fetchedAtMs: number;
}

export interface GuideWindows {
  windows: GuideWindow[];
  error: Error | null;
  /** Of the oldest loaded window; undefined when none is loaded. */
  fetchedAtMs: number | undefined;
}

function indexListing({ events }: EpgListing): EventsByService {
  return indexEventsByService(events);
}

function pickResults(results: UseQueryResult<EventsByService>[]): WindowResult[] {
  return results.map(({ data, error, dataUpdatedAt }) => ({
    data,
    error,
    fetchedAtMs: dataUpdatedAt,
  }));
}

/** Loads the windows that overlap `range`. `nowNext` stands in for those that are not loaded. */
export function useGuideWindows(
  receiverId: string,
  bouquetRef: string,
  range: EpgWindow,
  nowNext: NowNextListing | undefined,
): GuideWindows {
  const manager = useReceiverManager();
  const windows = listWindows(range);
  const settledRange = {
    startMs: useDebouncedValue(range.startMs, REQUEST_DEBOUNCE_MS),
    endMs: useDebouncedValue(range.endMs, REQUEST_DEBOUNCE_MS),
  };
  const results = useQueries({
    queries: windows.map((window) => ({
      ...buildReceiverQueryOptions(manager, receiverId, buildGuideWindowQuery(bouquetRef, window)),
      enabled: overlaps(window, settledRange),
      gcTime: MEMORY_TIME_MS,
      select: indexListing,
    })),
    combine: pickResults,
  });
  // React Compiler leaves this unmemoized, and each scroll step renders.
  const knownEvents = useMemo(
    () => indexEventsByService(nowNext?.entries.flatMap(listNowNextEvents) ?? []),
    [nowNext],
  );
  const fetchTimesMs = results.filter(({ data }) => data).map(({ fetchedAtMs }) => fetchedAtMs);

  return {
    windows: windows.map((window, index): GuideWindow => {
      const { data, error } = results[index] ?? {};
      if (data) return { ...window, status: 'ready', eventsByService: data };
      return { ...window, status: error ? 'failed' : 'loading', eventsByService: knownEvents };
    }),
    error: results.find(({ error }) => error)?.error ?? null,
    fetchedAtMs: fetchTimesMs.length > 0 ? Math.min(...fetchTimesMs) : undefined,
  };
}
