import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services-context';

import { subscribeToAppState } from './foreground';
import { useDeviceErrorHandler } from './use-device-error-handler';

/** Undoes the swipes when `isPlayerOpen` ends. iOS dims the whole screen, so brightness also on leaving the app. */
export function useLevelRestoration(isPlayerOpen: boolean): void {
  const { volume, brightness } = useServices();
  const handleError = useDeviceErrorHandler();

  useEffect(() => {
    if (!isPlayerOpen) return;
    const unsubscribe = subscribeToAppState(() => {
      if (AppState.currentState !== 'active') brightness.restoreLevel().catch(handleError);
    });
    return () => {
      unsubscribe();
      volume.restoreLevel().catch(handleError);
      brightness.restoreLevel().catch(handleError);
    };
  }, [isPlayerOpen, volume, brightness, handleError]);
}
