import type { EngineEventPayload, EngineKind, EngineRequest } from '../playback-engine';
import type { MediaLocation, PlaybackMode, PlaybackSource } from '../playback-source';
import type { PlaybackFailure, PreferredLanguages, SavedPosition } from '../playback-state';

export type SessionCommand =
  | { type: 'load' | 'replaceSource'; source: PlaybackSource }
  | { type: 'play' | 'pause' | 'stop' | 'checkDeadlines' }
  | { type: 'seekTo'; positionMs: number }
  | { type: 'seekBy'; deltaMs: number }
  | { type: 'selectAudioTrack'; trackId: string }
  | { type: 'selectSubtitleTrack'; trackId: string | null }
  | { type: 'setPreferredLanguages'; languages: PreferredLanguages }
  | { type: 'setSleepDeadline'; deadlineMs: number | null };

/** What an engine or an asynchronous effect reports about the stream `sessionId`. */
export type StreamEvent = { sessionId: number } & (
  | EngineEventPayload
  | { type: 'resolved'; locations: MediaLocation[] }
  | { type: 'resolveFailed'; error: unknown }
  | { type: 'diagnosed'; failure: PlaybackFailure }
  | { type: 'growthChecked'; hasGrown: boolean }
);

export type SessionAction = SessionCommand | StreamEvent;

export interface FailedStream {
  url: string;
  mode: PlaybackMode;
  isTimeout: boolean;
}

export type SessionEffect =
  | { type: 'resolve'; source: PlaybackSource }
  | { type: 'open'; engineKind: EngineKind; request: EngineRequest }
  | { type: 'close' | 'pause' | 'resume' }
  | { type: 'seek'; positionMs: number }
  | { type: 'selectAudioTrack'; trackId: string }
  | { type: 'selectSubtitleTrack'; trackId: string | null }
  | { type: 'diagnose'; stream: FailedStream }
  | { type: 'measureFile' | 'checkGrowth'; url: string }
  | { type: 'savePosition'; position: SavedPosition };
