import type { DownloadStorage } from '@/services/download-storage';
import type { FileTransfer, TransferRequest, TransferResult } from '@/services/file-transfer';

const URI_PREFIX = 'file:///downloads/';

/** Downloads live in the origin private file system, which survives a reload. */
export const previewDownloadStorage: DownloadStorage = {
  getFileUri: (fileName) => URI_PREFIX + fileName,
  getFileSizeBytes,
  async getFreeSpaceBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  listFileNames,
  readTextFile: async (fileName) => (await readFile(fileName)).text(),
  async writeTextFile(fileName, text) {
    const handle = await (await getDirectory()).getFileHandle(fileName, { create: true });
    const output = await handle.createWritable();
    await output.write(text);
    await output.close();
  },
  async deleteFile(fileName) {
    const fileNames = await listFileNames();
    if (fileNames.includes(fileName)) await (await getDirectory()).removeEntry(fileName);
  },
};

export const previewFileTransfer: FileTransfer = {
  async downloadFile(request) {
    try {
      return await transferFile(request);
    } catch (error) {
      if (request.signal.aborted) return { outcome: 'paused' };
      const isDiskFull = error instanceof DOMException && error.name === 'QuotaExceededError';
      return { outcome: 'failed', failure: { kind: isDiskFull ? 'diskFull' : 'network' } };
    }
  },
};

/** Turns a URI of `previewDownloadStorage` into a blob URL; other URLs pass through. */
export async function resolveDownloadUri(uri: string): Promise<string> {
  if (!uri.startsWith(URI_PREFIX)) return uri;
  return URL.createObjectURL(await readFile(uri.slice(URI_PREFIX.length)));
}

async function transferFile(request: TransferRequest): Promise<TransferResult> {
  const { url, headers, fileName, onProgress, signal } = request;
  const offsetBytes = (await getFileSizeBytes(fileName)) ?? 0;
  const response = await fetch(url, {
    headers: { ...headers, ...(offsetBytes > 0 && { Range: `bytes=${offsetBytes}-` }) },
    cache: 'no-store',
    signal,
  });
  if (!response.ok || !response.body) {
    return { outcome: 'failed', failure: { kind: 'http', status: response.status } };
  }

  const isResumed = response.status === 206;
  const handle = await (await getDirectory()).getFileHandle(fileName, { create: true });
  const output = await handle.createWritable({ keepExistingData: isResumed });
  const reader = response.body.getReader();
  let sizeBytes = isResumed ? offsetBytes : 0;
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      await output.write({ type: 'write', position: sizeBytes, data: chunk.value });
      sizeBytes += chunk.value.length;
      onProgress(sizeBytes);
    }
  } finally {
    await output.close();
  }
  return { outcome: 'completed', sizeBytes };
}

async function getDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('downloads', { create: true });
}

async function readFile(fileName: string): Promise<File> {
  const handle = await (await getDirectory()).getFileHandle(fileName);
  return handle.getFile();
}

async function getFileSizeBytes(fileName: string): Promise<number | null> {
  return (await listFileNames()).includes(fileName) ? (await readFile(fileName)).size : null;
}

async function listFileNames(): Promise<string[]> {
  const fileNames: string[] = [];
  for await (const fileName of (await getDirectory()).keys()) fileNames.push(fileName);
  // Chromium lists the swap file of an open writer.
  return fileNames.filter((fileName) => !fileName.endsWith('.crswap'));
}
