import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ToastProvider } from '@/components/toast';
import { DownloadsProvider } from '@/features/downloads/downloads-provider';
import { NowPlayingProvider } from '@/features/now-playing/now-playing-provider';
import { PlayerOverlay } from '@/features/player/player-overlay';
import { usePreference } from '@/features/preferences/use-preference';
import { PremiumProvider } from '@/features/premium/premium-provider';
import { ReceiversProvider } from '@/features/receivers/receivers-provider';
import { ThemeProvider } from '@/theme/theme-provider';

import { CrashScreen } from './crash-screen';
import { RootStack } from './root-stack';

/** The features' providers around the navigator, outermost first in import order. */
export function AppShell(): ReactNode {
  const appearance = usePreference('appearance');

  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <ToastProvider>
          <ReceiversProvider>
            <NowPlayingProvider>
              <PremiumProvider>
                <DownloadsProvider>
                  <PlayerOverlay>
                    <RootStack />
                  </PlayerOverlay>
                </DownloadsProvider>
              </PremiumProvider>
            </NowPlayingProvider>
          </ReceiversProvider>
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
