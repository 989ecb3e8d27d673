import { createVideoPlayer, type AudioTrack, type VideoPlayer } from 'expo-video';

import { parseResourceUrl } from '@/enigma2/http/urls';
import type {
  EngineEventPayload,
  EngineListener,
  EngineRequest,
  EngineTrack,
  PlaybackEngine,
} from '@/playback/playback-engine';
import { createEmitter, type Unsubscribe } from '@/services/subscription';

const TIME_EVENT_INTERVAL_SEC = 0.5;
const END_TOLERANCE_SEC = 0.1;

export interface SystemEngine extends PlaybackEngine {
  /** `null` until the first `open`, which keeps the native player out of the app's startup. */
  getPlayer(): VideoPlayer | null;
  subscribeToPlayer(listener: () => void): Unsubscribe;
}

/** `onTimeEvent` lets the caller check deadlines while Android suspends JavaScript timers. */
export function createSystemEngine(onTimeEvent?: () => void): SystemEngine {
  const playerChanges = createEmitter();
  let player: VideoPlayer | null = null;
  let current: { request: EngineRequest; listener: EngineListener } | null = null;
  let isSourceSet = false;

  function emitEvent(payload: EngineEventPayload): void {
    // Android reports the end of a new player's empty playlist after `open` has returned.
    if (payload.type === 'ended' && !isSourceSet) return;
    current?.listener({ ...payload, sessionId: current.request.sessionId });
  }

  function createPlayer(): VideoPlayer {
    const newPlayer = createVideoPlayer(null);
    newPlayer.timeUpdateEventInterval = TIME_EVENT_INTERVAL_SEC;
    newPlayer.staysActiveInBackground = true;
    forwardEvents(newPlayer, emitEvent);
    if (onTimeEvent) newPlayer.addListener('timeUpdate', onTimeEvent);
    return newPlayer;
  }

  return {
    getPlayer: () => player,
    subscribeToPlayer: playerChanges.subscribe,
    open(request, listener) {
      const media = { request, listener };
      current = media;
      isSourceSet = false;
      player ??= createPlayer();
      playerChanges.emit();
      player.muted = request.isMuted;
      // Android ignores a login inside the URL.
      const { url, headers } = parseResourceUrl(request.url);
      player.replaceAsync({ uri: url, headers }).then(
        () => {
          if (current !== media) return;
          isSourceSet = true;
          player?.play();
        },
        () => current === media && emitEvent({ type: 'error' }),
      );
    },
    async stop() {
      current = null;
      player?.pause();
      await player?.replaceAsync(null);
    },
    pause: () => player?.pause(),
    resume: () => player?.play(),
    seek(positionMs) {
      if (player) player.currentTime = positionMs / 1000;
    },
    selectAudioTrack(trackId) {
      const track = player?.availableAudioTracks[Number(trackId)];
      if (player && track) player.audioTrack = track;
    },
    selectSubtitleTrack(trackId) {
      const track = trackId === null ? null : player?.availableSubtitleTracks[Number(trackId)];
      if (player) player.subtitleTrack = track ?? null;
    },
    setMuted(isMuted) {
      if (player) player.muted = isMuted;
    },
  };
}

function forwardEvents(player: VideoPlayer, emitEvent: (event: EngineEventPayload) => void): void {
  const emitTracks = (): void =>
    emitEvent({
      type: 'tracks',
      audioTracks: player.availableAudioTracks.map(convertTrack),
      subtitleTracks: player.availableSubtitleTracks.map(convertTrack),
    });

  player.addListener('availableAudioTracksChange', emitTracks);
  player.addListener('availableSubtitleTracksChange', emitTracks);
  player.addListener('playToEnd', () => emitEvent({ type: 'ended' }));
  player.addListener('timeUpdate', ({ currentTime }) => {
    const durationMs = Number.isFinite(player.duration) ? Math.round(player.duration * 1000) : 0;
    emitEvent({ type: 'time', positionMs: Math.round(currentTime * 1000), durationMs });
  });
  player.addListener('statusChange', ({ status, oldStatus }) => {
    if (status === 'error') emitEvent({ type: 'error' });
    if (status === 'loading' && oldStatus === 'readyToPlay') emitEvent({ type: 'buffering' });
  });
  player.addListener('playingChange', ({ isPlaying }) => {
    // isPlaying is also false while the player waits for data, and on iOS at the end.
    if (isPlaying) emitEvent({ type: 'resumed' });
    else if (player.status === 'readyToPlay' && !isAtEnd(player)) emitEvent({ type: 'paused' });
  });
  player.addListener('sourceLoad', ({ availableVideoTracks: tracks }) => {
    // Without a video decoder, Android plays the sound and reports no error.
    const isUndecodable = tracks.length > 0 && tracks.every((track) => track.isSupported === false);
    if (isUndecodable) emitEvent({ type: 'error' });
  });
}

function isAtEnd({ currentTime, duration }: VideoPlayer): boolean {
  return duration > 0 && duration - currentTime < END_TOLERANCE_SEC;
}

// Only Android gives a track an ID, so the index identifies it.
function convertTrack({ label, language }: AudioTrack, index: number): EngineTrack {
  return { id: String(index), name: label, language };
}
