import { useEffect, type ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ALL_EDGES, Screen } from '@/components/screen';
import { StatusPanel } from '@/components/status-panel';
import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { translate } from '@/locales/translate';

import { useHideSplashScreen } from './use-hide-splash-screen';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const log = useDiagnosticsLog();
  useHideSplashScreen();
  useEffect(() => {
    log.write('app', 'Render failed', error instanceof Error ? error.stack : error);
  }, [log, error]);

  return (
    <Screen edges={ALL_EDGES}>
      <StatusPanel
        icon="warning-outline"
        title={translate('startup.crashTitle')}
        message={translate('startup.crashMessage')}
        action={{ label: translate('startup.restart'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
