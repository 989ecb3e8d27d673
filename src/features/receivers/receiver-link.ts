import { createReceiverClient, type ReceiverClient } from '@/enigma2/receiver-client';
import { isReceiverError, ReceiverError } from '@/enigma2/receiver-error';
import type { DiagnosticsLog } from '@/features/diagnostics/diagnostics-log';

import { buildConnection, type ReceiverLocation, type ReceiverObservations } from './receiver';
import { getStatusAfter, isUnreachableError } from './receiver-status';
import type { ReceiverStore } from './receiver-store';
import { needsIdentification, selectLocation } from './select-location';

export interface ConnectionState {
  /** Null until an address has been verified on the current network. */
  client: ReceiverClient | null;
  /** The last address in use. */
  location: ReceiverLocation;
  /** Why the receiver as a whole cannot be used; null when it can, or before the first request. */
  failure: Error | null;
}

/** In the background the app can be suspended, and so miss a network change. */
const BACKGROUND_VERIFICATION_LIFETIME_MS = 5000;

const INITIAL_CONNECTION_STATE: ConnectionState = {
  client: null,
  location: 'home',
  failure: null,
};

/** The only source of clients for one stored receiver, so none exists for an unverified address. */
export interface ReceiverLink {
  getState(): ConnectionState;
  getClient(): Promise<ReceiverClient>;
  request<Result>(send: (client: ReceiverClient) => Promise<Result>): Promise<Result>;
  check(): Promise<void>;
  /** Requires a new verification, because the network may have changed. */
  expireVerification(): void;
  /** Also forgets the clients, because the settings have changed. */
  reset(): void;
}

interface LinkDependencies {
  store: ReceiverStore;
  log: DiagnosticsLog;
  isInBackground(): boolean;
  onChange(): void;
  onRecovery(): void;
}

/** Work that is valid until the next network or settings change, which aborts `controller`. */
interface Epoch {
  controller: AbortController;
  client?: Promise<ReceiverClient>;
  verifiedAtMs?: number;
  check?: Promise<void>;
}

export function createReceiverLink(
  receiverId: string,
  { store, log, isInBackground, onChange, onRecovery }: LinkDependencies,
): ReceiverLink {
  // Reused across verifications: a client holds the Dreambox session.
  const clients = new Map<ReceiverLocation, ReceiverClient>();
  let state = INITIAL_CONNECTION_STATE;
  let epoch: Epoch = { controller: new AbortController() };
  // The capabilities differ between the addresses: HLS needs one without stream encryption.
  let capabilitiesClient: ReceiverClient | null = null;

  function setState(changes: Partial<ConnectionState>): void {
    state = { ...state, ...changes };
    onChange();
  }

  function saveObservations(observations: Partial<ReceiverObservations>): Promise<void> {
    return store
      .saveObservations(receiverId, observations)
      .catch((error) => log.write('receiver', 'Saving the status failed', error));
  }

  function recordOutcome(failure: Error | null): Promise<void> {
    const hasRecovered = failure === null && state.failure !== null;
    if (String(failure) !== String(state.failure)) {
      log.write('receiver', `Status is ${getStatusAfter(failure)}`, failure ?? undefined);
      setState({ failure });
    }
    if (hasRecovered) onRecovery();
    return saveObservations({ lastStatus: getStatusAfter(failure), lastCheckedAt: Date.now() });
  }

  async function connect(signal: AbortSignal): Promise<ReceiverClient> {
    const receiver = store.findReceiver(receiverId);
    if (!receiver) throw new ReceiverError('cancelled', `Receiver ${receiverId} is not stored`);
    const [location, password] = await Promise.all([
      selectLocation(receiver, signal, { isInBackground: isInBackground() }),
      store.getPassword(receiverId),
    ]);
    if (signal.aborted) throw new ReceiverError('cancelled', 'The verification has expired');

    const connection = {
      ...buildConnection(receiver, location, password),
      family: receiver.family,
    };
    const client: ReceiverClient =
      clients.get(location) ?? createReceiverClient(connection, () => assertVerified(client));
    clients.set(location, client);
    epoch.verifiedAtMs = Date.now();
    setState({ client, location });
    return client;
  }

  /** An operation of several requests can outlast the verification under which it began. */
  async function assertVerified(client: ReceiverClient): Promise<void> {
    if (client === (await getClient().catch(() => null))) return;
    throw new ReceiverError('unreachable', 'The address of the client is no longer verified');
  }

  async function getClient(): Promise<ReceiverClient> {
    const ageMs = Date.now() - (epoch.verifiedAtMs ?? Infinity);
    if (isInBackground() && ageMs > BACKGROUND_VERIFICATION_LIFETIME_MS) expireVerification();
    const startEpoch = epoch;
    try {
      const client = await (epoch.client ??= connect(epoch.controller.signal));
      if (epoch === startEpoch) return client;
    } catch (error) {
      if (epoch === startEpoch) {
        epoch.client = undefined;
        if (error instanceof Error) recordOutcome(error);
        throw error;
      }
    }
    return getClient();
  }

  async function request<Result>(
    send: (client: ReceiverClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await getClient();
    const startEpoch = epoch;
    try {
      const result = await send(client);
      if (epoch === startEpoch && state.failure) check();
      return result;
    } catch (error) {
      if (epoch === startEpoch && !isReceiverError(error, 'cancelled')) handleRequestError(error);
      throw error;
    }
  }

  function handleRequestError(error: unknown): void {
    log.write('receiver', 'Request failed', error);
    if (isReceiverError(error, 'unauthorized')) recordOutcome(error);
    // One slow list, such as the recordings on a sleeping disk, is not an offline receiver.
    else if (isUnreachableError(error) || isReceiverError(error, 'forbidden')) check();
  }

  async function refreshCapabilities(client: ReceiverClient, signal: AbortSignal): Promise<void> {
    capabilitiesClient = client;
    try {
      await saveObservations({ capabilities: await client.getCapabilities({ signal }) });
    } catch (error) {
      capabilitiesClient = null;
      log.write('receiver', 'Reading the capabilities failed', error);
    }
  }

  async function runCheck(): Promise<void> {
    // getClient has recorded its own failure.
    const client = await getClient().catch(() => null);
    if (!client) return;
    const { signal } = epoch.controller;
    try {
      const { family } = await client.getAbout({ signal });
      await Promise.all([recordOutcome(null), saveObservations({ family })]);
      if (client !== capabilitiesClient) refreshCapabilities(client, signal);
    } catch (error) {
      if (signal.aborted) return check();
      const receiver = store.findReceiver(receiverId);
      if (isUnreachableError(error) && receiver && needsIdentification(receiver)) {
        // The other address may answer now, and this one may come back as another device.
        expireVerification();
      }
      if (error instanceof Error) await recordOutcome(error);
    }
  }

  function check(): Promise<void> {
    const startEpoch = epoch;
    return (epoch.check ??= runCheck().finally(() => {
      startEpoch.check = undefined;
    }));
  }

  function expireVerification(): void {
    epoch.controller.abort();
    epoch = { controller: new AbortController() };
    setState({ client: null });
  }

  function reset(): void {
    clients.clear();
    state = INITIAL_CONNECTION_STATE;
    expireVerification();
  }

  return { getState: () => state, getClient, request, check, expireVerification, reset };
}
