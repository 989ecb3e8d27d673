import { isReceiverError } from '@/enigma2/receiver-error';

import { chooseEngines } from '../engine-choice';
import type { PlaybackFailure } from '../playback-state';
import { savePosition } from './position';
import { addEffect, isLive, type SessionState } from './session-state';
import { closeStream, failStream, openLocation, restartStream } from './stream-lifecycle';

// The first attempt needs no timer, so it also runs while Android has frozen JavaScript timers.
const RECONNECT_DELAYS_MS = [0, 2000, 6000];

/** Everything else is the receiver's answer, and asking again would repeat it. */
function isNetworkFailure(failure: PlaybackFailure): boolean {
  if (failure.kind !== 'unresolved') {
    return ['unavailable', 'unreachable', 'noData'].includes(failure.kind);
  }
  return isReceiverError(failure.error, 'timeout', 'slowResponse', 'unreachable', 'truncated');
}

function reconnectStream(state: SessionState): SessionState {
  const delayMs = RECONNECT_DELAYS_MS[state.reconnectCount];
  if (delayMs === undefined) return failStream(state, { kind: 'connectionLost' });

  const countedState = { ...state, reconnectCount: state.reconnectCount + 1 };
  if (delayMs === 0) return restartStream(countedState, 'reconnecting');
  return {
    ...closeStream(countedState),
    status: 'reconnecting',
    phase: 'waiting',
    timeoutAtMs: state.nowMs + delayMs,
  };
}

/** Ends an attempt to open the source, once the cause of its failure is known. */
export function handleFailedAttempt(state: SessionState, failure: PlaybackFailure): SessionState {
  return state.status === 'reconnecting' && isNetworkFailure(failure)
    ? reconnectStream(state)
    : failStream(state, failure);
}

/** Handles an engine error, a timeout or an unexpected end of the open stream. */
export function handleStreamFailure(
  currentState: SessionState,
  { isTimeout } = { isTimeout: false },
): SessionState {
  const state = savePosition(currentState);
  const location = state.locations[state.locationIndex];
  if (!state.source || !location) return state;
  if (state.status === 'paused') return closeStream(state);

  const { mode } = state.source;
  if (state.phase === 'started' && mode !== 'local') return reconnectStream(state);

  const [, fallbackEngineKind] = chooseEngines(mode, location, state.platform);
  if (fallbackEngineKind && fallbackEngineKind !== state.engineKind) {
    return openLocation(state, state.locationIndex, fallbackEngineKind);
  }
  if (mode === 'local') return failStream(state, { kind: 'unsupportedFormat' });
  if (isLive(state) && state.locationIndex + 1 < state.locations.length) {
    return openLocation(state, state.locationIndex + 1);
  }

  const closedState =
    state.status === 'reconnecting'
      ? closeStream(state)
      : failStream(state, { kind: 'unavailable' });
  return addEffect(
    { ...closedState, phase: 'diagnosing' },
    { type: 'diagnose', stream: { url: location.url, mode, isTimeout } },
  );
}
