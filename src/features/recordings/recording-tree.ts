import type { SqlExecutor } from '@/database/database';
import { normalizeFilePath } from '@/enigma2/recording-paths';
import type { Recording, RecordingDirectory } from '@/enigma2/types';
import type { CacheFill, ListLoader } from '@/features/channels/fill-list-cache';
import { readCachedLists } from '@/features/channels/list-cache';

import {
  buildListingQuery,
  listingSchema,
  LOCATIONS_QUERY,
  RECORDINGS_KEY,
} from './recording-queries';

// Bounds the requests when a symbolic link makes the tree cyclic.
const MAX_DIRECTORY_COUNT = 300;

/** The recordings of every cached directory that a cached location still leads to. */
export async function readCachedRecordings(
  database: SqlExecutor,
  receiverId: string,
): Promise<Recording[]> {
  const [locations, listings] = await Promise.all([
    LOCATIONS_QUERY.cache.read(database, receiverId),
    readCachedLists(database, receiverId, RECORDINGS_KEY, listingSchema),
  ]);

  function listRecordings({ path }: RecordingDirectory): Recording[] {
    const listingKey = normalizeFilePath(path);
    const listing = listings.get(listingKey);
    // Each listing is visited once, also when several directories lead to it.
    listings.delete(listingKey);
    return listing?.recordings.concat(listing.directories.flatMap(listRecordings)) ?? [];
  }

  return locations?.data.flatMap(listRecordings) ?? [];
}

async function loadAllDirectories(loadList: ListLoader): Promise<void> {
  const directories = [...((await loadList(LOCATIONS_QUERY)) ?? [])];
  // The iteration also visits the subdirectories that it appends.
  for (const [index, { path }] of directories.entries()) {
    if (index === MAX_DIRECTORY_COUNT) return;
    const listing = await loadList(buildListingQuery(path));
    directories.push(...(listing?.directories ?? []));
  }
}

export const RECORDING_CACHE_FILL: CacheFill = {
  maxAgeMs: 5 * 60_000,
  loadLists: loadAllDirectories,
};
