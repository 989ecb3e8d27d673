import ExpoPip from 'expo-pip';
import { AppState } from 'react-native';

import type { PictureInPicture, PictureInPictureEvent } from '@/services/picture-in-picture';
import { createEmitter } from '@/services/subscription';

import { waitForWindow } from './picture-in-picture-entry';

const WINDOW_RATIO = { width: 16, height: 9 };
const EXPAND_TIMEOUT_MS = 1000;

export interface AndroidPictureInPicture extends PictureInPicture {
  /** Call on every engine time event: JavaScript timers do not run in the background. */
  detectClosedWindow(): void;
}

/** Closing and expanding send the same native event. Only expanding activates the app afterwards. */
export function createAndroidPictureInPicture(): AndroidPictureInPicture {
  const events = createEmitter<PictureInPictureEvent>();
  let exitedAtMs: number | null = null;

  function finishExit(event: 'expanded' | 'closed'): void {
    exitedAtMs = null;
    events.emit(event);
  }

  function detectExpandedWindow(): void {
    if (exitedAtMs !== null && AppState.currentState === 'active') finishExit('expanded');
  }

  AppState.addEventListener('change', detectExpandedWindow);
  ExpoPip.addEventListener('onPipModeChange', ({ isInPipMode }) => {
    exitedAtMs = isInPipMode ? null : Date.now();
    if (isInPipMode) events.emit('entered');
    else detectExpandedWindow();
  });

  return {
    enter: () => waitForWindow(events.subscribe, async () => ExpoPip.enterPipMode(WINDOW_RATIO)),
    subscribe: events.subscribe,
    detectClosedWindow() {
      if (exitedAtMs !== null && Date.now() - exitedAtMs >= EXPAND_TIMEOUT_MS) finishExit('closed');
    },
  };
}
