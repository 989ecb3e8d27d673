import { parseTrack } from '../media-tracks';
import { savePosition, seekTo } from './position';
import type { SessionAction, SessionCommand, StreamEvent } from './session-messages';
import { isLive, type SessionState } from './session-state';
import { finishPlayback, handleEnded, handleGrowthChecked } from './stream-end';
import { handleFailedAttempt, handleStreamFailure } from './stream-failure';
import { handleResolved, restartStream } from './stream-lifecycle';
import { handleStall, handleTimeEvent, markPlaying } from './stream-progress';
import { applyTrackSelection, selectAudioTrack, selectSubtitleTrack } from './track-selection';
import {
  loadSource,
  pausePlayback,
  replaceSource,
  startPlayback,
  stopPlayback,
} from './transport-commands';

function checkSleepDeadline(state: SessionState): SessionState {
  const isDue = state.sleepDeadlineMs !== null && state.nowMs >= state.sleepDeadlineMs;
  return isDue ? pausePlayback({ ...state, sleepDeadlineMs: null }) : state;
}

function checkTimeout(state: SessionState): SessionState {
  if (state.timeoutAtMs === null || state.nowMs < state.timeoutAtMs) return state;
  switch (state.phase) {
    case 'waiting':
      return restartStream(state, 'reconnecting');
    case 'resolving':
      return handleFailedAttempt(state, { kind: 'unreachable' });
    case 'checkingGrowth':
      return finishPlayback(state);
    default:
      return state.status === 'playing'
        ? handleStall(state)
        : handleStreamFailure(state, { isTimeout: true });
  }
}

/** A file's engine is paused already, and a pause command could undo a resume that followed. */
function handleEnginePaused(state: SessionState): SessionState {
  if (state.phase !== 'started' || state.status === 'paused') return state;
  return isLive(state)
    ? pausePlayback(state)
    : { ...savePosition(state), status: 'paused', timeoutAtMs: null };
}

function reduceCommand(state: SessionState, command: SessionCommand): SessionState {
  switch (command.type) {
    case 'load':
      return loadSource(state, command.source);
    case 'replaceSource':
      return replaceSource(state, command.source);
    case 'play':
      return startPlayback(state);
    case 'pause':
      return pausePlayback(state);
    case 'stop':
      return stopPlayback(state);
    case 'checkDeadlines':
      return checkTimeout(checkSleepDeadline(state));
    case 'seekTo':
      return seekTo(state, command.positionMs);
    case 'seekBy':
      return seekTo(state, state.positionMs + command.deltaMs);
    case 'selectAudioTrack':
      return selectAudioTrack(state, command.trackId);
    case 'selectSubtitleTrack':
      return selectSubtitleTrack(state, command.trackId);
    case 'setPreferredLanguages':
      return applyTrackSelection({ ...state, preferredLanguages: command.languages });
    case 'setSleepDeadline':
      return { ...state, sleepDeadlineMs: command.deadlineMs };
  }
}

function reduceStreamEvent(state: SessionState, event: StreamEvent): SessionState {
  switch (event.type) {
    case 'resolved':
      return handleResolved(state, event.locations);
    case 'resolveFailed':
      return handleFailedAttempt(state, { kind: 'unresolved', error: event.error });
    case 'diagnosed':
      return handleFailedAttempt(state, event.failure);
    case 'growthChecked':
      return handleGrowthChecked(state, event.hasGrown);
    case 'time':
      // Android freezes timers in the background, where time events still arrive.
      return checkSleepDeadline(handleTimeEvent(state, event));
    case 'tracks': {
      const audioTracks = event.audioTracks.map(parseTrack);
      const subtitleTracks = event.subtitleTracks.map(parseTrack);
      const tracks = { ...state.tracks, audioTracks, subtitleTracks };
      return applyTrackSelection({ ...state, tracks });
    }
    case 'buffering':
      return handleStall(state);
    case 'paused':
      return handleEnginePaused(state);
    case 'resumed':
      return state.status === 'paused' ? markPlaying(state) : state;
    case 'ended':
      return handleEnded(state);
    case 'error':
      return handleStreamFailure(state);
  }
}

/** Returns the next state, whose `effects` are those of `action` alone. */
export function reduceSession(
  previousState: SessionState,
  action: SessionAction,
  nowMs: number,
): SessionState {
  const state = { ...previousState, nowMs, effects: [] };
  if (!('sessionId' in action)) return reduceCommand(state, action);
  return action.sessionId === state.sessionId ? reduceStreamEvent(state, action) : state;
}
