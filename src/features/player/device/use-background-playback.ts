import { useEffect, useEffectEvent } from 'react';

import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { useNowPlaying } from '@/features/now-playing/use-now-playing';
import { usePreferenceStore } from '@/features/preferences/use-preference';
import type { MediaCommand } from '@/services/media-controls';
import { useServices } from '@/services/services-context';

import { isForeground, subscribeToBackground } from './foreground';
import { useDeviceErrorHandler } from './use-device-error-handler';

/** Applies the background audio setting, and runs the commands of the system's media controls. */
export function useBackgroundPlayback(): void {
  const { store, session } = useNowPlayingRuntime();
  const { mediaControls } = useServices();
  const preferences = usePreferenceStore();
  const handleError = useDeviceErrorHandler();
  const hasItem = useNowPlaying(({ item }) => item !== null);

  function isPlaybackAllowed(): boolean {
    return (
      isForeground() ||
      preferences.get('backgroundAudio') ||
      store.getState().windowMode === 'system'
    );
  }

  const handleBackground = useEffectEvent(() => {
    if (!isPlaybackAllowed()) session.pause();
  });

  const runCommand = useEffectEvent((command: MediaCommand) => {
    if (command.type === 'play' && isPlaybackAllowed()) session.play();
    if (command.type === 'pause') session.pause();
    if (command.type === 'stop') store.stop();
    if (command.type === 'seek') session.seekTo(command.positionSec * 1000);
  });

  useEffect(() => {
    if (!hasItem) return;
    const unsubscribers = [
      subscribeToBackground(() => handleBackground()),
      mediaControls.subscribe((command) => runCommand(command)),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      mediaControls.hide().catch(handleError);
    };
  }, [hasItem, mediaControls, handleError]);
}
