import type { PlaybackStatus } from './playback-state';

/** The session is waiting for data. */
export function isLoadingStatus(status: PlaybackStatus): boolean {
  return status === 'opening' || status === 'buffering' || status === 'reconnecting';
}

/** The session is playing or about to, so that the user's next action is Pause. */
export function isActiveStatus(status: PlaybackStatus): boolean {
  return status === 'playing' || isLoadingStatus(status);
}
