import { z } from 'zod';

import { normalizeFilePath } from '@/enigma2/recording-paths';
import type { RecordingDirectory, RecordingListing } from '@/enigma2/types';
import type { ListQuery } from '@/features/channels/channel-queries';
import { createListCache } from '@/features/channels/list-cache';

import { listRootLocations } from './root-locations';

export const RECORDINGS_KEY = 'recordings';

// Each request can spin up the receiver's disk.
const STALE_TIME_MS = 60_000;

const directoriesSchema: z.ZodType<RecordingDirectory[]> = z.array(
  z.object({ name: z.string(), path: z.string() }),
);

export const listingSchema: z.ZodType<RecordingListing> = z.compile(
  z.object({
    directories: directoriesSchema,
    recordings: z.array(
      z.object({
        filePath: z.string(),
        directory: z.string(),
        title: z.string(),
        channelName: z.string().nullable(),
        shortDescription: z.string(),
        longDescription: z.string(),
        startedAtMs: z.number().nullable(),
        durationSec: z.number().nullable(),
        sizeBytes: z.number().nullable(),
        watchedPercent: z.number().nullable(),
      }),
    ),
  }),
);

export const LOCATIONS_QUERY: ListQuery<RecordingDirectory[]> = {
  key: [RECORDINGS_KEY, 'locations'],
  fetchData: async (client, signal) => listRootLocations(await client.getLocations({ signal })),
  cache: createListCache('locations', '', directoriesSchema),
  staleTimeMs: STALE_TIME_MS,
};

export function buildListingQuery(directory: string): ListQuery<RecordingListing> {
  return {
    key: [RECORDINGS_KEY, 'listing', directory],
    fetchData: (client, signal) => client.getRecordings(directory, { signal }),
    cache: createListCache(RECORDINGS_KEY, normalizeFilePath(directory), listingSchema),
    staleTimeMs: STALE_TIME_MS,
  };
}
