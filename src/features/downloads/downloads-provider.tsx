import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { useDatabase } from '@/database/database-context';
import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { usePreferenceStore } from '@/features/preferences/use-preference';
import { useReceiverManager } from '@/features/receivers/use-receivers';
import { formatSize } from '@/locales/format-size';
import { translate } from '@/locales/translate';
import { useServices } from '@/services/services-context';

import { startProgressNotification } from './progress-notification';
import { createDownloadQueue, type StorageShortage } from './queue/download-queue';
import { DownloadsContext } from './use-downloads';

export function DownloadsProvider({ children }: PropsWithChildren): ReactElement {
  const { downloadStorage, fileTransfer, network, notifications } = useServices();
  const database = useDatabase();
  const log = useDiagnosticsLog();
  const preferences = usePreferenceStore();
  const receivers = useReceiverManager();
  const [shortage, setShortage] = useState<StorageShortage | null>(null);
  const [context] = useState(() => ({
    queue: createDownloadQueue({
      createId: randomUUID,
      database,
      downloadStorage,
      fileTransfer,
      log,
      network,
      preferences,
      receivers,
    }),
    showStorageShortage: setShortage,
  }));
  const { queue } = context;

  useEffect(() => queue.start(), [queue]);

  useEffect(
    () => startProgressNotification(queue, { notifications, preferences, log }),
    [queue, notifications, preferences, log],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void queue.refreshNetworkType();
    });
    return () => subscription.remove();
  }, [queue]);

  return (
    <DownloadsContext value={context}>
      {children}
      {shortage && (
        <ConfirmSheet
          isVisible
          onClose={() => setShortage(null)}
          title={translate('downloads.failures.notEnoughStorage.title')}
          message={translate('downloads.shortage', {
            required: formatSize(shortage.requiredBytes),
            free: formatSize(shortage.freeBytes),
          })}
          confirmLabel={translate('common.ok')}
        />
      )}
    </DownloadsContext>
  );
}
