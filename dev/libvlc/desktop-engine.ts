import type {
  EngineEventPayload,
  EngineListener,
  EngineRequest,
  PlaybackEngine,
} from '@/playback/playback-engine';

import { libVlc, PLAYER_EVENTS, type Pointer } from './bindings';
import type { OutputListener } from './decoded-output';
import {
  createNativePlayer,
  DISABLED_TRACK_ID,
  readDecodedCount,
  readTrackList,
} from './native-player';

const PLAIN_EVENTS: Record<number, EngineEventPayload> = {
  [PLAYER_EVENTS.buffering]: { type: 'buffering' },
  [PLAYER_EVENTS.playing]: { type: 'resumed' },
  [PLAYER_EVENTS.paused]: { type: 'paused' },
  [PLAYER_EVENTS.endReached]: { type: 'ended' },
  [PLAYER_EVENTS.encounteredError]: { type: 'error' },
};

interface OpenMedia {
  /** Queues `command` behind the earlier ones. */
  runCommand(command: (player: Pointer) => Promise<unknown>): void;
  setMuted(isMuted: boolean): void;
  stop(): Promise<void>;
}

/** Mirrors the patched expo-libvlc-player: a new instance per source, options on the media too. */
function openMedia(
  request: EngineRequest,
  listener: EngineListener,
  output: OutputListener,
): OpenMedia {
  let durationMs = 0;
  let lastDecodedCount = 0;
  let isMuted = request.isMuted;
  let isStopped = false;
  // Like libVLC's software volume, muting acts on blocks before they wait for their playing time.
  const mutableOutput: OutputListener = {
    onFrame: output.onFrame,
    onAudio: (block) => (isMuted ? undefined : output.onAudio(block)),
  };
  const nativePlayer = createNativePlayer(request.libVlcOptions, mutableOutput, handleEvent);
  const mediaOptions = request.libVlcOptions
    .filter((option) => option.includes('='))
    .map((option) => option.replace('--', ':'));
  let commandQueue: Promise<unknown> = nativePlayer.then((player) =>
    isStopped ? undefined : player.playMedia(request.url, mediaOptions),
  );

  function runCommand(command: (player: Pointer) => Promise<unknown>): void {
    if (isStopped) return;
    commandQueue = commandQueue.then(async () => command((await nativePlayer).pointer));
  }

  function emitEvent(payload: EngineEventPayload): void {
    listener({ ...payload, sessionId: request.sessionId });
  }

  async function emitTracks(player: Pointer): Promise<void> {
    const audioTracks = await readTrackList(await libVlc.getAudioTracks(player));
    const subtitleTracks = await readTrackList(await libVlc.getSubtitleTracks(player));
    emitEvent({ type: 'tracks', audioTracks, subtitleTracks });
  }

  /** Makes the check of the patch: at the start, and with `--stats` on every later time event. */
  async function emitTime(player: Pointer, positionMs: number): Promise<void> {
    if (lastDecodedCount === 0 || request.libVlcOptions.includes('--stats')) {
      const decodedCount = await readDecodedCount(player);
      if (decodedCount === lastDecodedCount) return;
      lastDecodedCount = decodedCount ?? 0;
    }
    emitEvent({ type: 'time', positionMs, durationMs });
  }

  // Every event passes through the command queue, which keeps them in order.
  function handleEvent(type: number, timeMs: number): void {
    const plainEvent = PLAIN_EVENTS[type];
    if (plainEvent) runCommand(async () => emitEvent(plainEvent));
    if (type === PLAYER_EVENTS.lengthChanged) durationMs = timeMs;
    if (type === PLAYER_EVENTS.esAdded) runCommand(emitTracks);
    if (type === PLAYER_EVENTS.timeChanged) runCommand((player) => emitTime(player, timeMs));
  }

  return {
    runCommand,
    setMuted(nextIsMuted) {
      isMuted = nextIsMuted;
    },
    async stop() {
      runCommand(libVlc.stop);
      isStopped = true;
      await commandQueue;
      await (await nativePlayer).release();
    },
  };
}

/** A `PlaybackEngine` on the desktop's libVLC 3, which hands its decoded output to `output`. */
export function createDesktopEngine(output: OutputListener): PlaybackEngine {
  let media: OpenMedia | null = null;

  return {
    open(request, listener) {
      if (media) throw new Error(`open(sessionId=${request.sessionId}) was called before stop()`);
      media = openMedia(request, listener, output);
    },
    async stop() {
      await media?.stop();
      media = null;
    },
    pause: () => media?.runCommand((player) => libVlc.setPause(player, 1)),
    resume: () => media?.runCommand((player) => libVlc.setPause(player, 0)),
    seek: (positionMs) => media?.runCommand((player) => libVlc.setTime(player, positionMs)),
    selectAudioTrack: (trackId) =>
      media?.runCommand((player) => libVlc.setAudioTrack(player, Number(trackId))),
    selectSubtitleTrack: (trackId) =>
      media?.runCommand((player) =>
        libVlc.setSubtitleTrack(player, Number(trackId ?? DISABLED_TRACK_ID)),
      ),
    setMuted: (isMuted) => media?.setMuted(isMuted),
  };
}
