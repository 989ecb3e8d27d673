import { randomUUID } from 'node:crypto';

import type { Database } from '@/database/database';
import type { ReceiverAddress, ReceiverSettings } from '@/features/receivers/receiver';
import { loadReceiverStore } from '@/features/receivers/receiver-store';
import type { SecretStorage } from '@/services/secret-storage';

import type { FakeReceiver } from '../../dev/receiver/fake-receiver';
import { createTestApp, startReceiver, type TestApp } from './test-app';

interface StoredReceiverOptions extends Partial<ReceiverSettings> {
  host: string;
  webPort: number;
  streamPort: number;
  password?: string;
}

/**
 * Stores a receiver and returns its ID; the first one becomes active. The app loads its receivers
 * once, so call this before rendering it.
 */
async function storeReceiver(
  { database, secretStorage }: { database: Database; secretStorage: SecretStorage },
  { password, ...settings }: StoredReceiverOptions,
): Promise<string> {
  const receiverId = randomUUID();
  const store = await loadReceiverStore(database, secretStorage, () => undefined);
  const defaults = {
    name: 'Living room',
    useHttps: false,
    streamUsesHttps: false,
    username: null,
    streamAuth: false,
    remoteAddress: null,
  };
  await store.saveReceiver(receiverId, { ...defaults, ...settings }, password ?? null);
  return receiverId;
}

/** The address of the stand-in `receiver`, without HTTPS. */
export function getPlainAddress({ host, webPort, streamPort }: FakeReceiver): ReceiverAddress {
  return { host, webPort, streamPort, useHttps: false, streamUsesHttps: false };
}

/** Stores the stand-in `receiver` with its ports and the login that it requires. */
export function storeFakeReceiver(
  app: TestApp,
  receiver: FakeReceiver,
  settings?: Partial<StoredReceiverOptions>,
): Promise<string> {
  const { host, webPort, streamPort } = receiver;
  const { webLogin, streamLogin } = receiver.getOptions();
  return storeReceiver(
    { database: app.database, secretStorage: app.services.secretStorage },
    {
      host,
      webPort,
      streamPort,
      ...(webLogin ?? streamLogin),
      streamAuth: streamLogin !== null,
      ...settings,
    },
  );
}

export interface SetupOptions {
  receiver?: Parameters<typeof startReceiver>[0];
  settings?: Partial<StoredReceiverOptions>;
}

export interface AppWithReceiver {
  app: TestApp;
  receiver: FakeReceiver;
  receiverId: string;
}

/** An app that has stored a running stand-in receiver, and has not been launched yet. */
export async function createAppWithReceiver(options: SetupOptions = {}): Promise<AppWithReceiver> {
  const [app, receiver] = await Promise.all([createTestApp(), startReceiver(options.receiver)]);
  return { app, receiver, receiverId: await storeFakeReceiver(app, receiver, options.settings) };
}

export async function launchWithReceiver({
  url,
  ...options
}: SetupOptions & { url?: string } = {}): Promise<AppWithReceiver> {
  const setup = await createAppWithReceiver(options);
  await setup.app.launch(url);
  return setup;
}
