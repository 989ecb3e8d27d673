import { z } from 'zod';

import type { SqlExecutor } from '@/database/database';
import type { BouquetKind } from '@/enigma2/types';

import type { BouquetChannel } from './bouquet-channel';
import { bouquetSchema, channelSchema } from './list-schemas';

const MAX_RECENT_CHANNEL_COUNT = 10;

const entrySchema = z.object({ channel: channelSchema, bouquet: bouquetSchema });

/** The most recently watched channel comes first. */
export async function readRecentChannels(
  database: SqlExecutor,
  receiverId: string,
  kind: BouquetKind,
): Promise<BouquetChannel[]> {
  const rows = await database.all<{ entryJson: string }>(
    `SELECT entry_json AS entryJson FROM recent_channels
     WHERE receiver_id = ? AND bouquet_kind = ? ORDER BY watch_order DESC`,
    [receiverId, kind],
  );
  return rows.flatMap((row) => entrySchema.safeParse(JSON.parse(row.entryJson)).data ?? []);
}

export async function addRecentChannel(
  database: SqlExecutor,
  receiverId: string,
  { channel, bouquet }: BouquetChannel,
): Promise<void> {
  await database.run(
    `INSERT OR REPLACE INTO recent_channels (receiver_id, bouquet_kind, service_key, entry_json)
     VALUES (?, ?, ?, ?)`,
    [receiverId, bouquet.kind, channel.serviceKey, JSON.stringify({ channel, bouquet })],
  );
  await database.run(
    `DELETE FROM recent_channels WHERE watch_order IN (
       SELECT watch_order FROM recent_channels WHERE receiver_id = ? AND bouquet_kind = ?
       ORDER BY watch_order DESC LIMIT -1 OFFSET ?)`,
    [receiverId, bouquet.kind, MAX_RECENT_CHANNEL_COUNT],
  );
}
