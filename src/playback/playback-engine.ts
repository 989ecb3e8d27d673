export type EngineKind = 'libVlc' | 'system';

export interface EngineRequest {
  /** Copied into every event of this request, so that the session can drop stale events. */
  sessionId: number;
  /** Can contain percent-encoded `user:password@`. Never log or display it. */
  url: string;
  /** `--name=value` options for the libVLC instance and its media. The system engine ignores them. */
  libVlcOptions: readonly string[];
  /** A muted engine makes no sound and takes no audio focus. */
  isMuted: boolean;
}

export interface EngineTrack {
  id: string;
  /** The engine's own label, such as `Track 1 - [German]`. */
  name: string;
  /** ISO 639 code or BCP 47 tag, where the engine reports it apart from `name`. */
  language?: string;
}

export type EngineEventPayload =
  /**
   * Emitted at least once a second while the media advances, but not while nothing is decoded:
   * libVLC's own time also advances in a scrambled stream. `durationMs` is 0 when unknown.
   */
  | { type: 'time'; positionMs: number; durationMs: number }
  /** The complete lists, without libVLC's "Disable" entry. */
  | { type: 'tracks'; audioTracks: EngineTrack[]; subtitleTracks: EngineTrack[] }
  /** The engine ran out of data. The next advancing time event ends the stall. */
  | { type: 'buffering' }
  /** Also emitted when the engine acts by itself: audio focus, unplugged headphones, system controls. */
  | { type: 'paused' | 'resumed' }
  | { type: 'ended' }
  /** Includes a login dialog of libVLC, which the engine dismisses. */
  | { type: 'error' };

export type EngineEvent = EngineEventPayload & { sessionId: number };

export type EngineListener = (event: EngineEvent) => void;

/** One native player. The session awaits `stop()` between any two `open()` calls. */
export interface PlaybackEngine {
  /**
   * Starts playback and reports failures as events. A request with the previous `url` must also
   * work while views cannot update (Android in the background and in picture-in-picture).
   */
  open(request: EngineRequest, listener: EngineListener): void;
  /** Resolves when the connection is closed, without depending on a timer or a view update. */
  stop(): Promise<void>;
  pause(): void;
  resume(): void;
  seek(positionMs: number): void;
  selectAudioTrack(trackId: string): void;
  /** `null` turns subtitles off. */
  selectSubtitleTrack(trackId: string | null): void;
  setMuted(isMuted: boolean): void;
}
