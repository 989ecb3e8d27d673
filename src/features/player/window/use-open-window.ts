import { Platform } from 'react-native';

import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { useReceiver } from '@/features/receivers/use-receivers';
import type { PlaybackSession } from '@/playback/playback-session';
import type { PictureInPicture } from '@/services/picture-in-picture';
import { useServices } from '@/services/services-context';

import { usePlayerContent } from '../content/player-content';
import { useDeviceErrorHandler } from '../device/use-device-error-handler';
import { usePlayerSheet } from '../sheets/player-sheet-context';
import { useActiveEngineName } from '../video/use-active-engine';

function waitUntilOpened(session: PlaybackSession): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = session.subscribe(() => {
      if (session.getState().status === 'opening') return;
      unsubscribe();
      resolve();
    });
  });
}

/** Resolves after the next frame has been drawn. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) =>
    requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
  );
}

/** Returns the Window button's action: the system window where possible, otherwise the in-app one. */
export function useOpenWindow(): () => void {
  const { store, session } = useNowPlayingRuntime();
  const { engines } = useServices();
  const { openSheet } = usePlayerSheet();
  const handleError = useDeviceErrorHandler();
  const engineName = useActiveEngineName();
  const item = usePlayerContent().live?.item;
  const receiver = useReceiver(item?.receiverId ?? null);
  const hasHls = item?.channel.kind === 'service' && Boolean(receiver?.capabilities?.hasHls);

  /** Reopens the channel as HLS, which the system player can show in the system window. */
  async function switchToHls(): Promise<PictureInPicture | null> {
    store.setUsesHls(true);
    if (session.getState().status === 'opening') await waitUntilOpened(session);
    const { status, engineKind } = session.getState();
    return status === 'playing' ? engines[engineKind].pictureInPicture : null;
  }

  async function enterSystemWindow(pictureInPicture: PictureInPicture): Promise<void> {
    if (Platform.OS === 'android') {
      // The activity becomes the window and stops updating, so the controls must be gone before.
      store.setWindowMode('system');
      await waitForPaint();
    }
    const result = await pictureInPicture.enter().catch(handleError);
    if (result === 'entered') return;
    store.setWindowMode('off');
    store.setUsesHls(false);
    openSheet({ name: 'windowDenied' });
  }

  async function openWindow(): Promise<void> {
    if (store.getState().usesHls) return;
    const pictureInPicture =
      engines[engineName].pictureInPicture ?? (hasHls ? await switchToHls() : null);
    if (pictureInPicture) return enterSystemWindow(pictureInPicture);
    if (!store.getState().item) return;
    store.setUsesHls(false);
    store.setWindowMode('inApp');
    store.collapse();
  }

  return () => void openWindow();
}
