import { advanceTimeline, startTimeline } from './position';
import { isLive, type SessionState } from './session-state';
import { NO_DATA_TIMEOUT_MS } from './stream-lifecycle';
import { applyTrackSelection } from './track-selection';

// Longer than the gap between the time events of a radio stream with a low bit rate.
const STALL_TIMEOUT_MS = 2000;
// A stream that is lost again sooner keeps counting its reconnect attempts.
const STABLE_PLAYBACK_MS = 5000;

export function markPlaying(state: SessionState): SessionState {
  return { ...state, status: 'playing', timeoutAtMs: state.nowMs + STALL_TIMEOUT_MS };
}

export function handleStall(state: SessionState): SessionState {
  if (state.status !== 'playing') return state;
  return {
    ...state,
    status: 'buffering',
    hasStalled: state.hasStalled || isLive(state),
    timeoutAtMs: state.nowMs + NO_DATA_TIMEOUT_MS - STALL_TIMEOUT_MS,
  };
}

/** libVLC reports "playing" before it has data, so only an advancing time counts as playback. */
export function handleTimeEvent(
  state: SessionState,
  { positionMs, durationMs }: { positionMs: number; durationMs: number },
): SessionState {
  const hasAdvanced = positionMs >= 0 && positionMs !== state.enginePositionMs;
  if (!hasAdvanced || state.status === 'paused') return state;

  const playingState = markPlaying({ ...state, enginePositionMs: positionMs });
  if (state.phase === 'opening') {
    const startedState = applyTrackSelection({
      ...playingState,
      phase: 'started',
      startedAtMs: state.nowMs,
    });
    return isLive(state) ? startedState : startTimeline(startedState, durationMs);
  }

  const isStable = state.nowMs - state.startedAtMs >= STABLE_PLAYBACK_MS;
  const nextState = isStable ? { ...playingState, reconnectCount: 0 } : playingState;
  return isLive(state) ? nextState : advanceTimeline(nextState, durationMs);
}
