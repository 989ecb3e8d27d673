import { Directory, DownloadTask, File, Paths, type DownloadTaskOptions } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DownloadStorage } from '@/services/download-storage';
import type {
  FileTransfer,
  TransferFailure,
  TransferRequest,
  TransferResult,
} from '@/services/file-transfer';

// plugins/with-downloads-excluded-from-backup.js uses the same name.
const DIRECTORY_NAME = 'downloads';

export interface DeviceDownloads {
  downloadStorage: DownloadStorage;
  fileTransfer: FileTransfer;
}

export function createDeviceDownloads(): DeviceDownloads {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  // iOS resume data embeds the request with its Authorization header, so it stays in memory.
  const pausedTransfers = new Map<string, { requestKey: string; resumeData?: string }>();

  const getFile = (fileName: string): File => new File(directory, fileName);

  function takeResumeData(request: TransferRequest): string | undefined {
    if (Platform.OS === 'android') {
      const sizeBytes = getSizeBytes(getFile(request.fileName));
      return sizeBytes ? String(sizeBytes) : undefined;
    }
    const pausedTransfer = pausedTransfers.get(request.fileName);
    pausedTransfers.delete(request.fileName);
    const isSameRequest = pausedTransfer?.requestKey === getRequestKey(request);
    return isSameRequest ? pausedTransfer.resumeData : undefined;
  }

  async function downloadFile(request: TransferRequest): Promise<TransferResult> {
    if (request.signal.aborted) return { outcome: 'paused' };
    const file = getFile(request.fileName);
    let totalBytes = 0;
    try {
      directory.create({ idempotent: true });
      const task = await runTask(request, file, takeResumeData(request), (bytes) => {
        totalBytes = bytes;
      });
      if (task.state === 'completed') return { outcome: 'completed', sizeBytes: file.size };

      const { resumeData } = task.savable();
      pausedTransfers.set(request.fileName, { requestKey: getRequestKey(request), resumeData });
      return { outcome: 'paused' };
    } catch (error) {
      const missingBytes = totalBytes - (getSizeBytes(file) ?? 0);
      return { outcome: 'failed', failure: classifyFailure(error, missingBytes) };
    }
  }

  return {
    fileTransfer: { downloadFile },
    downloadStorage: {
      getFileUri: (fileName) => getFile(fileName).uri,
      getFileSizeBytes: async (fileName) => getSizeBytes(getFile(fileName)),
      getFreeSpaceBytes: async () => Paths.availableDiskSpace,
      listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
      readTextFile: async (fileName) => getFile(fileName).text(),
      async writeTextFile(fileName, text) {
        directory.create({ idempotent: true });
        getFile(fileName).write(text);
      },
      async deleteFile(fileName) {
        pausedTransfers.delete(fileName);
        const file = getFile(fileName);
        if (file.exists) file.delete();
      },
    },
  };
}

/** Resolves with the task once it is completed or paused. */
async function runTask(
  { url, headers, onProgress, signal }: TransferRequest,
  file: File,
  resumeData: string | undefined,
  onTotalBytes: (totalBytes: number) => void,
): Promise<DownloadTask> {
  let hasProgress = false;
  const options: DownloadTaskOptions = {
    headers,
    onProgress({ bytesWritten, totalBytes }) {
      // The native task ignores a pause that arrives before it has started.
      if (!hasProgress && signal.aborted) pauseTask();
      hasProgress = true;
      onTotalBytes(totalBytes);
      onProgress(bytesWritten);
    },
  };
  const task = resumeData
    ? DownloadTask.fromSavable({ url, fileUri: file.uri, isDirectory: false, resumeData }, options)
    : File.createDownloadTask(url, file, options);

  function pauseTask(): void {
    if (task.state === 'active') task.pause();
  }

  signal.addEventListener('abort', pauseTask);
  try {
    await (resumeData ? task.resumeAsync() : task.downloadAsync());
    return task;
  } finally {
    signal.removeEventListener('abort', pauseTask);
  }
}

// The native errors have one code. iOS localizes their text, so free space identifies a full disk.
function classifyFailure(error: unknown, missingBytes: number): TransferFailure {
  const message = error instanceof Error ? error.message : String(error);
  const status = /HTTP (\d{3})/.exec(message)?.[1];
  if (status) return { kind: 'http', status: Number(status) };
  if (message.includes('ENOSPC') || Paths.availableDiskSpace < missingBytes) {
    return { kind: 'diskFull' };
  }
  const isTransportError = /Unable to download a file: (?!Failed to move)/.test(message);
  return isTransportError ? { kind: 'network' } : { kind: 'unknown', message };
}

function getRequestKey({ url, headers }: TransferRequest): string {
  return JSON.stringify([url, headers]);
}

function getSizeBytes(file: File): number | null {
  return file.exists ? file.size : null;
}
