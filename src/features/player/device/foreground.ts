import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/services/subscription';

/** iOS is `inactive` under Control Centre or a call banner, where the app stays visible. */
export function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function subscribeToBackground(listener: () => void): Unsubscribe {
  return subscribeToAppState(() => {
    if (!isForeground()) listener();
  });
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isForeground);
}
