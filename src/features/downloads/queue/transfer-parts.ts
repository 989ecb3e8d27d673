import { ReceiverError } from '@/enigma2/receiver-error';
import type { TransferFailure } from '@/services/file-transfer';

import type { Download, SourcePart } from '../download';
import { DownloadError } from './download-error';
import { getPartFileName } from './download-files';
import type { QueueDependencies } from './queue-dependencies';

// A smaller file may be an error page that a transfer left behind, so nothing is appended to it.
const MIN_RESUMABLE_BYTES = 256 * 1024;

interface TransferOptions {
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** Resolves once every part is stored with the size of its source. Skips the complete ones. */
export async function transferParts(
  dependencies: QueueDependencies,
  download: Download,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  let completedBytes = 0;
  for (const [index, part] of download.parts.entries()) {
    await transferPart(dependencies, download.receiverId, part, getPartFileName(download, index), {
      signal,
      onProgress: (receivedBytes) => onProgress(completedBytes + receivedBytes),
    });
    completedBytes += part.sizeBytes;
  }
}

async function transferPart(
  { downloadStorage, fileTransfer, receivers }: QueueDependencies,
  receiverId: string,
  { path, sizeBytes }: SourcePart,
  fileName: string,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const storedBytes = await downloadStorage.getFileSizeBytes(fileName);
  if (storedBytes === sizeBytes) return;
  if (storedBytes !== null && (storedBytes < MIN_RESUMABLE_BYTES || storedBytes > sizeBytes)) {
    await downloadStorage.deleteFile(fileName);
  }

  const result = await receivers.request(receiverId, async (client) => {
    const { url, headers } = await client.getFileResource(path, { signal });
    const result = await fileTransfer.downloadFile({ url, headers, fileName, onProgress, signal });
    if (result.outcome === 'paused') throw new ReceiverError('cancelled', 'The transfer is paused');
    if (result.outcome === 'failed') throw convertFailure(result.failure);
    return result;
  });
  if (result.sizeBytes === sizeBytes) return;
  await downloadStorage.deleteFile(fileName);
  throw new DownloadError('invalidFile', `Received ${result.sizeBytes} of ${sizeBytes} bytes`);
}

function convertFailure(failure: TransferFailure): Error {
  switch (failure.kind) {
    case 'network':
      return new ReceiverError('unreachable', 'The transfer lost its connection');
    case 'http':
      return new ReceiverError('httpStatus', `The transfer got HTTP ${failure.status}`, failure);
    case 'diskFull':
      return new DownloadError('diskFull', 'The disk is full');
    case 'unknown':
      return new DownloadError('unknown', failure.message);
  }
}
