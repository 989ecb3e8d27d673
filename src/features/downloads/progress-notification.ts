import type { DiagnosticsLog } from '@/features/diagnostics/diagnostics-log';
import type { PreferenceStore } from '@/features/preferences/preference-store';
import { translate } from '@/locales/translate';
import type { Notifications } from '@/services/notifications';
import type { Unsubscribe } from '@/services/subscription';

import { describeProgress } from './describe-download';
import type { DownloadQueue } from './queue/download-queue';

// Android drops updates that arrive too often.
const UPDATE_INTERVAL_MS = 2000;

interface NotificationDependencies {
  notifications: Notifications;
  preferences: PreferenceStore;
  log: DiagnosticsLog;
}

/** Not a component, because Android stops rendering in the background. */
export function startProgressNotification(
  queue: DownloadQueue,
  { notifications, preferences, log }: NotificationDependencies,
): Unsubscribe {
  let shownAtMs: number | null = null;

  function logFailure(error: unknown): void {
    void log.write('download', 'Updating the notification failed', error);
  }

  function dismissNotification(): void {
    shownAtMs = null;
    notifications.dismissDownloadProgress().catch(logFailure);
  }

  function updateNotification(): void {
    const download = queue.getDownloads().find(({ state }) => state === 'downloading');
    if (!download || !preferences.get('downloadNotification')) {
      if (shownAtMs !== null) dismissNotification();
      return;
    }
    const progress = queue.getProgress();
    if (!progress || (shownAtMs !== null && Date.now() - shownAtMs < UPDATE_INTERVAL_MS)) return;
    shownAtMs = Date.now();
    notifications
      .showDownloadProgress({
        channelName: translate('downloads.title'),
        title: download.recording.title,
        body: describeProgress(download, progress.receivedBytes),
      })
      .catch(logFailure);
  }

  // A killed app leaves its notification behind.
  dismissNotification();
  const subscriptions = [queue.subscribe, queue.subscribeToProgress, preferences.subscribe].map(
    (subscribe) => subscribe(updateNotification),
  );
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    dismissNotification();
  };
}
