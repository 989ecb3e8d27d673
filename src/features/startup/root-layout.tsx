import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppShell } from './app-shell';
import { createQueryClient } from './query-client';
import { StorageProvider } from './storage-provider';

export function RootLayout(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  // Cancels the requests in flight and the cache's timers.
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <StorageProvider>
          <AppShell />
        </StorageProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
