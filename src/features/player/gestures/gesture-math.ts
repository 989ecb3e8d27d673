/** The movement, in points, after which a swipe is locked to its axis. */
export const AXIS_LOCK_RANGE: [number, number] = [-10, 10];

/** A negative hit slop: swipes from the edges are the system's Back, Home and notification shade. */
export const EDGE_EXCLUSION = -20;

export function clampRatio(ratio: number): number {
  'worklet';
  return Math.min(1, Math.max(0, ratio));
}
