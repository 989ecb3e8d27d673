import { isReceiverError } from '@/enigma2/receiver-error';

import { DONE, DOWNLOADING, type Download, type SourcePart } from '../download';
import { DownloadError, DownloadInterruption } from './download-error';
import { deleteDownloadFiles, writeMetadataFile } from './download-files';
import type { QueueDependencies } from './queue-dependencies';
import { getRequiredBytes } from './required-space';
import { fetchSourceParts, getTotalBytes, isSameVersion } from './source-parts';
import { transferParts } from './transfer-parts';

interface Attempt {
  download: Download;
  signal: AbortSignal;
  saveChanges(changes: Partial<Download>): Promise<void>;
  onProgress(receivedBytes: number): void;
}

/** Resolves once the download is done. Rejects with the cause otherwise, also after an abort. */
export async function runAttempt(dependencies: QueueDependencies, attempt: Attempt): Promise<void> {
  const { downloadStorage } = dependencies;
  const parts = await verifySource(dependencies, attempt, attempt.download);
  const totalBytes = getTotalBytes(parts);
  const download = { ...attempt.download, parts, totalBytes };

  const requiredBytes = getRequiredBytes(totalBytes - download.receivedBytes);
  const freeBytes = await downloadStorage.getFreeSpaceBytes();
  if (freeBytes < requiredBytes) {
    await attempt.saveChanges({ totalBytes });
    throw new DownloadError('notEnoughStorage', `${freeBytes} of ${requiredBytes} bytes are free`);
  }

  if (attempt.signal.aborted) throw new Error('The attempt was aborted');
  await attempt.saveChanges({ ...DOWNLOADING, parts, totalBytes });
  try {
    await transferParts(dependencies, download, attempt);
  } catch (error) {
    await handleTransferError(dependencies, attempt, download, error);
    throw error;
  }
  await verifySource(dependencies, attempt, download);

  const finished = { ...download, ...DONE, receivedBytes: totalBytes };
  await writeMetadataFile(downloadStorage, finished);
  await attempt.saveChanges(finished);
}

/** Resolves with the source's parts if it is complete and still the version of `download.parts`. */
async function verifySource(
  { downloadStorage, receivers }: QueueDependencies,
  { signal, saveChanges }: Attempt,
  download: Download,
): Promise<SourcePart[]> {
  const { filePath } = download.recording;
  const parts = await receivers.request(download.receiverId, async (client) =>
    (await client.isRecordingRunning(filePath, { signal }))
      ? null
      : fetchSourceParts(client, filePath, { signal }),
  );
  if (!parts) throw new DownloadInterruption('stillRecording', 'A timer is writing the source');
  if (download.parts.length === 0 || isSameVersion(download.parts, parts)) return parts;

  // The old bytes go before the new version is saved, or a kill in between would splice the two.
  await deleteDownloadFiles(downloadStorage, download);
  await saveChanges({ parts, totalBytes: getTotalBytes(parts), receivedBytes: 0 });
  // Not transferred yet: a file that keeps growing is detected again by the next attempt.
  throw new DownloadInterruption('sourceChanged', 'Size or Last-Modified of the source changed');
}

async function handleTransferError(
  dependencies: QueueDependencies,
  attempt: Attempt,
  download: Download,
  error: unknown,
): Promise<void> {
  const kind = error instanceof DownloadError ? error.kind : null;
  // Neither the phone nor the database works without free space.
  if (kind === 'diskFull') await deleteDownloadFiles(dependencies.downloadStorage, download);
  // A changed or missing source, or a refused login, explains these errors better.
  if (kind === 'invalidFile' || isReceiverError(error, 'httpStatus')) {
    await verifySource(dependencies, attempt, download);
  }
}
