import type { z } from 'zod';

import type { SqlExecutor } from '@/database/database';
import type { CacheEntry, ReceiverQuery } from '@/features/receivers/receiver-query';

export type ListCache<Data> = NonNullable<ReceiverQuery<Data>['cache']>;

interface ListRow {
  listKey: string;
  fetchedAtMs: number;
  listJson: string;
}

const SELECT_LISTS = `
  SELECT list_key AS listKey, fetched_at_ms AS fetchedAtMs, list_json AS listJson
  FROM cached_lists WHERE receiver_id = ? AND list_name = ?`;

/** A document of another shape, as an earlier app version stored it, counts as not cached. */
function parseListRow<Data>(row: ListRow, schema: z.ZodType<Data>): CacheEntry<Data> | null {
  const result = schema.safeParse(JSON.parse(row.listJson));
  return result.success ? { data: result.data, fetchedAtMs: row.fetchedAtMs } : null;
}

/** Stores one list as one JSON document. `listKey` tells lists of the same `listName` apart. */
export function createListCache<Data>(
  listName: string,
  listKey: string,
  schema: z.ZodType<Data>,
): ListCache<Data> {
  return {
    async read(database, receiverId) {
      const [row] = await database.all<ListRow>(`${SELECT_LISTS} AND list_key = ?`, [
        receiverId,
        listName,
        listKey,
      ]);
      return row ? parseListRow(row, schema) : null;
    },
    write: (database, receiverId, { data, fetchedAtMs }) =>
      database.run(
        `INSERT OR REPLACE INTO cached_lists
           (receiver_id, list_name, list_key, fetched_at_ms, list_json)
         VALUES (?, ?, ?, ?, ?)`,
        [receiverId, listName, listKey, fetchedAtMs, JSON.stringify(data)],
      ),
  };
}

/** Every cached list named `listName`, by its key. */
export async function readCachedLists<Data>(
  database: SqlExecutor,
  receiverId: string,
  listName: string,
  schema: z.ZodType<Data>,
): Promise<Map<string, Data>> {
  const rows = await database.all<ListRow>(SELECT_LISTS, [receiverId, listName]);
  const lists = new Map<string, Data>();
  for (const row of rows) {
    const entry = parseListRow(row, schema);
    if (entry) lists.set(row.listKey, entry.data);
  }
  return lists;
}
