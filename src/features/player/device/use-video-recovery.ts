import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { isAudioFileItem, isRadioItem } from '@/features/now-playing/player-item';
import { isLoadingStatus } from '@/playback/playback-status';

import { subscribeToAppState } from './foreground';

/** libVLC on iOS creates its video output only in an active app, so such a stream reopens on return. */
export function useVideoRecovery(): void {
  const { store, session } = useNowPlayingRuntime();

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    let wasLoading = false;
    let hasStartedInactive = false;

    function handleSessionChange(): void {
      const { status, engineKind } = session.getState();
      if (wasLoading && status === 'playing') {
        hasStartedInactive = engineKind === 'libVlc' && AppState.currentState !== 'active';
      }
      wasLoading = isLoadingStatus(status);
    }

    function handleAppStateChange(): void {
      if (!hasStartedInactive || AppState.currentState !== 'active') return;
      hasStartedInactive = false;
      const { item } = store.getState();
      const hasVideo = item !== null && !isRadioItem(item) && !isAudioFileItem(item);
      if (hasVideo && session.getState().status !== 'failed') store.reopen();
    }

    const unsubscribers = [
      session.subscribe(handleSessionChange),
      subscribeToAppState(handleAppStateChange),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [store, session]);
}
