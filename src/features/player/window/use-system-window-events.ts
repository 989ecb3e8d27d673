import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { usePlayerActions } from '@/features/now-playing/use-player-actions';
import type { PictureInPictureEvent } from '@/services/picture-in-picture';
import { useServices } from '@/services/services-context';

import { useActiveEngineName } from '../video/use-active-engine';

/** Follows the system's picture-in-picture window of the active engine. */
export function useSystemWindowEvents(): void {
  const { store } = useNowPlayingRuntime();
  const { expandPlayer } = usePlayerActions();
  const { pictureInPicture } = useServices().engines[useActiveEngineName()];

  const handleEvent = useEffectEvent((event: PictureInPictureEvent) => {
    const { item, windowMode } = store.getState();
    // A window also ends when the user plays something else, which must not stop the new item.
    if (!item || (event !== 'entered' && windowMode !== 'system')) return;
    switch (event) {
      case 'entered':
        store.setWindowMode('system');
        // On iOS the app stays on screen behind the window, free for browsing.
        if (Platform.OS === 'ios') store.collapse();
        return;
      case 'expanded':
        store.setUsesHls(false);
        if (store.getState().paneCount === 0) expandPlayer();
        return store.setWindowMode('off');
      case 'closed':
        return store.stop();
    }
  });

  useEffect(() => pictureInPicture?.subscribe((event) => handleEvent(event)), [pictureInPicture]);
}
