import { createContext, use, useSyncExternalStore } from 'react';

import type { Download } from './download';
import type { DownloadQueue, StorageShortage } from './queue/download-queue';
import type { TransferProgress } from './queue/progress-tracker';

interface DownloadsContextValue {
  queue: DownloadQueue;
  showStorageShortage(shortage: StorageShortage): void;
}

export const DownloadsContext = createContext<DownloadsContextValue | null>(null);

export function useDownloadsContext(): DownloadsContextValue {
  const value = use(DownloadsContext);
  if (!value) throw new Error('useDownloadsContext was called outside DownloadsProvider');
  return value;
}

/** Oldest first. */
export function useDownloads(): readonly Download[] {
  const { queue } = useDownloadsContext();
  return useSyncExternalStore(queue.subscribe, queue.getDownloads);
}

/** Rerenders when the download's state changes, not on its progress. */
export function useDownload(recordingKey: string): Download | null {
  const { queue } = useDownloadsContext();
  return useSyncExternalStore(queue.subscribe, () => queue.findByRecordingKey(recordingKey));
}

/** Rerenders a few times a second while `download` is the one that runs, and never otherwise. */
export function useDownloadProgress({ id, state, receivedBytes }: Download): TransferProgress {
  const { queue } = useDownloadsContext();
  const liveProgress = useSyncExternalStore(queue.subscribeToProgress, () => {
    const progress = queue.getProgress();
    return state === 'downloading' && progress?.downloadId === id ? progress : null;
  });
  return liveProgress ?? { downloadId: id, receivedBytes, bytesPerSecond: null };
}
