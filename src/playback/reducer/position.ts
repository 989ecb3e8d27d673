import type { PlaybackProgress } from '../playback-state';
import { findPartIndex, getPartStartMs, getTotalDurationMs, setEngineDuration } from '../timeline';
import { addEffect, isLive, type SessionState } from './session-state';
import { closeStream, openLocation, restartStream } from './stream-lifecycle';

const SAVE_INTERVAL_MS = 10_000;
// Engines report the old position for a moment after a seek, and then land on a keyframe.
const SEEK_TOLERANCE_MS = 3000;
const STALE_TIME_EVENT_LIMIT = 8;

export function getProgress({ timeline, positionMs }: SessionState): PlaybackProgress {
  const durationMs = getTotalDurationMs(timeline);
  return { positionMs, durationMs: durationMs > 0 ? Math.max(durationMs, positionMs) : 0 };
}

export function savePosition(state: SessionState): SessionState {
  if (!state.source || state.savedAtMs === null) return state;
  return addEffect(
    { ...state, savedAtMs: state.nowMs },
    { type: 'savePosition', position: { sourceId: state.source.id, ...getProgress(state) } },
  );
}

/** Moves the started engine to `positionMs`, which can lie in another part. */
function seekEngine(state: SessionState): SessionState {
  const partIndex = findPartIndex(state.timeline, state.positionMs);
  if (partIndex !== state.locationIndex) {
    return state.status === 'paused' ? closeStream(state) : openLocation(state, partIndex);
  }
  return addEffect(
    { ...state, remainingStaleEventCount: STALE_TIME_EVENT_LIMIT },
    { type: 'seek', positionMs: state.positionMs - getPartStartMs(state.timeline, partIndex) },
  );
}

export function seekTo(state: SessionState, targetMs: number): SessionState {
  if (!state.source || isLive(state) || !Number.isFinite(targetMs)) return state;

  const maxPositionMs = getProgress(state).durationMs || Infinity;
  const positionMs = Math.round(Math.min(Math.max(targetMs, 0), maxPositionMs));
  if (positionMs === state.positionMs) return state;

  const movedState = { ...state, positionMs };
  if (state.status === 'ended' || state.phase === 'checkingGrowth') {
    return restartStream(movedState, 'buffering');
  }
  // Until the engine has started, it would lose the seek; the first time event applies it.
  return state.phase === 'started' ? seekEngine(movedState) : movedState;
}

/** Handles the first time event of a file, which is the earliest moment for the resume seek. */
export function startTimeline(state: SessionState, engineDurationMs: number): SessionState {
  const timeline = setEngineDuration(state.timeline, state.locationIndex, engineDurationMs);
  const startedState = { ...state, timeline, savedAtMs: state.savedAtMs ?? state.nowMs };
  const isAtPartStart = state.positionMs === getPartStartMs(timeline, state.locationIndex);
  return isAtPartStart ? advanceTimeline(startedState, engineDurationMs) : seekEngine(startedState);
}

export function advanceTimeline(state: SessionState, engineDurationMs: number): SessionState {
  const timeline = setEngineDuration(state.timeline, state.locationIndex, engineDurationMs);
  const positionMs = getPartStartMs(timeline, state.locationIndex) + state.enginePositionMs;
  const isFarFromTarget = Math.abs(positionMs - state.positionMs) > SEEK_TOLERANCE_MS;
  if (state.remainingStaleEventCount > 0 && isFarFromTarget) {
    return { ...state, remainingStaleEventCount: state.remainingStaleEventCount - 1 };
  }

  // A position past the listed duration shows that the recording has grown since it was listed.
  const hasOutgrownList = positionMs > timeline.listedDurationMs + SEEK_TOLERANCE_MS;
  const advancedState = {
    ...state,
    timeline: hasOutgrownList ? { ...timeline, listedDurationMs: 0 } : timeline,
    positionMs,
    remainingStaleEventCount: 0,
  };
  const isSaveDue = state.nowMs - (state.savedAtMs ?? 0) >= SAVE_INTERVAL_MS;
  return isSaveDue ? savePosition(advancedState) : advancedState;
}
