import { randomUUID } from 'node:crypto';

import type { Database } from '@/database/database';
import type { ReceiverSettings } from '@/features/receivers/receiver';
import { loadReceiverStore } from '@/features/receivers/receiver-store';
import type { SecretStorage } from '@/services/secret-storage';

export interface StoredReceiverOptions extends Partial<ReceiverSettings> {
  host: string;
  webPort: number;
  streamPort: number;
  password?: string;
}

/**
 * Stores a receiver and returns its ID; the first one becomes active. The app loads its receivers
 * once, so call this before rendering it.
 */
export async function storeReceiver(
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
