import type { PictureInPicture } from '@/services/picture-in-picture';

const ENTRY_TIMEOUT_MS = 1500;

/** Neither platform reports a denied window, so a missing `entered` event counts as a denial. */
export function waitForWindow(
  subscribe: PictureInPicture['subscribe'],
  requestWindow: () => Promise<void>,
): Promise<'entered' | 'denied'> {
  return new Promise((resolve) => {
    function finishWaiting(result: 'entered' | 'denied'): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }

    const timer = setTimeout(() => finishWaiting('denied'), ENTRY_TIMEOUT_MS);
    const unsubscribe = subscribe((event) => event === 'entered' && finishWaiting('entered'));
    requestWindow().catch(() => finishWaiting('denied'));
  });
}
