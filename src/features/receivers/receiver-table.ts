import { z } from 'zod';

import type { Database, SqlExecutor } from '@/database/database';
import type { InterfaceFamily } from '@/enigma2/types';

import type { Receiver, ReceiverObservations, ReceiverSettings, ReceiverStatus } from './receiver';

interface ReceiverRow {
  id: string;
  name: string;
  host: string;
  web_port: number;
  stream_port: number;
  use_https: number;
  stream_uses_https: number;
  username: string | null;
  stream_auth: number;
  remote_address_json: string | null;
  is_active: number;
  last_status: ReceiverStatus;
  last_checked_at_ms: number | null;
  family: InterfaceFamily | null;
  capabilities_json: string | null;
}

const addressSchema = z.object({
  host: z.string(),
  webPort: z.number(),
  streamPort: z.number(),
  useHttps: z.boolean(),
  streamUsesHttps: z.boolean(),
});

const capabilitiesSchema = z.object({
  transcoding: z
    .discriminatedUnion('variant', [
      z.object({ variant: z.literal('streamPort') }),
      z.object({ variant: z.literal('proxy'), port: z.number() }),
    ])
    .nullable(),
  hasHls: z.boolean(),
});

function parseJsonColumn<Value>(schema: z.ZodType<Value>, json: string | null): Value | null {
  return json === null ? null : (schema.safeParse(JSON.parse(json)).data ?? null);
}

function decodeRow(row: ReceiverRow): Receiver {
  return {
    id: row.id,
    name: row.name,
    host: row.host,
    webPort: row.web_port,
    streamPort: row.stream_port,
    useHttps: row.use_https === 1,
    streamUsesHttps: row.stream_uses_https === 1,
    username: row.username,
    streamAuth: row.stream_auth === 1,
    remoteAddress: parseJsonColumn(addressSchema, row.remote_address_json),
    isActive: row.is_active === 1,
    lastStatus: row.last_status,
    lastCheckedAt: row.last_checked_at_ms,
    family: row.family,
    capabilities: parseJsonColumn(capabilitiesSchema, row.capabilities_json),
  };
}

function activateFirstIfNoneIsActive(transaction: SqlExecutor): Promise<void> {
  return transaction.run(
    `UPDATE receivers SET is_active = 1
     WHERE rowid = (SELECT MIN(rowid) FROM receivers)
       AND NOT EXISTS (SELECT 1 FROM receivers WHERE is_active = 1)`,
  );
}

/** In the order in which they were added. */
export async function selectReceivers(database: SqlExecutor): Promise<Receiver[]> {
  const rows = await database.all<ReceiverRow>('SELECT * FROM receivers ORDER BY rowid');
  return rows.map(decodeRow);
}

export function upsertReceiver(
  database: Database,
  receiverId: string,
  settings: ReceiverSettings,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    // INSERT OR REPLACE would delete the row first, and its cached lists with it.
    await transaction.run(
      `INSERT INTO receivers (id, name, host, web_port, stream_port, use_https, stream_uses_https,
                              username, stream_auth, remote_address_json)
       VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10)
       ON CONFLICT (id) DO UPDATE SET
         name = ?2, host = ?3, web_port = ?4, stream_port = ?5, use_https = ?6,
         stream_uses_https = ?7, username = ?8, stream_auth = ?9, remote_address_json = ?10`,
      [
        receiverId,
        settings.name,
        settings.host,
        settings.webPort,
        settings.streamPort,
        Number(settings.useHttps),
        Number(settings.streamUsesHttps),
        settings.username,
        Number(settings.streamAuth),
        settings.remoteAddress && JSON.stringify(settings.remoteAddress),
      ],
    );
    await activateFirstIfNoneIsActive(transaction);
  });
}

/** Leaves the columns of omitted observations unchanged. */
export function updateObservations(
  database: SqlExecutor,
  receiverId: string,
  { lastStatus, lastCheckedAt, family, capabilities }: Partial<ReceiverObservations>,
): Promise<void> {
  return database.run(
    `UPDATE receivers SET
       last_status = COALESCE(?, last_status),
       last_checked_at_ms = COALESCE(?, last_checked_at_ms),
       family = COALESCE(?, family),
       capabilities_json = COALESCE(?, capabilities_json)
     WHERE id = ?`,
    [
      lastStatus ?? null,
      lastCheckedAt ?? null,
      family ?? null,
      capabilities ? JSON.stringify(capabilities) : null,
      receiverId,
    ],
  );
}

export function updateActiveReceiver(database: Database, receiverId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run('UPDATE receivers SET is_active = 0');
    await transaction.run('UPDATE receivers SET is_active = 1 WHERE id = ?', [receiverId]);
    await activateFirstIfNoneIsActive(transaction);
  });
}

/** The cached lists follow through ON DELETE CASCADE. */
export function deleteReceiverRow(database: Database, receiverId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run('DELETE FROM receivers WHERE id = ?', [receiverId]);
    await activateFirstIfNoneIsActive(transaction);
  });
}
