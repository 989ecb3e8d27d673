import { getRecordingKey } from '@/enigma2/recording-paths';
import type { Recording } from '@/enigma2/types';
import type { Unsubscribe } from '@/services/subscription';

import { createPausedStatus, isPending, QUEUED, sumBytes, type Download } from '../download';
import { deleteDownloadFiles } from './download-files';
import { createDownloadStore, type DownloadStore } from './download-store';
import { createProgressTracker, type TransferProgress } from './progress-tracker';
import type { QueueDependencies } from './queue-dependencies';
import { getRequiredBytes } from './required-space';
import { createScheduler } from './scheduler';
import { fetchSourceParts, getTotalBytes } from './source-parts';

export interface StorageShortage {
  requiredBytes: number;
  freeBytes: number;
}

type EnqueueResult =
  | { outcome: 'added' | 'duplicate'; download: Download }
  | ({ outcome: 'notEnoughStorage' } & StorageShortage);

export interface DownloadQueue extends Pick<DownloadStore, 'getDownloads' | 'subscribe'> {
  /** Runs downloads until the returned function is called. */
  start(): Unsubscribe;
  /** Resolves once the downloads of earlier launches are restored. */
  load(): Promise<void>;
  /** For the return to the foreground: a suspended app gets no network events. Never rejects. */
  refreshNetworkType(): Promise<void>;
  findByRecordingKey(recordingKey: string): Download | null;
  getProgress(): TransferProgress | null;
  subscribeToProgress(listener: () => void): Unsubscribe;
  /** Counts the running transfer too. */
  getUsedBytes(): number;
  enqueue(receiverId: string, recording: Recording): Promise<EnqueueResult>;
  pause(downloadId: string): void;
  /** Also retries a failed download. */
  resume(downloadId: string): void;
  /** Cancels or deletes the download, with its files. */
  remove(downloadId: string): Promise<void>;
}

export function createDownloadQueue(dependencies: QueueDependencies): DownloadQueue {
  const { createId, downloadStorage, log, network, preferences, receivers } = dependencies;
  const store = createDownloadStore(dependencies);
  const tracker = createProgressTracker();
  const scheduler = createScheduler(dependencies, store, tracker);
  let isStarted = false;

  async function load(): Promise<void> {
    await store.load();
    scheduler.schedule();
  }

  async function refreshNetworkType(): Promise<void> {
    const networkType = await network.getNetworkType().catch((error: unknown) => {
      void log.write('download', 'Reading the network type failed', error);
      return 'other' as const;
    });
    if (isStarted && networkType !== scheduler.getNetworkType()) {
      scheduler.setNetworkType(networkType);
    }
  }

  function start(): Unsubscribe {
    isStarted = true;
    const subscriptions = [
      network.subscribe(scheduler.setNetworkType),
      preferences.subscribe(scheduler.schedule),
      receivers.subscribe(scheduler.schedule),
    ];
    void refreshNetworkType();
    load().catch((error: unknown) => log.write('download', 'Loading the downloads failed', error));
    return () => {
      isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      scheduler.setNetworkType(null);
    };
  }

  function findByRecordingKey(recordingKey: string): Download | null {
    return store.getDownloads().find((download) => download.recordingKey === recordingKey) ?? null;
  }

  /** Null when the receiver does not answer; the first attempt then checks the space. */
  function fetchSizeBytes(receiverId: string, filePath: string): Promise<number | null> {
    return receivers
      .request(receiverId, (client) => fetchSourceParts(client, filePath))
      .then(getTotalBytes, () => null);
  }

  function getReceivedBytes({ id, receivedBytes }: Download): number {
    const progress = tracker.getProgress();
    return progress?.downloadId === id ? progress.receivedBytes : receivedBytes;
  }

  /** The bytes that the unfinished downloads have yet to write. */
  function getReservedBytes(): number {
    return sumBytes(
      store
        .getDownloads()
        .filter(({ state }) => state !== 'failed')
        .map((download) => (download.totalBytes ?? 0) - getReceivedBytes(download)),
    );
  }

  async function enqueue(receiverId: string, recording: Recording): Promise<EnqueueResult> {
    const { filePath, title, channelName, startedAtMs, durationSec } = recording;
    const recordingKey = getRecordingKey(receiverId, filePath);
    await store.load();
    const totalBytes = recording.sizeBytes ?? (await fetchSizeBytes(receiverId, filePath));
    const freeBytes = await downloadStorage.getFreeSpaceBytes();

    // No await from here to `add`, so that concurrent calls see each other.
    const duplicate = findByRecordingKey(recordingKey);
    if (duplicate) return { outcome: 'duplicate', download: duplicate };
    const requiredBytes = getRequiredBytes((totalBytes ?? 0) + getReservedBytes());
    if (freeBytes < requiredBytes) return { outcome: 'notEnoughStorage', requiredBytes, freeBytes };

    const download: Download = {
      ...QUEUED,
      id: createId(),
      recordingKey,
      receiverId,
      recording: { filePath, title, channelName, startedAtMs, durationSec },
      createdAtMs: Date.now(),
      parts: [],
      totalBytes,
      receivedBytes: 0,
    };
    await store.add(download);
    scheduler.schedule();
    return { outcome: 'added', download: store.findDownload(download.id) ?? download };
  }

  return {
    start,
    load,
    refreshNetworkType,
    getDownloads: store.getDownloads,
    findByRecordingKey,
    subscribe: store.subscribe,
    getProgress: tracker.getProgress,
    subscribeToProgress: tracker.subscribe,
    getUsedBytes: () => sumBytes(store.getDownloads().map(getReceivedBytes)),
    enqueue,
    pause(downloadId) {
      const download = store.findDownload(downloadId);
      if (!download || !isPending(download)) return;
      void scheduler.interrupt(downloadId);
      void store.update(downloadId, createPausedStatus('user'));
      scheduler.schedule();
    },
    resume(downloadId) {
      const state = store.findDownload(downloadId)?.state;
      if (state !== 'paused' && state !== 'failed') return;
      void scheduler.interrupt(downloadId);
      void store.update(downloadId, QUEUED);
      scheduler.schedule();
    },
    async remove(downloadId) {
      const download = store.findDownload(downloadId);
      if (!download) return;
      try {
        await Promise.all([scheduler.interrupt(downloadId), store.remove(downloadId)]);
        await deleteDownloadFiles(downloadStorage, download);
      } finally {
        scheduler.schedule();
      }
    },
  };
}
