import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { loadReceiverManager } from '@/features/receivers/receiver-manager';
import { ReceiverManagerContext } from '@/features/receivers/use-receivers';

import { createAppWithReceiver } from './receivers';

const queryClients = [];
afterEach(() => queryClients.splice(0).forEach((queryClient) => queryClient.clear()));

export async function loadManager({ database, services: { secretStorage } }) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  queryClients.push(queryClient);
  const log = { write: jest.fn() };
  const manager = await loadReceiverManager({ database, secretStorage, queryClient, log });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <ReceiverManagerContext value={manager}>{children}</ReceiverManagerContext>
    </QueryClientProvider>
  );
  const waitUntilIdle = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { manager, wrapper, waitUntilIdle };
}

export async function createManager(options) {
  const setup = await createAppWithReceiver(options);
  return { ...setup, ...(await loadManager(setup.app)) };
}
