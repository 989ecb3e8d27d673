import type { SecretStorage } from '@/services/secret-storage';

/** The keychain cannot list its keys, so this entry holds the IDs that have a password. */
const RECEIVER_IDS_KEY = 'receiver-password-ids';

interface PasswordStore {
  getPassword(receiverId: string): Promise<string | null>;
  /** A null `password` deletes it. */
  setPassword(receiverId: string, password: string | null): Promise<void>;
  deleteAllPasswords(): Promise<void>;
}

function getPasswordKey(receiverId: string): string {
  return `receiver-password.${receiverId}`;
}

export function createPasswordStore(secretStorage: SecretStorage): PasswordStore {
  async function listReceiverIds(): Promise<string[]> {
    // An unreadable entry, as after a restored backup, must not prevent its own replacement.
    const text = await secretStorage.getSecret(RECEIVER_IDS_KEY).catch(() => null);
    return text?.split(',') ?? [];
  }

  return {
    getPassword: (receiverId) => secretStorage.getSecret(getPasswordKey(receiverId)),
    async setPassword(receiverId, password) {
      if (password === null) return secretStorage.deleteSecret(getPasswordKey(receiverId));
      const receiverIds = new Set(await listReceiverIds()).add(receiverId);
      await secretStorage.setSecret(RECEIVER_IDS_KEY, [...receiverIds].join(','));
      await secretStorage.setSecret(getPasswordKey(receiverId), password);
    },
    async deleteAllPasswords() {
      const keys = (await listReceiverIds()).map(getPasswordKey);
      for (const key of [...keys, RECEIVER_IDS_KEY]) await secretStorage.deleteSecret(key);
    },
  };
}
