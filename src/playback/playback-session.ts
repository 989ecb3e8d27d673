import { createEffectRunner, type EffectTargets } from './effect-runner';
import type { PlatformName } from './engine-choice';
import type { PlaybackSource } from './playback-source';
import type { PlaybackProgress, PlaybackState, PreferredLanguages } from './playback-state';
import { getProgress } from './reducer/position';
import type { SessionAction } from './reducer/session-messages';
import { reduceSession } from './reducer/session-reducer';
import { createInitialState, type SessionState } from './reducer/session-state';
import { createStore } from './store';

export interface PlaybackSessionOptions extends EffectTargets {
  platform: PlatformName;
}

export interface PlaybackSession {
  getState(): PlaybackState;
  subscribe(listener: () => void): () => void;
  getProgress(): PlaybackProgress;
  subscribeToProgress(listener: () => void): () => void;
  /** Closes the current stream and opens `source`. A later call supersedes a pending one. */
  load(source: PlaybackSource): void;
  /** Changes the quality or the address, keeping the position, a pause and the chosen tracks. */
  replaceSource(source: PlaybackSource): void;
  /** Resumes, rejoins a live stream, retries after a failure or replays after the end. */
  play(): void;
  /** Closes a live stream, so that the tuner is free. */
  pause(): void;
  /** Resolves when the stream is closed. */
  stop(): Promise<void>;
  seekTo(positionMs: number): void;
  seekBy(deltaMs: number): void;
  selectAudioTrack(trackId: string): void;
  selectSubtitleTrack(trackId: string | null): void;
  setPreferredLanguages(languages: PreferredLanguages): void;
  setSleepDeadline(deadlineMs: number | null): void;
}

function getPublicState(state: SessionState): PlaybackState {
  const { status, source, engineKind, failure, tracks, sleepDeadlineMs } = state;
  const sourceId = source?.id ?? null;
  const mode = source?.mode ?? null;
  return { status, sourceId, mode, engineKind, failure, tracks, sleepDeadlineMs };
}

export function createPlaybackSession(options: PlaybackSessionOptions): PlaybackSession {
  let state = createInitialState(options.platform);
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  const pendingActions: SessionAction[] = [];
  const stateStore = createStore(getPublicState(state));
  const progressStore = createStore(getProgress(state));
  const effectRunner = createEffectRunner(options, dispatch);

  function scheduleDeadlineCheck(): void {
    clearTimeout(deadlineTimer);
    const deadlineMs = Math.min(state.timeoutAtMs ?? Infinity, state.sleepDeadlineMs ?? Infinity);
    if (deadlineMs === Infinity) return;
    deadlineTimer = setTimeout(
      () => dispatch({ type: 'checkDeadlines' }),
      Math.max(deadlineMs - state.nowMs, 0),
    );
  }

  function applyAction(action: SessionAction): void {
    state = reduceSession(state, action, Date.now());
    scheduleDeadlineCheck();
    state.effects.forEach((effect) => effectRunner.runEffect(effect, state.sessionId));
    progressStore.setValue(getProgress(state));
    stateStore.setValue(getPublicState(state));
  }

  /** An action that an effect or a listener dispatches waits until the current one is applied. */
  function dispatch(action: SessionAction): void {
    if (pendingActions.push(action) > 1) return;
    try {
      for (const pendingAction of pendingActions) applyAction(pendingAction);
    } finally {
      pendingActions.length = 0;
    }
  }

  return {
    getState: stateStore.getValue,
    subscribe: stateStore.subscribe,
    getProgress: progressStore.getValue,
    subscribeToProgress: progressStore.subscribe,
    load: (source) => dispatch({ type: 'load', source }),
    replaceSource: (source) => dispatch({ type: 'replaceSource', source }),
    play: () => dispatch({ type: 'play' }),
    pause: () => dispatch({ type: 'pause' }),
    stop() {
      dispatch({ type: 'stop' });
      return effectRunner.waitUntilClosed();
    },
    seekTo: (positionMs) => dispatch({ type: 'seekTo', positionMs }),
    seekBy: (deltaMs) => dispatch({ type: 'seekBy', deltaMs }),
    selectAudioTrack: (trackId) => dispatch({ type: 'selectAudioTrack', trackId }),
    selectSubtitleTrack: (trackId) => dispatch({ type: 'selectSubtitleTrack', trackId }),
    setPreferredLanguages: (languages) => dispatch({ type: 'setPreferredLanguages', languages }),
    setSleepDeadline: (deadlineMs) => dispatch({ type: 'setSleepDeadline', deadlineMs }),
  };
}
