import type { Database } from '@/database/database';

import { parseDownload, type Download } from '../download';

/** Skips a row that does not parse. */
export async function selectDownloads(database: Database): Promise<Download[]> {
  const rows = await database.all<{ json: string }>('SELECT json FROM downloads ORDER BY rowid');
  return rows.flatMap(({ json }) => parseDownload(json) ?? []);
}

export function saveDownload(database: Database, download: Download): Promise<void> {
  return database.run(
    `INSERT INTO downloads (id, json) VALUES (?, ?)
     ON CONFLICT (id) DO UPDATE SET json = excluded.json`,
    [download.id, JSON.stringify(download)],
  );
}

export function deleteDownload(database: Database, downloadId: string): Promise<void> {
  return database.run('DELETE FROM downloads WHERE id = ?', [downloadId]);
}
