import type { Network, NetworkType } from '@/services/network';
import { createEmitter } from '@/services/subscription';

export interface FakeNetwork extends Network {
  /** Notifies subscribers even when the type is unchanged. Open connections are not affected. */
  setNetworkType(networkType: NetworkType): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<NetworkType>();
  let currentType: NetworkType = 'wifi';
  return {
    getNetworkType: async () => currentType,
    subscribe: changes.subscribe,
    setNetworkType(networkType) {
      currentType = networkType;
      changes.emit(networkType);
    },
  };
}
