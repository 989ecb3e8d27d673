import type { Unsubscribe } from './subscription';

export interface MediaControlsState {
  title: string;
  subtitle: string | null;
  /** Fetched by the system without headers. Must not contain credentials. */
  artworkUri: string | null;
  isPlaying: boolean;
  /** `null` for live streams. The system advances the position by itself while playing. */
  timeline: { positionSec: number; durationSec: number } | null;
}

/** Unplugged headphones and an iOS phone call arrive as `pause` while the controls are shown. */
export type MediaCommand =
  { type: 'play' } | { type: 'pause' } | { type: 'stop' } | { type: 'seek'; positionSec: number };

/** Lock-screen controls, and on Android the foreground service that keeps background audio alive. */
export interface MediaControls {
  /** Shows or updates the controls. The first call must happen in the foreground. */
  show(state: MediaControlsState): Promise<void>;
  /** Also ends the iOS audio session, so call it only when playback has stopped. */
  hide(): Promise<void>;
  subscribe(listener: (command: MediaCommand) => void): Unsubscribe;
}
