import type { DownloadStorage } from '@/services/download-storage';

import { sumBytes, type Download } from '../download';

/** Keeps only the recording's extension, by which the Player chooses its engine. */
export function getPartFileName({ id, recording }: Download, partIndex: number): string {
  const extension = /\.([a-z\d]{1,5})$/i.exec(recording.filePath)?.[1] ?? 'ts';
  return `${id}.${partIndex}.${extension.toLowerCase()}`;
}

/** Exists only for a finished download, and restores it when the database has been reset. */
export function getMetadataFileName(downloadId: string): string {
  return `${downloadId}.json`;
}

export function getFileDownloadId(fileName: string): string {
  return fileName.replace(/\..*/, '');
}

export async function getStoredBytes(
  storage: DownloadStorage,
  download: Download,
): Promise<number> {
  const sizesBytes = download.parts.map(
    async (_part, index) => (await storage.getFileSizeBytes(getPartFileName(download, index))) ?? 0,
  );
  return sumBytes(await Promise.all(sizesBytes));
}

export function writeMetadataFile(storage: DownloadStorage, download: Download): Promise<void> {
  return storage.writeTextFile(getMetadataFileName(download.id), JSON.stringify(download));
}

export async function deleteDownloadFiles(
  storage: DownloadStorage,
  download: Download,
): Promise<void> {
  // First, so that an interruption leaves orphaned files and never a damaged download.
  await storage.deleteFile(getMetadataFileName(download.id));
  await Promise.all(
    download.parts.map((_part, index) => storage.deleteFile(getPartFileName(download, index))),
  );
}
