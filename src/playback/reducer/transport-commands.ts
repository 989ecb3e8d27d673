import type { PlaybackSource } from '../playback-source';
import { isActiveStatus } from '../playback-status';
import { savePosition } from './position';
import { addEffect, isLive, NO_SOURCE, type SessionState } from './session-state';
import { closeStream, restartStream } from './stream-lifecycle';
import { markPlaying } from './stream-progress';

export function loadSource(state: SessionState, source: PlaybackSource): SessionState {
  return restartStream(
    {
      ...savePosition(state),
      ...NO_SOURCE,
      source,
      timeline: { listedDurationMs: source.durationMs ?? 0, parts: [] },
      positionMs: source.startPositionMs ?? 0,
    },
    'opening',
  );
}

export function replaceSource(state: SessionState, source: PlaybackSource): SessionState {
  if (!state.source) return state;
  return state.status === 'paused' || state.status === 'ended'
    ? closeStream({ ...state, source })
    : restartStream({ ...state, source }, 'opening');
}

export function stopPlayback(state: SessionState): SessionState {
  return {
    ...closeStream(savePosition(state)),
    ...NO_SOURCE,
    status: 'idle',
    hasStalled: false,
    sleepDeadlineMs: null,
  };
}

export function pausePlayback(state: SessionState): SessionState {
  if (!isActiveStatus(state.status)) return state;

  const pausedState: SessionState = { ...savePosition(state), status: 'paused', timeoutAtMs: null };
  // A paused live stream would hold the tuner until the receiver's send timeout drops it.
  return isLive(state) || state.phase !== 'started'
    ? closeStream(pausedState)
    : addEffect(pausedState, { type: 'pause' });
}

export function startPlayback(state: SessionState): SessionState {
  switch (state.status) {
    case 'paused':
      return state.phase === 'started'
        ? addEffect(markPlaying(state), { type: 'resume' })
        : restartStream(state, 'opening');
    case 'failed':
      return restartStream(state, 'opening');
    case 'ended':
      return restartStream({ ...state, positionMs: 0 }, 'opening');
    default:
      return state;
  }
}
