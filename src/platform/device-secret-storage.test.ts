import { deviceSecretStorage } from './device-secret-storage';

let mockIsLocked = false;

// The keychain refuses a locked device unless the item was stored with AFTER_FIRST_UNLOCK.
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK: 0,
    setItemAsync: async (key, value, options) => items.set(key, { value, ...options }),
    deleteItemAsync: async (key) => items.delete(key),
    async getItemAsync(key) {
      const item = items.get(key);
      if (mockIsLocked && item?.keychainAccessible !== 0)
        throw new Error('User interaction is not allowed.');
      return item?.value ?? null;
    },
  };
});

beforeEach(async () => {
  mockIsLocked = false;
  await deviceSecretStorage.setSecret('receiver-1', 'pässword');
});

it('reads a secret while the device is locked', async () => {
  mockIsLocked = true;

  await expect(deviceSecretStorage.getSecret('receiver-1')).resolves.toBe('pässword');
});

it('deletes a secret', async () => {
  await deviceSecretStorage.deleteSecret('receiver-1');

  await expect(deviceSecretStorage.getSecret('receiver-1')).resolves.toBeNull();
});
