import { getEarliestPartDurationMs, getPartStartMs, setEngineDuration } from '../timeline';
import { getProgress, savePosition } from './position';
import { addEffect, isLive, type SessionState } from './session-state';
import { handleStreamFailure } from './stream-failure';
import { closeStream, NO_DATA_TIMEOUT_MS, openLocation, restartStream } from './stream-lifecycle';

// The last time event precedes the end by up to the caching.
const END_TOLERANCE_MS = 5000;

/** libVLC reports a dropped connection as the end of the file. */
function isConnectionDropped(state: SessionState): boolean {
  const { timeline, locationIndex, positionMs, earlyEndPositionMs } = state;
  const partEndMs =
    getPartStartMs(timeline, locationIndex) + getEarliestPartDurationMs(timeline, locationIndex);
  // A second end at the same position is the real end of a file whose duration is wrong.
  const hasEndedHereBefore =
    earlyEndPositionMs !== null && Math.abs(positionMs - earlyEndPositionMs) < END_TOLERANCE_MS;
  return (
    state.source?.mode === 'movie' &&
    positionMs < partEndMs - END_TOLERANCE_MS &&
    !hasEndedHereBefore
  );
}

function openNextPart(state: SessionState): SessionState {
  const { locationIndex, enginePositionMs } = state;
  const isDurationKnown = (state.timeline.parts[locationIndex]?.engineDurationMs ?? 0) > 0;
  const timeline = isDurationKnown
    ? state.timeline
    : setEngineDuration(state.timeline, locationIndex, enginePositionMs);
  const positionMs = getPartStartMs(timeline, locationIndex + 1);
  return openLocation({ ...state, timeline, positionMs }, locationIndex + 1);
}

export function finishPlayback(state: SessionState): SessionState {
  const positionMs = getProgress(state).durationMs || state.positionMs;
  return savePosition({ ...closeStream(state), status: 'ended', positionMs });
}

export function handleEnded(state: SessionState): SessionState {
  if (isLive(state) || state.phase !== 'started' || state.status === 'paused') {
    return handleStreamFailure(state);
  }
  if (isConnectionDropped(state)) {
    return handleStreamFailure({ ...state, earlyEndPositionMs: state.positionMs });
  }
  if (state.locationIndex + 1 < state.locations.length) return openNextPart(state);

  const location = state.locations[state.locationIndex];
  if (state.source?.mode !== 'movie' || !location) return finishPlayback(state);

  // An HTTP response ends at the size that a running recording had when it was requested.
  return addEffect(
    {
      ...closeStream(state),
      status: 'buffering',
      phase: 'checkingGrowth',
      timeoutAtMs: state.nowMs + NO_DATA_TIMEOUT_MS,
    },
    { type: 'checkGrowth', url: location.url },
  );
}

export function handleGrowthChecked(state: SessionState, hasGrown: boolean): SessionState {
  return hasGrown ? restartStream(state, 'buffering') : finishPlayback(state);
}
