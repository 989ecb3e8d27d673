import type {
  EngineEventPayload,
  EngineKind,
  EngineListener,
  EngineRequest,
  EngineTrack,
  PlaybackEngine,
} from '@/playback/playback-engine';

import { openMediaInput } from './fake-media-input';

// Time events keep the session's stall watchdog quiet, while a test's positions stay predictable.
const TICK_INTERVAL_MS = 250;
const TICK_ADVANCE_MS = 1;

export interface FakeEngineState {
  status: 'stopped' | 'opening' | 'playing' | 'paused' | 'stalled';
  positionMs: number;
  /** The length that time events report; 0 is unknown. Tests may assign it. */
  durationMs: number;
  isMuted: boolean;
  audioTrackId: string | null;
  subtitleTrackId: string | null;
}

export interface FakeEngine extends PlaybackEngine {
  readonly state: FakeEngineState;
  readonly requests: EngineRequest[];
  /** Plays `deltaMs` of media, with a time event for each second. */
  advanceTime(deltaMs: number): void;
  /** Applies to the current media and to all later media. */
  offerTracks(tracks: { audioTracks?: EngineTrack[]; subtitleTracks?: EngineTrack[] }): void;
  /** Stops the time events until the next `advanceTime`. */
  stallPlayback(): void;
  /** The engine pauses itself, as on a phone call or when headphones are unplugged. */
  interruptPlayback(): void;
  endPlayback(): void;
  failPlayback(): void;
  /** The next request reports an error, as for an unsupported codec. */
  failNextRequest(): void;
  setViewMounted(isMounted: boolean): void;
}

export function createFakeEngine(kind: EngineKind): FakeEngine {
  const requests: EngineRequest[] = [];
  const state: FakeEngineState = {
    status: 'stopped',
    positionMs: 0,
    durationMs: 0,
    isMuted: false,
    audioTrackId: null,
    subtitleTrackId: null,
  };
  let tracks: Record<'audioTracks' | 'subtitleTracks', EngineTrack[]> = {
    audioTracks: [{ id: '1', name: 'Track 1' }],
    subtitleTracks: [],
  };
  let current: { request: EngineRequest; listener: EngineListener } | null = null;
  let inputController: AbortController | null = null;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;
  let isViewMounted = false;
  let failsNextRequest = false;

  function emitEvent(payload: EngineEventPayload): void {
    current?.listener({ ...payload, sessionId: current.request.sessionId });
  }

  function advancePosition(deltaMs: number): void {
    if (state.status !== 'playing') return;
    state.positionMs += deltaMs;
    clearTimeout(tickTimer);
    tickTimer = setTimeout(() => advancePosition(TICK_ADVANCE_MS), TICK_INTERVAL_MS);
    emitEvent({ type: 'time', positionMs: state.positionMs, durationMs: state.durationMs });
  }

  function startPlayback(): void {
    state.status = 'playing';
    emitEvent({ type: 'resumed' });
    emitEvent({ type: 'tracks', ...tracks });
    advancePosition(0);
    advancePosition(TICK_ADVANCE_MS);
  }

  function closeInput(): void {
    inputController?.abort();
    inputController = null;
    clearTimeout(tickTimer);
    state.status = 'stopped';
  }

  function finishPlayback(type: 'ended' | 'error'): void {
    closeInput();
    emitEvent({ type });
  }

  // libVLC lives in its native view, so it opens nothing until that view is mounted.
  function openInputWhenReady(): void {
    const isWaitingForView = kind === 'libVlc' && !isViewMounted;
    if (!current || state.status !== 'opening' || inputController || isWaitingForView) return;
    const { url } = current.request;
    const isUnsupported = failsNextRequest || (kind === 'libVlc' && url.startsWith('content:'));
    const onError = (): void => finishPlayback('error');
    failsNextRequest = false;
    inputController = new AbortController();
    void openMediaInput(url, inputController.signal, {
      onPlayable: isUnsupported ? onError : startPlayback,
      onEnded: () => finishPlayback('ended'),
      onError,
    });
  }

  function pausePlayback(): void {
    if (state.status !== 'playing' && state.status !== 'stalled') return;
    state.status = 'paused';
    emitLater({ type: 'paused' });
  }

  // A native event never arrives inside the call that caused it.
  function emitLater(payload: EngineEventPayload): void {
    const origin = current;
    void Promise.resolve().then(() => current === origin && emitEvent(payload));
  }

  return {
    state,
    requests,
    open(request, listener) {
      if (state.status !== 'stopped') throw new Error(`open() while status=${state.status}`);
      requests.push(request);
      current = { request, listener };
      state.status = 'opening';
      state.positionMs = 0;
      state.isMuted = request.isMuted;
      state.audioTrackId = state.subtitleTrackId = null;
      openInputWhenReady();
    },
    async stop() {
      current = null;
      closeInput();
    },
    pause: pausePlayback,
    resume() {
      if (state.status !== 'paused') return;
      state.status = 'playing';
      emitLater({ type: 'resumed' });
      void Promise.resolve().then(() => advancePosition(TICK_ADVANCE_MS));
    },
    seek(positionMs) {
      state.positionMs = positionMs;
      if (state.status !== 'playing') return;
      emitLater({ type: 'time', positionMs, durationMs: state.durationMs });
    },
    selectAudioTrack: (trackId) => void (state.audioTrackId = trackId),
    selectSubtitleTrack: (trackId) => void (state.subtitleTrackId = trackId),
    setMuted: (isMuted) => void (state.isMuted = isMuted),
    advanceTime(deltaMs) {
      if (state.status === 'stalled') state.status = 'playing';
      for (let remainingMs = deltaMs; remainingMs > 0; remainingMs -= 1000) {
        advancePosition(Math.min(remainingMs, 1000));
      }
    },
    offerTracks(offeredTracks) {
      tracks = { ...tracks, ...offeredTracks };
      if (state.status !== 'opening') emitEvent({ type: 'tracks', ...tracks });
    },
    stallPlayback() {
      state.status = 'stalled';
      emitEvent({ type: 'buffering' });
    },
    interruptPlayback: pausePlayback,
    endPlayback: () => finishPlayback('ended'),
    failPlayback: () => finishPlayback('error'),
    failNextRequest: () => void (failsNextRequest = true),
    setViewMounted(isMounted) {
      isViewMounted = isMounted;
      if (isMounted) openInputWhenReady();
      else if (kind === 'libVlc' && inputController) closeInput();
    },
  };
}
