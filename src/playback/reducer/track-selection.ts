import { findTrack } from '../media-tracks';
import { addEffect, type SessionState } from './session-state';

/** Selects tracks by the viewer's choice, else by the preferred languages, and tells the engine. */
export function applyTrackSelection(state: SessionState): SessionState {
  const { chosenAudioTrack, chosenSubtitleTrack, preferredLanguages } = state;
  const { audioTracks, subtitleTracks } = state.tracks;
  const audioTrack =
    findTrack(audioTracks, chosenAudioTrack, preferredLanguages.audio) ?? audioTracks[0];
  const subtitleTrack =
    chosenSubtitleTrack === 'off'
      ? undefined
      : findTrack(subtitleTracks, chosenSubtitleTrack, preferredLanguages.subtitle);
  const subtitleTrackId = subtitleTrack?.id ?? null;

  let nextState: SessionState = {
    ...state,
    tracks: { audioTracks, subtitleTracks, audioTrackId: audioTrack?.id ?? null, subtitleTrackId },
  };
  // While libVLC is still adding tracks, a selection can disable the ones that are missing.
  if (state.phase !== 'started') return nextState;

  if (audioTrack && audioTracks.length > 1) {
    nextState = addEffect(nextState, { type: 'selectAudioTrack', trackId: audioTrack.id });
  }
  if (subtitleTracks.length > 0) {
    nextState = addEffect(nextState, { type: 'selectSubtitleTrack', trackId: subtitleTrackId });
  }
  return nextState;
}

export function selectAudioTrack(state: SessionState, trackId: string): SessionState {
  const chosenAudioTrack = state.tracks.audioTracks.find(({ id }) => id === trackId);
  return chosenAudioTrack ? applyTrackSelection({ ...state, chosenAudioTrack }) : state;
}

export function selectSubtitleTrack(state: SessionState, trackId: string | null): SessionState {
  const chosenSubtitleTrack =
    trackId === null ? 'off' : state.tracks.subtitleTracks.find(({ id }) => id === trackId);
  return chosenSubtitleTrack ? applyTrackSelection({ ...state, chosenSubtitleTrack }) : state;
}
