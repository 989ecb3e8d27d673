import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useNow } from '@/components/use-now';
import { useDatabase } from '@/database/database-context';
import type { BouquetKind, EpgListing, Recording } from '@/enigma2/types';
import type { BouquetChannel } from '@/features/channels/bouquet-channel';
import {
  useChannelCacheFill,
  useChannelDirectory,
} from '@/features/channels/use-channel-directory';
import { indexEventsByService, type EventsByService } from '@/features/guide/guide-cells';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';
import type { ReceiverQueryResult } from '@/features/receivers/use-cached-receiver-query';
import { sortRecordings } from '@/features/recordings/sort-recordings';
import { useCachedRecordings } from '@/features/recordings/use-cached-recordings';

import { readCachedEpg } from './cached-epg';
import { buildChannelIndex, findChannels } from './channel-index';
import { buildProgrammeIndex, findProgrammes, type Programme } from './programme-index';
import { buildSearchIndex, findMatches } from './search-index';
import { useEpgSearch } from './use-epg-search';

interface LiveMatches {
  channels: BouquetChannel[];
  programmes: Programme[];
}

export interface SearchResults extends Record<BouquetKind, LiveMatches> {
  recordings: Recording[];
  /** The cached events, for the channel cards. */
  eventsByService: EventsByService;
  /** The requests that can add channels or programmes. */
  liveRequests: ReceiverQueryResult<unknown>[];
  /** The time on the receiver's clock. */
  nowMs: number;
}

export function useSearchResults(receiverId: string, query: string): SearchResults {
  const database = useDatabase();
  const directory = useChannelDirectory(receiverId);
  const fillRequest = useChannelCacheFill(receiverId);
  const { data: cachedEpg } = useQuery({
    queryKey: getReceiverQueryKey(receiverId, 'cachedEpg'),
    queryFn: () => readCachedEpg(database, receiverId),
    gcTime: 0,
  });
  const { listing: receiverEpg, request: epgRequest } = useEpgSearch(receiverId, query);
  const nowMs = useNow() + (receiverEpg?.clockOffsetMs ?? cachedEpg?.clockOffsetMs ?? 0);
  const sources = { directory, cachedEpg, receiverEpg, query, nowMs };

  return {
    tv: useLiveMatches('tv', sources),
    radio: useLiveMatches('radio', sources),
    recordings: useRecordingMatches(receiverId, query),
    eventsByService: useMemo(() => indexEventsByService(cachedEpg?.events ?? []), [cachedEpg]),
    liveRequests: epgRequest ? [fillRequest, epgRequest] : [fillRequest],
    nowMs,
  };
}

interface LiveSources {
  directory: BouquetChannel[] | undefined;
  cachedEpg: EpgListing | undefined;
  receiverEpg: EpgListing | undefined;
  query: string;
  nowMs: number;
}

// The indexes are memoized explicitly: React Compiler would rebuild them with each `query`,
// because it must assume that the find functions mutate them.
function useLiveMatches(
  kind: BouquetKind,
  { directory, cachedEpg, receiverEpg, query, nowMs }: LiveSources,
): LiveMatches {
  const channelIndex = useMemo(() => buildChannelIndex(directory ?? [], kind), [directory, kind]);
  const cachedIndex = useMemo(
    () => buildProgrammeIndex(cachedEpg?.events ?? [], channelIndex),
    [cachedEpg, channelIndex],
  );
  const receiverIndex = buildProgrammeIndex(receiverEpg?.events ?? [], channelIndex);

  return {
    channels: findChannels(channelIndex, query),
    programmes: findProgrammes([cachedIndex, receiverIndex], query, nowMs),
  };
}

function useRecordingMatches(receiverId: string, query: string): Recording[] {
  const recordings = useCachedRecordings(receiverId);
  const index = useMemo(
    () =>
      buildSearchIndex(
        sortRecordings(recordings ?? [], 'date'),
        ({ title, channelName }) => `${title} ${channelName ?? ''}`,
      ),
    [recordings],
  );
  return findMatches(index, query);
}
