import type { NetworkType } from '@/services/network';

import {
  createPausedStatus,
  isPending,
  QUEUED,
  type Download,
  type DownloadStatus,
} from '../download';
import { getStoredBytes } from './download-files';
import type { DownloadStore } from './download-store';
import { getErrorStatus, getFailureStatus } from './error-status';
import type { ProgressTracker } from './progress-tracker';
import type { QueueDependencies } from './queue-dependencies';
import { createRetryTimers } from './retry-timers';
import { runAttempt } from './run-attempt';

/** Runs the pending downloads of a store, one at a time and oldest first. */
interface Scheduler {
  /** Call after each change of the downloads, the receivers or the preferences. */
  schedule(): void;
  /** Null stops the scheduler. Restarts a running transfer, whose address is no longer verified. */
  setNetworkType(networkType: NetworkType | null): void;
  getNetworkType(): NetworkType | null;
  /** Ends the download's attempt and its wait for a retry. Resolves once no transfer writes. */
  interrupt(downloadId: string): Promise<void>;
}

interface RunningAttempt {
  downloadId: string;
  controller: AbortController;
  completion: Promise<void>;
}

export function createScheduler(
  dependencies: QueueDependencies,
  store: DownloadStore,
  tracker: ProgressTracker,
): Scheduler {
  const { downloadStorage, log, preferences, receivers } = dependencies;
  const retryTimers = createRetryTimers(schedule);
  let networkType: NetworkType | null = null;
  let running: RunningAttempt | null = null;

  /** The status that keeps `download` from running, whatever the receiver would answer. */
  function getBlockingStatus(download: Download): DownloadStatus | null {
    if (download.state === 'done') return null;
    if (!receivers.findReceiver(download.receiverId)) return getFailureStatus('receiverRemoved');
    if (!isPending(download)) return null;
    if (networkType === 'none') return createPausedStatus('noNetwork');
    const needsWifi = networkType !== 'wifi' && preferences.get('downloadsOnWifiOnly');
    return needsWifi ? createPausedStatus('noWifi') : null;
  }

  function applyBlockingStatus(download: Download): void {
    const status = getBlockingStatus(download);
    if (!status) {
      if (isBlockedByNetwork(download)) void store.update(download.id, QUEUED);
    } else if (!isSameStatus(status, download)) {
      void interrupt(download.id);
      void store.update(download.id, status);
    }
  }

  function findNextDownload(): Download | undefined {
    const candidates = store
      .getDownloads()
      .filter((download) => isPending(download) && !isBlockedByNetwork(download));
    // One download polls an unreachable receiver; the others keep their order behind it.
    const unreachableIds = candidates
      .filter(({ id, pauseReason }) => pauseReason === 'unreachable' && retryTimers.isWaiting(id))
      .map(({ receiverId }) => receiverId);
    return candidates.find(
      ({ id, receiverId }) => !retryTimers.isWaiting(id) && !unreachableIds.includes(receiverId),
    );
  }

  function schedule(): void {
    if (networkType === null) return;
    store.getDownloads().forEach(applyBlockingStatus);
    const download = running ? undefined : findNextDownload();
    if (!download) return;

    const controller = new AbortController();
    // Deferred, because the attempt can call `schedule` through a listener before its first await.
    const completion = Promise.resolve()
      .then(() => attemptDownload(download, controller.signal))
      .finally(() => {
        running = null;
        schedule();
      });
    running = { downloadId: download.id, controller, completion };
  }

  async function attemptDownload(download: Download, signal: AbortSignal): Promise<void> {
    try {
      await runAttempt(dependencies, {
        download,
        signal,
        saveChanges: (changes) => store.update(download.id, changes),
        onProgress: (receivedBytes) => tracker.reportBytes(download.id, receivedBytes),
      });
    } catch (error) {
      if (!signal.aborted) await saveError(download, error, signal);
    }
    tracker.finish();
  }

  async function saveError(before: Download, error: unknown, signal: AbortSignal): Promise<void> {
    const download = store.findDownload(before.id) ?? before;
    // iOS discards the partial data of a failed transfer, so the last progress does not count.
    const receivedBytes =
      download.state === 'downloading'
        ? await getStoredBytes(downloadStorage, download).catch(() => 0)
        : download.receivedBytes;
    if (signal.aborted) return;

    const status = getErrorStatus(error);
    if (status.state === 'failed' || status.pauseReason !== download.pauseReason) {
      void log.write('download', `Download ${download.id} is ${status.state}`, error);
    }
    if (receivedBytes > before.receivedBytes) retryTimers.reset(download.id);
    if (status.state === 'paused') retryTimers.startTimer(download.id);
    await store.update(download.id, { ...status, receivedBytes });
  }

  async function interrupt(downloadId: string): Promise<void> {
    retryTimers.reset(downloadId);
    if (running?.downloadId !== downloadId) return;
    const { controller, completion } = running;
    if (!controller.signal.aborted) {
      controller.abort();
      saveInterruption(downloadId);
    }
    await completion;
  }

  function saveInterruption(downloadId: string): void {
    const receivedBytes = tracker.finish();
    if (store.findDownload(downloadId)?.state !== 'downloading') return;
    void store.update(downloadId, { ...QUEUED, ...(receivedBytes !== null && { receivedBytes }) });
  }

  return {
    schedule,
    interrupt,
    getNetworkType: () => networkType,
    setNetworkType(nextType) {
      networkType = nextType;
      retryTimers.resetAll();
      if (running) void interrupt(running.downloadId);
      schedule();
    },
  };
}

function isSameStatus(first: DownloadStatus, second: DownloadStatus): boolean {
  return (
    first.state === second.state &&
    first.pauseReason === second.pauseReason &&
    first.failure?.title === second.failure?.title
  );
}

function isBlockedByNetwork({ pauseReason }: Download): boolean {
  return pauseReason === 'noNetwork' || pauseReason === 'noWifi';
}
