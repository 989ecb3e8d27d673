import { replaceEqualDeep } from '@tanstack/react-query';

import type { Database } from '@/database/database';
import type { SecretStorage } from '@/services/secret-storage';

import { createPasswordStore } from './password-store';
import type { Receiver, ReceiverObservations, ReceiverSettings } from './receiver';
import {
  deleteReceiverRow,
  selectReceivers,
  updateActiveReceiver,
  updateObservations,
  upsertReceiver,
} from './receiver-table';

/** The stored receivers, mirrored in memory so that screens read them synchronously. */
export interface ReceiverStore {
  getReceivers(): Receiver[];
  findReceiver(receiverId: string | null): Receiver | null;
  getPassword(receiverId: string): Promise<string | null>;
  saveReceiver(
    receiverId: string,
    settings: ReceiverSettings,
    password: string | null,
  ): Promise<void>;
  saveObservations(receiverId: string, observations: Partial<ReceiverObservations>): Promise<void>;
  activateReceiver(receiverId: string): Promise<void>;
  deleteReceiver(receiverId: string): Promise<void>;
  /** The keychain outlives the database: after a reset, and on iOS after a reinstallation. */
  deleteOrphanedPasswords(): Promise<void>;
}

export async function loadReceiverStore(
  database: Database,
  secretStorage: SecretStorage,
  onChange: () => void,
): Promise<ReceiverStore> {
  const { getPassword, setPassword, deleteAllPasswords } = createPasswordStore(secretStorage);
  let receivers = await selectReceivers(database);

  async function reloadReceivers(): Promise<void> {
    const storedReceivers = await selectReceivers(database);
    receivers = replaceEqualDeep(receivers, storedReceivers);
    onChange();
  }

  /** Secret storage has no transactions, so a failed `changeRow` restores the previous password. */
  async function changePasswordAndRow(
    receiverId: string,
    password: string | null,
    changeRow: () => Promise<void>,
  ): Promise<void> {
    // An unreadable entry, as after a restored backup, must not prevent its own replacement.
    const previousPassword = await getPassword(receiverId).catch(() => null);
    await setPassword(receiverId, password);
    try {
      await changeRow();
    } catch (error) {
      await setPassword(receiverId, previousPassword);
      throw error;
    }
    await reloadReceivers();
  }

  return {
    getReceivers: () => receivers,
    findReceiver: (receiverId) => receivers.find(({ id }) => id === receiverId) ?? null,
    getPassword,
    saveReceiver: (receiverId, settings, password) =>
      changePasswordAndRow(receiverId, password, () =>
        upsertReceiver(database, receiverId, settings),
      ),
    async saveObservations(receiverId, observations) {
      await updateObservations(database, receiverId, observations);
      await reloadReceivers();
    },
    async activateReceiver(receiverId) {
      await updateActiveReceiver(database, receiverId);
      await reloadReceivers();
    },
    deleteReceiver: (receiverId) =>
      changePasswordAndRow(receiverId, null, () => deleteReceiverRow(database, receiverId)),
    async deleteOrphanedPasswords() {
      if (receivers.length === 0) await deleteAllPasswords();
    },
  };
}
