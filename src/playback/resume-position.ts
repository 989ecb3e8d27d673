import type { PlaybackProgress } from './playback-state';

const MIN_RESUME_POSITION_MS = 30_000;
const MAX_RESUME_RATIO = 0.95;

/** With an unknown duration (0), only the lower bound applies. */
export function isResumable({ positionMs, durationMs }: PlaybackProgress): boolean {
  const isNearEnd = durationMs > 0 && positionMs >= durationMs * MAX_RESUME_RATIO;
  return positionMs > MIN_RESUME_POSITION_MS && !isNearEnd;
}
