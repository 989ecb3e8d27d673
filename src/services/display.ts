import type { Unsubscribe } from './subscription';

/** `default` is portrait on phones and unlocked on tablets. */
export type OrientationLock = 'default' | 'unlocked' | 'portrait' | 'landscape';

export interface Display {
  setOrientationLock(lock: OrientationLock): Promise<void>;
  /** Hides the status bar and Android's navigation bar. */
  setSystemBarsHidden(isHidden: boolean): void;
  /** Keeps the screen on until every returned function has been called. */
  keepAwake(): Unsubscribe;
}
