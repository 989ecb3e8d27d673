import type { SqlExecutor } from '@/database/database';

export async function readPiconPath(
  database: SqlExecutor,
  receiverId: string,
  serviceKey: string,
): Promise<string | null> {
  const [row] = await database.all<{ piconPath: string }>(
    'SELECT picon_path AS piconPath FROM picon_paths WHERE receiver_id = ? AND service_key = ?',
    [receiverId, serviceKey],
  );
  return row?.piconPath ?? null;
}

export function writePiconPath(
  database: SqlExecutor,
  receiverId: string,
  serviceKey: string,
  piconPath: string,
): Promise<void> {
  return database.run(
    'INSERT OR REPLACE INTO picon_paths (receiver_id, service_key, picon_path) VALUES (?, ?, ?)',
    [receiverId, serviceKey, piconPath],
  );
}

export function deletePiconPath(
  database: SqlExecutor,
  receiverId: string,
  serviceKey: string,
): Promise<void> {
  return database.run('DELETE FROM picon_paths WHERE receiver_id = ? AND service_key = ?', [
    receiverId,
    serviceKey,
  ]);
}
