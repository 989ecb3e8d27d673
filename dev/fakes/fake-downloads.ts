import fs from 'node:fs';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { DownloadStorage } from '@/services/download-storage';
import type { FileTransfer, TransferRequest, TransferResult } from '@/services/file-transfer';

import type { FakePlatform } from './fake-platform';
import { requestLoopbackUrl } from './loopback-request';

const DEFAULT_CAPACITY_BYTES = 64 * 1024 ** 3;

export interface FakeDownloadStorage extends DownloadStorage {
  getFilePath(fileName: string): string;
  /** Transfers consume this space and fail with `diskFull` when none is left. */
  setFreeSpaceBytes(freeSpaceBytes: number): void;
}

export interface FakeFileTransfer extends FileTransfer {
  readonly requests: TransferRequest[];
  /** The app is killed: running transfers stop and never settle, and iOS loses its partial data. */
  terminateProcess(): void;
}

export interface FakeDownloads {
  downloadStorage: FakeDownloadStorage;
  fileTransfer: FakeFileTransfer;
}

/**
 * Real HTTP transfers into `directory`. Android writes into the destination and resumes from its
 * size. iOS writes into a system file that survives only a pause, and moves it on completion.
 */
export function createFakeDownloads(platform: FakePlatform, directory: string): FakeDownloads {
  const downloadsDirectory = path.join(directory, 'downloads');
  const partialDirectory = platform === 'ios' ? path.join(directory, 'system') : downloadsDirectory;
  const requests: TransferRequest[] = [];
  let capacityBytes = DEFAULT_CAPACITY_BYTES;
  let processController = new AbortController();

  const getFilePath = (fileName: string): string => path.join(downloadsDirectory, fileName);
  const getPartialPath = (fileName: string): string => path.join(partialDirectory, fileName);

  function getUsedBytes(): number {
    return [...new Set([downloadsDirectory, partialDirectory])]
      .flatMap((parent) => fs.readdirSync(parent).map((name) => path.join(parent, name)))
      .reduce((sum, filePath) => sum + (getSizeBytes(filePath) ?? 0), 0);
  }

  function resetSystemDirectory(): void {
    if (platform === 'ios') fs.rmSync(partialDirectory, { recursive: true, force: true });
    fs.mkdirSync(partialDirectory, { recursive: true });
  }

  async function writeBody(
    response: IncomingMessage,
    { fileName, onProgress }: TransferRequest,
    signal: AbortSignal,
  ): Promise<TransferResult> {
    const partialPath = getPartialPath(fileName);
    if (response.statusCode !== 206) fs.writeFileSync(partialPath, '');
    for await (const chunk of response as AsyncIterable<Buffer>) {
      if (signal.aborted) return { outcome: 'paused' };
      if (getUsedBytes() + chunk.length > capacityBytes) {
        return { outcome: 'failed', failure: { kind: 'diskFull' } };
      }
      fs.appendFileSync(partialPath, chunk);
      onProgress(fs.statSync(partialPath).size);
    }
    if (signal.aborted) return { outcome: 'paused' };
    fs.renameSync(partialPath, getFilePath(fileName));
    return { outcome: 'completed', sizeBytes: fs.statSync(getFilePath(fileName)).size };
  }

  async function runTransfer(
    request: TransferRequest,
    signal: AbortSignal,
  ): Promise<TransferResult> {
    const offsetBytes = getSizeBytes(getPartialPath(request.fileName));
    const headers = { ...request.headers, ...(offsetBytes && { Range: `bytes=${offsetBytes}-` }) };
    try {
      const response = await requestLoopbackUrl(request.url, headers, signal);
      const status = response.statusCode ?? 0;
      if (status < 300) return await writeBody(response, request, signal);
      response.destroy();
      return { outcome: 'failed', failure: { kind: 'http', status } };
    } catch {
      if (signal.aborted) return { outcome: 'paused' };
      return { outcome: 'failed', failure: { kind: 'network' } };
    }
  }

  async function downloadFile(request: TransferRequest): Promise<TransferResult> {
    requests.push(request);
    if (request.signal.aborted) return { outcome: 'paused' };
    const processSignal = processController.signal;
    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    request.signal.addEventListener('abort', abortTransfer);
    processSignal.addEventListener('abort', abortTransfer);

    const result = await runTransfer(request, controller.signal);
    processSignal.removeEventListener('abort', abortTransfer);
    if (processSignal.aborted) return new Promise(() => undefined);
    if (platform === 'ios' && result.outcome === 'failed') {
      fs.rmSync(getPartialPath(request.fileName), { force: true });
    }
    return result;
  }

  fs.mkdirSync(downloadsDirectory, { recursive: true });
  resetSystemDirectory();

  return {
    downloadStorage: {
      getFilePath,
      getFileUri: (fileName) => pathToFileURL(getFilePath(fileName)).href,
      getFileSizeBytes: async (fileName) => getSizeBytes(getFilePath(fileName)),
      getFreeSpaceBytes: async () => capacityBytes - getUsedBytes(),
      listFileNames: async () => [...fs.readdirSync(downloadsDirectory)],
      readTextFile: async (fileName) => fs.readFileSync(getFilePath(fileName), 'utf8'),
      writeTextFile: async (fileName, text) => fs.writeFileSync(getFilePath(fileName), text),
      async deleteFile(fileName) {
        fs.rmSync(getFilePath(fileName), { force: true });
        fs.rmSync(getPartialPath(fileName), { force: true });
      },
      setFreeSpaceBytes(freeSpaceBytes) {
        capacityBytes = getUsedBytes() + freeSpaceBytes;
      },
    },
    fileTransfer: {
      requests,
      downloadFile,
      terminateProcess() {
        processController.abort();
        processController = new AbortController();
        resetSystemDirectory();
      },
    },
  };
}

function getSizeBytes(filePath: string): number | null {
  return fs.statSync(filePath, { throwIfNoEntry: false })?.size ?? null;
}
