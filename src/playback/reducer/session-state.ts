import type { PlatformName } from '../engine-choice';
import type { EngineKind } from '../playback-engine';
import type { MediaLocation, PlaybackSource } from '../playback-source';
import type {
  MediaTrack,
  PlaybackFailure,
  PlaybackStatus,
  PreferredLanguages,
  TrackSelection,
} from '../playback-state';
import type { Timeline } from '../timeline';
import type { SessionEffect } from './session-messages';

/** `waiting`: the backoff before a reconnect. `started`: a time event has advanced. */
export type StreamPhase =
  'closed' | 'waiting' | 'resolving' | 'opening' | 'started' | 'diagnosing' | 'checkingGrowth';

/** The reducer's state. It holds URLs with logins, so only the effect runner may read it. */
export interface SessionState {
  platform: PlatformName;
  /** The time of the action being reduced. */
  nowMs: number;
  /** The effects of the action being reduced, in order. */
  effects: readonly SessionEffect[];

  /** Increases whenever the stream closes, which makes all of its pending results stale. */
  sessionId: number;
  status: PlaybackStatus;
  failure: PlaybackFailure | null;
  phase: StreamPhase;
  /** When `phase` times out. Its meaning depends on `phase` and `status`. */
  timeoutAtMs: number | null;
  startedAtMs: number;
  reconnectCount: number;
  hasStalled: boolean;

  source: PlaybackSource | null;
  locations: readonly MediaLocation[];
  locationIndex: number;
  engineKind: EngineKind;
  /** The last time event's position, within the current location. */
  enginePositionMs: number;

  timeline: Timeline;
  positionMs: number;
  /** How many more time events far from `positionMs` count as sent before the last seek. */
  remainingStaleEventCount: number;
  /** `null` until the source has played, since there is no position to save before. */
  savedAtMs: number | null;
  /** Where a recording last ended before its duration. */
  earlyEndPositionMs: number | null;

  tracks: TrackSelection;
  chosenAudioTrack: MediaTrack | null;
  chosenSubtitleTrack: MediaTrack | 'off' | null;
  preferredLanguages: PreferredLanguages;
  sleepDeadlineMs: number | null;
}

export const NO_SOURCE = {
  source: null,
  locations: [],
  locationIndex: 0,
  failure: null,
  reconnectCount: 0,
  timeline: { listedDurationMs: 0, parts: [] },
  positionMs: 0,
  savedAtMs: null,
  earlyEndPositionMs: null,
  tracks: { audioTracks: [], subtitleTracks: [], audioTrackId: null, subtitleTrackId: null },
  chosenAudioTrack: null,
  chosenSubtitleTrack: null,
} satisfies Partial<SessionState>;

export function createInitialState(platform: PlatformName): SessionState {
  return {
    ...NO_SOURCE,
    platform,
    nowMs: 0,
    effects: [],
    sessionId: 0,
    status: 'idle',
    phase: 'closed',
    timeoutAtMs: null,
    startedAtMs: 0,
    hasStalled: false,
    engineKind: 'libVlc',
    enginePositionMs: 0,
    remainingStaleEventCount: 0,
    preferredLanguages: { audio: null, subtitle: null },
    sleepDeadlineMs: null,
  };
}

export function addEffect(state: SessionState, effect: SessionEffect): SessionState {
  return { ...state, effects: [...state.effects, effect] };
}

export function isLive(state: SessionState): boolean {
  return state.source?.mode === 'live';
}
