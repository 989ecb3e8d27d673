import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { ALL_EDGES, Screen } from '@/components/screen';
import { StatusPanel } from '@/components/status-panel';
import { DatabaseVersionError } from '@/database/migrate';
import { translate } from '@/locales/translate';
import { useServices } from '@/services/services-context';
import { ThemeProvider } from '@/theme/theme-provider';

import { useHideSplashScreen } from './use-hide-splash-screen';

interface StorageErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

function describeStorageError(error: Error): string {
  return error instanceof DatabaseVersionError
    ? translate('startup.storageTooNew')
    : translate('startup.storageFailedMessage', { cause: error.message });
}

export function StorageErrorScreen({ error, onRetry }: StorageErrorScreenProps): ReactNode {
  const { deleteDatabase } = useServices();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const reset = useMutation({ mutationFn: deleteDatabase, onSuccess: () => onRetry() });
  useHideSplashScreen();

  return (
    <ThemeProvider appearance="system">
      <Screen edges={ALL_EDGES}>
        <StatusPanel
          icon="server-outline"
          title={translate('startup.storageFailedTitle')}
          message={describeStorageError(reset.error ?? error)}
          action={{ label: translate('common.retry'), onPress: () => onRetry() }}
          secondaryAction={{
            label: translate('startup.reset'),
            onPress: () => setIsConfirmingReset(true),
          }}
        />
        <ConfirmSheet
          isVisible={isConfirmingReset}
          onClose={() => setIsConfirmingReset(false)}
          title={translate('startup.resetTitle')}
          message={translate('startup.resetMessage')}
          confirmLabel={translate('startup.resetConfirm')}
          onConfirm={() => reset.mutate()}
          isDestructive
        />
      </Screen>
    </ThemeProvider>
  );
}
