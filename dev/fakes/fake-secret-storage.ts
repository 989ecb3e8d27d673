import type { SecretStorage } from '@/services/secret-storage';

// expo-secure-store throws for any other key.
const KEY_PATTERN = /^[\w.-]+$/;

export interface FakeSecretStorage extends SecretStorage {
  readonly secrets: Map<string, string>;
}

export function createFakeSecretStorage(): FakeSecretStorage {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async (key) => secrets.get(validateKey(key)) ?? null,
    setSecret: async (key, value) => void secrets.set(validateKey(key), value),
    deleteSecret: async (key) => void secrets.delete(validateKey(key)),
  };
}

function validateKey(key: string): string {
  if (!KEY_PATTERN.test(key)) throw new Error(`key=${key} does not match ${KEY_PATTERN}`);
  return key;
}
