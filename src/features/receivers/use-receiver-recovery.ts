import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services-context';

import { useIsReceiverOffline, useReceiverManager } from './use-receivers';

const OFFLINE_CHECK_INTERVAL_MS = 5000;

/** Checks the receiver at once, after each possible network change, and while it is offline. */
export function useReceiverRecovery(receiverId: string | null): void {
  const manager = useReceiverManager();
  const { network } = useServices();
  const isOffline = useIsReceiverOffline(receiverId);

  useEffect(() => {
    if (receiverId === null) return;
    manager.checkReceiver(receiverId);

    const reconnect = (): void => {
      manager.handleNetworkChange();
      manager.checkReceiver(receiverId);
    };
    const unsubscribeFromNetwork = network.subscribe(reconnect);
    // A suspended app gets no network events. `inactive` alone, as under a system dialog, loses none.
    let wasInBackground = AppState.currentState === 'background';
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && wasInBackground) reconnect();
      if (appState !== 'inactive') wasInBackground = appState === 'background';
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [manager, network, receiverId]);

  useEffect(() => {
    if (receiverId === null || !isOffline) return;
    const timer = setInterval(() => manager.checkReceiver(receiverId), OFFLINE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [manager, receiverId, isOffline]);
}
