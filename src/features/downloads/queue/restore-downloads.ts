import { isPending, parseDownload, QUEUED, type Download } from '../download';
import { getFileDownloadId, getMetadataFileName, getStoredBytes } from './download-files';
import { selectDownloads } from './download-table';
import { getFailureStatus } from './error-status';
import type { QueueDependencies } from './queue-dependencies';

/**
 * Reads the downloads of earlier launches, oldest first, and deletes the files that belong to none.
 * A metadata file marks a download as done even when its row is outdated or lost.
 */
export async function restoreDownloads(dependencies: QueueDependencies): Promise<Download[]> {
  const { database, downloadStorage, log } = dependencies;
  const [rows, fileNames] = await Promise.all([
    selectDownloads(database),
    downloadStorage.listFileNames(),
  ]);
  const finishedIds = fileNames
    .map(getFileDownloadId)
    .filter((id, index) => fileNames[index] === getMetadataFileName(id));

  const downloadsById = new Map(rows.map((row) => [row.id, row]));
  for (const id of finishedIds.filter((id) => downloadsById.get(id)?.state !== 'done')) {
    const download = await downloadStorage
      .readTextFile(getMetadataFileName(id))
      .then(parseDownload, () => null);
    if (download) downloadsById.set(id, download);
    else void log.write('download', `The metadata file of download ${id} is unreadable`);
  }

  // Files beside an unreadable metadata file stay too: they are a finished download.
  const ownerIds = new Set([...downloadsById.keys(), ...finishedIds]);
  const orphanNames = fileNames.filter((fileName) => !ownerIds.has(getFileDownloadId(fileName)));
  await Promise.all(orphanNames.map((fileName) => downloadStorage.deleteFile(fileName)));

  const downloads = await Promise.all(
    [...downloadsById.values()].map(async (download) =>
      reconcileDownload(download, await getStoredBytes(downloadStorage, download)),
    ),
  );
  return downloads.sort((first, second) => first.createdAtMs - second.createdAtMs);
}

function reconcileDownload(download: Download, storedBytes: number): Download {
  const measured = { ...download, receivedBytes: storedBytes };
  if (isPending(download)) return { ...measured, ...QUEUED };
  const hasLostFiles = download.state === 'done' && storedBytes !== download.totalBytes;
  return hasLostFiles ? { ...measured, ...getFailureStatus('filesLost') } : measured;
}
