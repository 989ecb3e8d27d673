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

/**
 * Closing and expanding both end the mode. Only expanding activates the app afterwards.
 * expo-pip sends events only for the activity that existed at launch, so the mode is also polled.
 */
export function createAndroidPictureInPicture(): AndroidPictureInPicture {
  const events = createEmitter<PictureInPictureEvent>();
  let isInWindow = false;
  let exitedAtMs: number | null = null;

  function finishExit(event: 'expanded' | 'closed'): void {
    exitedAtMs = null;
    events.emit(event);
  }

  function handleMode(isInPipMode: boolean): void {
    if (isInPipMode !== isInWindow) {
      isInWindow = isInPipMode;
      exitedAtMs = isInPipMode ? null : Date.now();
      if (isInPipMode) events.emit('entered');
    }
    if (exitedAtMs !== null && AppState.currentState === 'active') finishExit('expanded');
  }

  function pollMode(): void {
    handleMode(ExpoPip.isInPipMode() ?? false);
  }

  AppState.addEventListener('change', pollMode);
  ExpoPip.addEventListener('onPipModeChange', ({ isInPipMode }) => handleMode(isInPipMode));

  return {
    enter: () => waitForWindow(events.subscribe, async () => ExpoPip.enterPipMode(WINDOW_RATIO)),
    subscribe: events.subscribe,
    detectClosedWindow() {
      if (!isInWindow && AppState.currentState === 'active') return;
      pollMode();
      if (exitedAtMs !== null && Date.now() - exitedAtMs >= EXPAND_TIMEOUT_MS) finishExit('closed');
    },
  };
}
