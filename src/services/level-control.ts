/** System volume or screen brightness. Levels range from 0 to 1. */
export interface LevelControl {
  getLevel(): Promise<number>;
  /** Android rounds volume to about 15 steps, so accumulate a gesture instead of reading back. */
  setLevel(level: number): Promise<void>;
  /** Undoes every `setLevel` since the last restore; does nothing when there was none. */
  restoreLevel(): Promise<void>;
}
