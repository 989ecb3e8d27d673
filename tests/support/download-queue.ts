import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createCipheriv, createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Recording } from '@/enigma2/types';
import { createDiagnosticsLog } from '@/features/diagnostics/diagnostics-log';
import type { Download } from '@/features/downloads/download';
import { getPartFileName } from '@/features/downloads/queue/download-files';
import { createDownloadQueue, type DownloadQueue } from '@/features/downloads/queue/download-queue';
import { loadPreferenceStore, type PreferenceStore } from '@/features/preferences/preference-store';
import { loadReceiverManager, type ReceiverManager } from '@/features/receivers/receiver-manager';

import type { FakeServices } from '../../dev/fakes/fake-services';
import type { FakeReceiver } from '../../dev/receiver/fake-receiver';
import type { Fault } from '../../dev/receiver/faults';
import { createAppWithReceiver } from './receivers';
import type { TestApp } from './test-app';

const POLLING = { interval: 5 };

export interface QueueHarness {
  app: TestApp;
  services: FakeServices;
  receiver: FakeReceiver;
  receiverId: string;
  receivers: ReceiverManager;
  preferences: PreferenceStore;
  /** The queue of the current launch. */
  queue: DownloadQueue;
  /** Ends the process as the system would. */
  kill(): void;
  launch(): Promise<void>;
  /** Writes the parts to the receiver's disk and returns the recording as it is listed. */
  addRecording(title: string, parts: Buffer[]): Recording;
  /** Resolves with the ID of the added download. */
  enqueue(recording: Recording): Promise<string>;
  /** Applies `fault` to the next transfer, and not to the HEAD requests before it. */
  failNextTransfer(fault: Fault): void;
  waitForDownload(downloadId: string, expected: Partial<Download>): Promise<void>;
  waitForBytes(receivedBytes: number): Promise<void>;
  hashStoredParts(downloadId: string): string[];
}

const harnesses: QueueHarness[] = [];
afterEach(() => harnesses.splice(0).forEach((harness) => harness.kill()));

/** Pseudorandom bytes, so that a misplaced or spliced range changes the hash. */
export function createContent(sizeBytes: number, seed = 0): Buffer {
  const key = createHash('md5').update(String(seed)).digest();
  return createCipheriv('aes-128-ctr', key, key).update(Buffer.alloc(sizeBytes));
}

export function hashContent(content: Buffer): string {
  return createHash('sha1').update(content).digest('hex');
}

export function getPartPath(filePath: string, partIndex: number): string {
  return partIndex === 0 ? filePath : `${filePath}.00${partIndex}`;
}

function writeRecording(receiver: FakeReceiver, title: string, parts: Buffer[]): Recording {
  const directory = '/media/hdd/movie/';
  const filePath = `${directory}${title}.ts`;
  parts.forEach((content, index) => receiver.writeFile(getPartPath(filePath, index), content));
  return {
    filePath,
    directory,
    title,
    channelName: 'Aurora One HD',
    shortDescription: '',
    longDescription: '',
    startedAtMs: null,
    durationSec: 3600,
    sizeBytes: parts.reduce((sum, content) => sum + content.length, 0),
    watchedPercent: null,
  };
}

/** The real queue, without React, on the preset's transfer semantics and a stand-in receiver. */
export async function launchQueue(
  options?: Parameters<typeof createAppWithReceiver>[0],
): Promise<QueueHarness> {
  const { app, receiver, receiverId } = await createAppWithReceiver(options);
  const { database, services } = app;
  const preferences = await loadPreferenceStore(database);
  const log = createDiagnosticsLog(database, preferences);
  const queryClient = new QueryClient();
  const receivers = await loadReceiverManager({ ...services, database, queryClient, log });
  const dependencies = { ...services, database, log, preferences, receivers, createId: randomUUID };
  const { downloadStorage, fileTransfer } = services;
  const pendingFaults: Fault[] = [];
  let stopQueue: (() => void) | undefined;

  const { downloadFile } = fileTransfer;
  fileTransfer.downloadFile = (request) => {
    const fault = pendingFaults.shift();
    if (fault) receiver.injectFault('file', fault, { count: 1 });
    return downloadFile(request);
  };

  function findDownload(downloadId: string): Download {
    const download = harness.queue.getDownloads().find(({ id }) => id === downloadId);
    if (!download) throw new Error(`The queue has no download ${downloadId}`);
    return download;
  }

  const harness: QueueHarness = {
    app,
    services,
    receiver,
    receiverId,
    receivers,
    preferences,
    queue: createDownloadQueue(dependencies),
    kill() {
      fileTransfer.terminateProcess();
      stopQueue?.();
    },
    async launch() {
      harness.queue = createDownloadQueue(dependencies);
      stopQueue = harness.queue.start();
      await harness.queue.load();
    },
    addRecording: (title, parts) => writeRecording(receiver, title, parts),
    async enqueue(recording) {
      const result = await harness.queue.enqueue(receiverId, recording);
      if (result.outcome !== 'added') throw new Error(`enqueue gave ${result.outcome}`);
      return result.download.id;
    },
    failNextTransfer: (fault) => void pendingFaults.push(fault),
    waitForDownload: (downloadId, expected) =>
      waitFor(() => expect(findDownload(downloadId)).toMatchObject(expected), POLLING),
    waitForBytes: (receivedBytes) =>
      waitFor(() => expect(harness.queue.getProgress()).toMatchObject({ receivedBytes }), POLLING),
    hashStoredParts(downloadId) {
      const download = findDownload(downloadId);
      return download.parts.map((_part, index) =>
        hashContent(readFileSync(downloadStorage.getFilePath(getPartFileName(download, index)))),
      );
    },
  };
  harnesses.push(harness);
  await harness.launch();
  return harness;
}

export const FILM = createContent(1_000_000);
export const STALL_BYTES = 400_000;

/** Launches a queue whose download of `FILM` has stalled after `STALL_BYTES`. */
export async function launchStalledDownload(
  options?: Parameters<typeof launchQueue>[0],
): Promise<{ harness: QueueHarness; recording: Recording; id: string }> {
  const harness = await launchQueue(options);
  const recording = harness.addRecording('Film', [FILM]);
  harness.failNextTransfer({ kind: 'stall', afterBytes: STALL_BYTES });
  const id = await harness.enqueue(recording);
  await harness.waitForBytes(STALL_BYTES);
  return { harness, recording, id };
}

/** The Range header of each transfer, oldest first; undefined for one from the start. */
export function listTransferRanges(receiver: FakeReceiver): unknown[] {
  return receiver
    .getRequests('file')
    .filter(({ method }) => method === 'GET')
    .map(({ headers }) => headers.range);
}
