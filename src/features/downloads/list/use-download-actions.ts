import { useState } from 'react';

import { useToast } from '@/components/toast';
import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { translate } from '@/locales/translate';

import type { Download } from '../download';
import { useDownloadsContext } from '../use-downloads';
import { usePlayDownload } from '../use-play-download';
import type { DownloadAction } from './download-actions';

interface OpenSheet {
  kind: 'menu' | 'confirmDeletion';
  downloadId: string;
}

export interface DownloadActions {
  openSheet: OpenSheet | null;
  closeSheet(): void;
  runAction(action: DownloadAction, download: Download): void;
  /** Without asking; `runAction` asks first wherever received data would be lost. */
  deleteDownload(download: Download): void;
}

export function useDownloadActions(): DownloadActions {
  const { queue } = useDownloadsContext();
  const { store: nowPlaying } = useNowPlayingRuntime();
  const playDownload = usePlayDownload();
  const showToast = useToast();
  const log = useDiagnosticsLog();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  function deleteDownload({ id, recordingKey }: Download): void {
    const { item } = nowPlaying.getState();
    if (item?.kind === 'download' && item.recordingKey === recordingKey) nowPlaying.stop();
    queue.remove(id).catch((error: unknown) => {
      void log.write('download', `Deleting download ${id} failed`, error);
      showToast(translate('downloads.deleteFailed'), 'alert-circle');
    });
  }

  function runAction(action: DownloadAction, download: Download): void {
    if (action === 'play') playDownload(download);
    else if (action === 'pause') queue.pause(download.id);
    else if (action === 'resume' || action === 'retry') queue.resume(download.id);
    else if (action === 'menu') setOpenSheet({ kind: 'menu', downloadId: download.id });
    else if (action === 'cancel' && download.receivedBytes === 0) deleteDownload(download);
    else setOpenSheet({ kind: 'confirmDeletion', downloadId: download.id });
  }

  return { openSheet, closeSheet: () => setOpenSheet(null), runAction, deleteDownload };
}
