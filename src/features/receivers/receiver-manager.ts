import type { QueryClient } from '@tanstack/react-query';

import type { Database } from '@/database/database';
import type { ReceiverClient } from '@/enigma2/receiver-client';
import type { DiagnosticsLog } from '@/features/diagnostics/diagnostics-log';
import type { SecretStorage } from '@/services/secret-storage';
import { createEmitter, type Unsubscribe } from '@/services/subscription';

import type { ReceiverObservations, ReceiverSettings } from './receiver';
import { createReceiverLink, type ConnectionState, type ReceiverLink } from './receiver-link';
import { getReceiverQueryKey, restartReceiverQueries } from './receiver-query-keys';
import { loadReceiverStore, type ReceiverStore } from './receiver-store';

interface ReceiverChange {
  receiverId: string;
  settings: ReceiverSettings;
  password: string | null;
  /** What a test of these settings found. */
  observations: Partial<ReceiverObservations>;
}

export interface ReceiverManager extends Pick<
  ReceiverStore,
  'getReceivers' | 'findReceiver' | 'getPassword' | 'activateReceiver'
> {
  database: Database;
  log: DiagnosticsLog;
  /** `listener` runs after each change of a receiver or a connection state. */
  subscribe(listener: () => void): Unsubscribe;
  getConnectionState(receiverId: string): ConnectionState;
  /** Waits for a verified address. Call it for each stream or transfer; do not keep the client. */
  getClient(receiverId: string): Promise<ReceiverClient>;
  /** As `getClient`, and the outcome of `send` updates the receiver's status. */
  request<Result>(
    receiverId: string,
    send: (client: ReceiverClient) => Promise<Result>,
  ): Promise<Result>;
  /** Updates the status with one `about` request. Never rejects. */
  checkReceiver(receiverId: string): Promise<void>;
  /** Requires a new verification of every address, and checks the active receiver. */
  handleNetworkChange(): void;
  setInBackground(isInBackground: boolean): void;
  saveReceiver(change: ReceiverChange): Promise<void>;
  deleteReceiver(receiverId: string): Promise<void>;
}

interface ManagerDependencies {
  database: Database;
  secretStorage: SecretStorage;
  queryClient: QueryClient;
  log: DiagnosticsLog;
}

export async function loadReceiverManager({
  database,
  secretStorage,
  queryClient,
  log,
}: ManagerDependencies): Promise<ReceiverManager> {
  const changes = createEmitter();
  const links = new Map<string, ReceiverLink>();
  const store = await loadReceiverStore(database, secretStorage, changes.emit);
  let isInBackground = false;

  await store
    .deleteOrphanedPasswords()
    .catch((error) => log.write('receiver', 'Deleting orphaned passwords failed', error));

  function getLink(receiverId: string): ReceiverLink {
    const link =
      links.get(receiverId) ??
      createReceiverLink(receiverId, {
        store,
        log,
        isInBackground: () => isInBackground,
        onChange: changes.emit,
        onRecovery: () =>
          restartReceiverQueries(
            queryClient,
            receiverId,
            ({ state }) => state.status === 'error' && state.fetchStatus === 'idle',
          ),
      });
    links.set(receiverId, link);
    return link;
  }

  function handleNetworkChange(): void {
    links.forEach((link, receiverId) => {
      link.expireVerification();
      restartReceiverQueries(
        queryClient,
        receiverId,
        (query) => query.isActive() && query.state.fetchStatus === 'fetching',
      );
      if (store.findReceiver(receiverId)?.isActive) link.check();
    });
  }

  return {
    database,
    log,
    getReceivers: store.getReceivers,
    findReceiver: store.findReceiver,
    getPassword: store.getPassword,
    activateReceiver: store.activateReceiver,
    subscribe: changes.subscribe,
    getConnectionState: (receiverId) => getLink(receiverId).getState(),
    getClient: (receiverId) => getLink(receiverId).getClient(),
    request: (receiverId, send) => getLink(receiverId).request(send),
    checkReceiver: (receiverId) => getLink(receiverId).check(),
    handleNetworkChange,
    setInBackground(nextIsInBackground) {
      const hasReturned = isInBackground && !nextIsInBackground;
      isInBackground = nextIsInBackground;
      // A suspended app gets no network events.
      if (hasReturned) handleNetworkChange();
    },
    async saveReceiver({ receiverId, settings, password, observations }) {
      await store.saveReceiver(receiverId, settings, password);
      getLink(receiverId).reset();
      restartReceiverQueries(queryClient, receiverId);
      await store.saveObservations(receiverId, observations);
      getLink(receiverId).check();
    },
    async deleteReceiver(receiverId) {
      await store.deleteReceiver(receiverId);
      getLink(receiverId).reset();
      queryClient.removeQueries({ queryKey: getReceiverQueryKey(receiverId) });
    },
  };
}
