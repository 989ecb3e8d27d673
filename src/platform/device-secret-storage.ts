import * as SecureStore from 'expo-secure-store';

import type { SecretStorage } from '@/services/secret-storage';

// A locked iPhone must read the password to reconnect a stream or to continue a download.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const deviceSecretStorage: SecretStorage = {
  getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
