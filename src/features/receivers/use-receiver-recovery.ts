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

  useEffect(() => network.subscribe(manager.handleNetworkChange), [manager, network]);

  useEffect(() => {
    manager.setInBackground(AppState.currentState === 'background');
    const subscription = AppState.addEventListener('change', (appState) => {
      // `inactive` alone, as under a system dialog, loses no network event.
      if (appState !== 'inactive') manager.setInBackground(appState === 'background');
    });
    return () => subscription.remove();
  }, [manager]);

  useEffect(() => {
    if (receiverId !== null) manager.checkReceiver(receiverId);
  }, [manager, receiverId]);

  useEffect(() => {
    if (receiverId === null || !isOffline) return;
    const timer = setInterval(() => manager.checkReceiver(receiverId), OFFLINE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [manager, receiverId, isOffline]);
}
