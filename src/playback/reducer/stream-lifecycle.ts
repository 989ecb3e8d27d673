import { chooseEngines } from '../engine-choice';
import { buildLibVlcOptions } from '../libvlc-options';
import type { EngineKind } from '../playback-engine';
import type { MediaLocation } from '../playback-source';
import type { PlaybackFailure } from '../playback-state';
import { findPartIndex } from '../timeline';
import { addEffect, isLive, type SessionState } from './session-state';

export const NO_DATA_TIMEOUT_MS = 10_000;

/** Stops the engine and cancels everything that is pending for the stream. */
export function closeStream(state: SessionState): SessionState {
  return addEffect(
    { ...state, sessionId: state.sessionId + 1, phase: 'closed', timeoutAtMs: null },
    { type: 'close' },
  );
}

export function failStream(state: SessionState, failure: PlaybackFailure): SessionState {
  return { ...closeStream(state), status: 'failed', failure, reconnectCount: 0 };
}

/** Resolves the source again and opens it at `positionMs`. */
export function restartStream(
  state: SessionState,
  status: 'opening' | 'buffering' | 'reconnecting',
): SessionState {
  if (!state.source) return state;
  return addEffect(
    {
      ...closeStream(state),
      status,
      failure: null,
      reconnectCount: status === 'reconnecting' ? state.reconnectCount : 0,
      phase: 'resolving',
      timeoutAtMs: state.nowMs + NO_DATA_TIMEOUT_MS,
    },
    { type: 'resolve', source: state.source },
  );
}

/** Opens an alternative or a part, by default on the engine of first choice. */
export function openLocation(
  state: SessionState,
  locationIndex: number,
  fallbackEngineKind?: EngineKind,
): SessionState {
  const location = state.locations[locationIndex];
  if (!state.source || !location) return failStream(state, { kind: 'unavailable' });

  const { mode } = state.source;
  const engineKind = fallbackEngineKind ?? chooseEngines(mode, location, state.platform)[0];
  const libVlcOptions = buildLibVlcOptions(mode, location, {
    hasStalled: state.hasStalled,
    audioLanguage: state.chosenAudioTrack?.language ?? state.preferredLanguages.audio,
  });
  const closedState = closeStream(state);
  const request = {
    sessionId: closedState.sessionId,
    url: location.url,
    libVlcOptions,
    isMuted: false,
  };
  const openingState = addEffect(
    {
      ...closedState,
      status: state.phase === 'started' ? 'buffering' : state.status,
      phase: 'opening',
      timeoutAtMs: state.nowMs + NO_DATA_TIMEOUT_MS,
      locationIndex,
      engineKind,
      enginePositionMs: 0,
      remainingStaleEventCount: 0,
    },
    { type: 'open', engineKind, request },
  );

  const canGrow = mode === 'movie' && locationIndex === state.locations.length - 1;
  return canGrow
    ? addEffect(openingState, { type: 'measureFile', url: location.url })
    : openingState;
}

export function handleResolved(state: SessionState, locations: MediaLocation[]): SessionState {
  const parts = locations.map(({ sizeBytes = 0 }, index) => ({
    sizeBytes,
    engineDurationMs: state.timeline.parts[index]?.engineDurationMs ?? 0,
  }));
  const timeline = { ...state.timeline, parts };
  const locationIndex = isLive(state) ? 0 : findPartIndex(timeline, state.positionMs);
  return openLocation({ ...state, locations, timeline }, locationIndex);
}
