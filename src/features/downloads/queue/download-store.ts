import { createEmitter, type Unsubscribe } from '@/services/subscription';

import type { Download } from '../download';
import { deleteDownload, saveDownload } from './download-table';
import type { QueueDependencies } from './queue-dependencies';
import { restoreDownloads } from './restore-downloads';

/** The downloads in memory, oldest first, written through to the database. */
export interface DownloadStore {
  /** Restores the stored downloads once. After a rejection, the next call tries again. */
  load(): Promise<void>;
  getDownloads(): readonly Download[];
  findDownload(downloadId: string): Download | undefined;
  subscribe(listener: () => void): Unsubscribe;
  /** Takes effect at once, and is undone when the write rejects. */
  add(download: Download): Promise<void>;
  /** Takes effect at once, also when the write fails, as on a full disk. Never rejects. */
  update(downloadId: string, changes: Partial<Download>): Promise<void>;
  /** Takes effect at once, and is undone when the write rejects. */
  remove(downloadId: string): Promise<void>;
}

export function createDownloadStore(dependencies: QueueDependencies): DownloadStore {
  const { database, log } = dependencies;
  const emitter = createEmitter();
  let downloads: readonly Download[] = [];
  let loading: Promise<void> | undefined;

  function setDownloads(nextDownloads: readonly Download[]): void {
    downloads = nextDownloads;
    emitter.emit();
  }

  function findDownload(downloadId: string): Download | undefined {
    return downloads.find(({ id }) => id === downloadId);
  }

  function excludeDownload(downloadId: string): void {
    setDownloads(downloads.filter(({ id }) => id !== downloadId));
  }

  return {
    getDownloads: () => downloads,
    findDownload,
    subscribe: emitter.subscribe,
    load: () =>
      (loading ??= restoreDownloads(dependencies).then(setDownloads, (error: unknown) => {
        loading = undefined;
        throw error;
      })),
    async add(download) {
      setDownloads([...downloads, download]);
      try {
        await saveDownload(database, download);
      } catch (error) {
        excludeDownload(download.id);
        throw error;
      }
    },
    async update(downloadId, changes) {
      const previous = findDownload(downloadId);
      if (!previous) return;
      const updated = { ...previous, ...changes };
      setDownloads(downloads.map((download) => (download === previous ? updated : download)));
      await saveDownload(database, updated).catch((error: unknown) =>
        log.write('download', `Saving download ${downloadId} failed`, error),
      );
    },
    async remove(downloadId) {
      const removed = findDownload(downloadId);
      if (!removed) return;
      excludeDownload(downloadId);
      try {
        await deleteDownload(database, downloadId);
      } catch (error) {
        setDownloads([...downloads, removed]);
        throw error;
      }
    },
  };
}
