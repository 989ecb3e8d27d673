import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { Network, NetworkType } from '@/services/network';

import { createTaskQueue } from './task-queue';

export const deviceNetwork: Network = {
  getNetworkType: async () => convertState(await getNetworkStateAsync()),
  // Android emits on every change of signal strength, and iOS when the listener is added.
  subscribe(listener) {
    const enqueueTask = createTaskQueue();
    let lastNetworkKey: string | undefined;
    let isSubscribed = true;

    async function handleState(state: NetworkState): Promise<void> {
      const networkKey = await getNetworkKey(state);
      const hasChanged = networkKey !== lastNetworkKey;
      lastNetworkKey = networkKey;
      if (hasChanged && isSubscribed) listener(convertState(state));
    }

    void enqueueTask(async () => {
      lastNetworkKey = await getNetworkKey(await getNetworkStateAsync());
    });
    const subscription = addNetworkStateListener((state) => {
      void enqueueTask(() => handleState(state));
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};

async function getNetworkKey(state: NetworkState): Promise<string> {
  const address = await getIpAddressAsync().catch(() => 'unknown');
  return `${convertState(state)} ${address}`;
}

// isInternetReachable does not matter: a receiver is reachable on a LAN without internet access.
function convertState({ type, isConnected }: NetworkState): NetworkType {
  if (!isConnected) return 'none';
  if (type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET) return 'wifi';
  return type === NetworkStateType.CELLULAR ? 'cellular' : 'other';
}
