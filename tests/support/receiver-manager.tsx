import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import type { PropsWithChildren, ReactNode } from 'react';

import { createDiagnosticsLog } from '@/features/diagnostics/diagnostics-log';
import { loadPreferenceStore } from '@/features/preferences/preference-store';
import { loadReceiverManager, type ReceiverManager } from '@/features/receivers/receiver-manager';
import { ReceiverManagerContext } from '@/features/receivers/use-receivers';

import { createAppWithReceiver, type AppWithReceiver, type SetupOptions } from './receivers';
import type { TestApp } from './test-app';

interface ManagerSetup {
  manager: ReceiverManager;
  /** For `renderHook`. */
  wrapper(props: PropsWithChildren): ReactNode;
  waitUntilIdle(): Promise<void>;
}

const queryClients: QueryClient[] = [];
afterEach(() => queryClients.splice(0).forEach((queryClient) => queryClient.clear()));

/** A manager on the storage of an app that is not running. */
export async function loadManager({
  database,
  services: { secretStorage },
}: TestApp): Promise<ManagerSetup> {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  queryClients.push(queryClient);
  const log = createDiagnosticsLog(database, await loadPreferenceStore(database));
  const manager = await loadReceiverManager({ database, secretStorage, queryClient, log });
  return {
    manager,
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <ReceiverManagerContext value={manager}>{children}</ReceiverManagerContext>
      </QueryClientProvider>
    ),
    waitUntilIdle: () => waitFor(() => expect(queryClient.isFetching()).toBe(0)),
  };
}

export async function createManager(
  options?: SetupOptions,
): Promise<AppWithReceiver & ManagerSetup> {
  const setup = await createAppWithReceiver(options);
  return { ...setup, ...(await loadManager(setup.app)) };
}
