import type { LanguageCode } from './languages';
import type { EngineKind } from './playback-engine';
import type { PlaybackMode } from './playback-source';

export type PlaybackStatus =
  'idle' | 'opening' | 'playing' | 'buffering' | 'reconnecting' | 'paused' | 'ended' | 'failed';

export type PlaybackFailureKind =
  /** No specific cause is known. */
  | 'unavailable'
  | 'unauthorized'
  | 'forbidden'
  | 'tunerBusy'
  | 'encoderBusy'
  | 'scrambled'
  | 'noData'
  | 'unreachable'
  | 'untrustedCertificate'
  | 'tlsFailure'
  /** Any other HTTP status outside 2xx. */
  | 'httpStatus'
  | 'missingFile'
  | 'unsupportedFormat'
  /** Playback had started, and every reconnect attempt failed. */
  | 'connectionLost';

export type PlaybackFailure =
  /** `receiverText` holds the receiver's own words, fit to show as they are. */
  | { kind: PlaybackFailureKind; status?: number | null; receiverText?: string | null }
  /** `resolveLocations` rejected with `error`. */
  | { kind: 'unresolved'; error: unknown };

export interface MediaTrack {
  id: string;
  language: LanguageCode | null;
  /** The engine's label, for a track whose language is unknown. */
  name: string;
  isTeletext: boolean;
}

export interface TrackSelection {
  audioTracks: readonly MediaTrack[];
  subtitleTracks: readonly MediaTrack[];
  audioTrackId: string | null;
  /** `null` while subtitles are off. */
  subtitleTrackId: string | null;
}

export interface PreferredLanguages {
  audio: string | null;
  subtitle: string | null;
}

/** What screens render. It holds no URL and does not change on time events. */
export interface PlaybackState {
  status: PlaybackStatus;
  sourceId: string | null;
  mode: PlaybackMode | null;
  /** The engine whose view shows the source. */
  engineKind: EngineKind;
  /** Set while `status` is `failed`. Starts as `unavailable` and is refined by the diagnosis. */
  failure: PlaybackFailure | null;
  tracks: TrackSelection;
  /** Unix time at which playback pauses. */
  sleepDeadlineMs: number | null;
}

export interface PlaybackProgress {
  /** On the timeline of all parts. During a seek it is the target. Always 0 for live sources. */
  positionMs: number;
  /** 0 while unknown. */
  durationMs: number;
}

export interface SavedPosition extends PlaybackProgress {
  sourceId: string;
}
