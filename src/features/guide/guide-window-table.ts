import { z } from 'zod';

import type { SqlExecutor } from '@/database/database';
import type { EpgEvent, EpgListing, EpgWindow } from '@/enigma2/types';
import { getEventKey } from '@/features/channels/event-timing';
import { epgEventSchema } from '@/features/channels/list-schemas';
import type { CacheEntry } from '@/features/receivers/receiver-query';

/** Per receiver. The whole timeline of one bouquet takes about 58. */
const MAX_WINDOW_COUNT = 64;

const listingSchema: z.ZodType<EpgListing> = z.compile(
  z.object({
    events: z.array(epgEventSchema),
    clockOffsetMs: z.number().nullable(),
  }),
);

interface GuideWindowKey {
  receiverId: string;
  bouquetRef: string;
  window: EpgWindow;
}

/** A document of another shape, as an earlier app version stored it, counts as not cached. */
function parseListing(listingJson: string): EpgListing | undefined {
  return listingSchema.safeParse(JSON.parse(listingJson)).data;
}

export async function readGuideWindow(
  database: SqlExecutor,
  { receiverId, bouquetRef, window }: GuideWindowKey,
): Promise<CacheEntry<EpgListing> | null> {
  const [row] = await database.all<{ fetchedAtMs: number; listingJson: string }>(
    `SELECT fetched_at_ms AS fetchedAtMs, listing_json AS listingJson
     FROM guide_windows WHERE receiver_id = ? AND bouquet_ref = ? AND start_ms = ?`,
    [receiverId, bouquetRef, window.startMs],
  );
  const data = row && parseListing(row.listingJson);
  return data ? { data, fetchedAtMs: row.fetchedAtMs } : null;
}

export function writeGuideWindow(
  database: SqlExecutor,
  { receiverId, bouquetRef, window }: GuideWindowKey,
  { data, fetchedAtMs }: CacheEntry<EpgListing>,
): Promise<void> {
  return database.run(
    `INSERT OR REPLACE INTO guide_windows
       (receiver_id, bouquet_ref, start_ms, end_ms, fetched_at_ms, listing_json)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [receiverId, bouquetRef, window.startMs, window.endMs, fetchedAtMs, JSON.stringify(data)],
  );
}

/** Keeps the most recently fetched of the windows that end after `cutoffMs`. */
export function pruneGuideWindows(
  database: SqlExecutor,
  receiverId: string,
  cutoffMs: number,
): Promise<void> {
  return database.run(
    `DELETE FROM guide_windows WHERE receiver_id = ? AND rowid NOT IN (
       SELECT rowid FROM guide_windows WHERE receiver_id = ? AND end_ms > ?
       ORDER BY fetched_at_ms DESC LIMIT ?)`,
    [receiverId, receiverId, cutoffMs, MAX_WINDOW_COUNT],
  );
}

/** The cached events of all bouquets that end after `nowMs`, each once, in start order. */
export async function readCachedEvents(
  database: SqlExecutor,
  receiverId: string,
  nowMs: number,
): Promise<EpgEvent[]> {
  const rows = await database.all<{ listingJson: string }>(
    `SELECT listing_json AS listingJson FROM guide_windows
     WHERE receiver_id = ? AND end_ms > ? ORDER BY fetched_at_ms`,
    [receiverId, nowMs],
  );
  const events = new Map<string, EpgEvent>();
  for (const event of rows.flatMap((row) => parseListing(row.listingJson)?.events ?? [])) {
    if (event.endMs > nowMs) events.set(getEventKey(event), event);
  }
  return [...events.values()].sort((first, second) => first.startMs - second.startMs);
}
