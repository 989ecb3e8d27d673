import type { SqlExecutor } from '@/database/database';
import type { EpgListing } from '@/enigma2/types';
import { NOW_NEXT_LIST_NAME } from '@/features/channels/channel-queries';
import { getEventKey, listNowNextEvents } from '@/features/channels/event-timing';
import { readCachedLists } from '@/features/channels/list-cache';
import { nowNextListingSchema } from '@/features/channels/list-schemas';
import { readCachedEvents } from '@/features/guide/guide-window-table';

/** The events that the guide and the channel lists have cached, each once. */
export async function readCachedEpg(
  database: SqlExecutor,
  receiverId: string,
): Promise<EpgListing> {
  const lists = await readCachedLists(
    database,
    receiverId,
    NOW_NEXT_LIST_NAME,
    nowNextListingSchema,
  );
  const listings = [...lists.values()];
  const clockOffsetMs = listings.flatMap((listing) => listing.clockOffsetMs ?? []).at(-1) ?? null;
  const guideEvents = await readCachedEvents(
    database,
    receiverId,
    Date.now() + (clockOffsetMs ?? 0),
  );
  const nowNextEvents = listings.flatMap(({ entries }) => entries.flatMap(listNowNextEvents));

  const eventsByKey = new Map(
    guideEvents.concat(nowNextEvents).map((event) => [getEventKey(event), event]),
  );
  return { events: [...eventsByKey.values()], clockOffsetMs };
}
