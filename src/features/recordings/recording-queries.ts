import { z } from 'zod';

import type { SqlExecutor } from '@/database/database';
import type { ReceiverClient } from '@/enigma2/receiver-client';
import { normalizeFilePath } from '@/enigma2/recording-paths';
import type { Recording, RecordingDirectory, RecordingListing } from '@/enigma2/types';
import type { ListQuery } from '@/features/channels/channel-queries';
import { createListCache, readCachedLists } from '@/features/channels/list-cache';

import { getParentDirectory, listRootLocations } from './directories';

export const RECORDINGS_KEY = 'recordings';

// Each request can spin up the receiver's disk.
const STALE_TIME_MS = 60_000;
// Bounds the walk when a symbolic link makes the tree cyclic.
const MAX_DIRECTORY_COUNT = 300;

const directoriesSchema: z.ZodType<RecordingDirectory[]> = z.array(
  z.object({ name: z.string(), path: z.string() }),
);

const listingSchema: z.ZodType<RecordingListing> = z.compile(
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

/** The recordings of every cached directory that its cached ancestors still list. */
export async function readCachedRecordings(
  database: SqlExecutor,
  receiverId: string,
): Promise<Recording[]> {
  const listings = await readCachedLists(database, receiverId, RECORDINGS_KEY, listingSchema);

  function isStillListed(directory: string): boolean {
    const parent = getParentDirectory(directory);
    const siblings = parent === directory ? undefined : listings.get(parent)?.directories;
    if (!siblings) return true;
    return (
      siblings.some(({ path }) => normalizeFilePath(path) === directory) && isStillListed(parent)
    );
  }

  return [...listings].flatMap(([directory, { recordings }]) =>
    isStillListed(directory) ? recordings : [],
  );
}

/** Caches every directory of every location, with one request at a time. */
export async function fillRecordingCache(
  database: SqlExecutor,
  receiverId: string,
  client: ReceiverClient,
  signal: AbortSignal,
): Promise<void> {
  const locations = await LOCATIONS_QUERY.fetchData(client, signal);
  const directories = locations.map(({ path }) => path);
  // The iteration also visits the subdirectories that it appends.
  for (const directory of directories) {
    const query = buildListingQuery(directory);
    const data = await query.fetchData(client, signal);
    await query.cache.write(database, receiverId, { data, fetchedAtMs: Date.now() });
    const remainingCount = Math.max(0, MAX_DIRECTORY_COUNT - directories.length);
    directories.push(...data.directories.slice(0, remainingCount).map(({ path }) => path));
  }
}
