import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useServices } from '@/services/services-context';

import { AppShell } from './app-shell';
import { createQueryClient } from './query-client';
import { StorageProvider } from './storage-provider';

export function RootLayout(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  // Cancels the requests in flight and the cache's timers.
  useEffect(() => () => queryClient.clear(), [queryClient]);
  const { display } = useServices();
  // app.json cannot lock Android phones to portrait without locking tablets too. The lock belongs
  // to the activity, which Android can recreate in a running process.
  useEffect(() => void display.setOrientationLock('default'), [display]);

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
