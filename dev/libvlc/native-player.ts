import koffi from 'koffi';

import type { EngineTrack } from '@/playback/playback-engine';

import {
  callbackTypes,
  EVENT_PAYLOAD_OFFSET,
  libVlc,
  MEDIA_STATS,
  PLAYER_EVENTS,
  TRACK_DESCRIPTION,
  type Pointer,
} from './bindings';
import { attachOutput, type OutputListener } from './decoded-output';

// libVLC's log would print the password of a URL. Without D-Bus, its default keystore hangs on 401.
const DESKTOP_OPTIONS = ['--quiet', '--keystore=memory', '--no-lua', '--avcodec-hw=none'];

// The phone libraries link their modules statically. Here the first instance loads every plugin
// file, so one instance stays alive to keep them loaded.
const residentInstance = libVlc.createInstance(DESKTOP_OPTIONS.length, DESKTOP_OPTIONS);

export const DISABLED_TRACK_ID = -1;

/** `timeMs` is the payload of `timeChanged` and `lengthChanged`, and meaningless otherwise. */
export type PlayerEventListener = (type: number, timeMs: number) => void;

/** One libVLC instance with one media player. */
export interface NativePlayer {
  pointer: Pointer;
  playMedia(url: string, mediaOptions: readonly string[]): Promise<void>;
  release(): Promise<void>;
}

export async function createNativePlayer(
  instanceOptions: readonly string[],
  output: OutputListener,
  onEvent?: PlayerEventListener,
): Promise<NativePlayer> {
  await residentInstance;
  const options = [...DESKTOP_OPTIONS, ...instanceOptions];
  const instance = await libVlc.createInstance(options.length, options);
  if (instance === null) throw new Error(`libvlc_new rejected the options ${options.join(' ')}`);

  const player = await libVlc.createPlayer(instance);
  const releaseOutput = attachOutput(player, output);
  const eventCallback = koffi.register((event: Pointer) => {
    const timeMs = Number(koffi.decode(event, EVENT_PAYLOAD_OFFSET, 'int64_t'));
    onEvent?.(koffi.decode(event, 'int'), timeMs);
  }, callbackTypes.event);
  const eventManager = libVlc.getEventManager(player);
  for (const type of Object.values(PLAYER_EVENTS)) {
    libVlc.attachEvent(eventManager, type, eventCallback, null);
  }

  return {
    pointer: player,
    async playMedia(url, mediaOptions) {
      const media = libVlc.createMedia(instance, url);
      for (const option of mediaOptions) libVlc.addMediaOption(media, option);
      await libVlc.setMedia(player, media);
      await libVlc.releaseMedia(media);
      await libVlc.play(player);
    },
    async release() {
      await libVlc.releasePlayer(player);
      await libVlc.releaseInstance(instance);
      koffi.unregister(eventCallback);
      releaseOutput();
    },
  };
}

/** Decodes and releases a `libvlc_track_description_t` list. */
export async function readTrackList(listPointer: Pointer | null): Promise<EngineTrack[]> {
  const tracks: EngineTrack[] = [];
  for (let pointer = listPointer; pointer !== null;) {
    const { id, name, next } = koffi.decode(pointer, TRACK_DESCRIPTION);
    if (id !== DISABLED_TRACK_ID) tracks.push({ id: String(id), name });
    pointer = next;
  }
  await libVlc.releaseTracks(listPointer);
  return tracks;
}

/** The number of decoded video and audio blocks, or null while libVLC has no statistics. */
export async function readDecodedCount(player: Pointer): Promise<number | null> {
  const stats = new Int32Array(MEDIA_STATS.fieldCount);
  const media = await libVlc.getMedia(player);
  await libVlc.getMediaStats(media, stats);
  await libVlc.releaseMedia(media);
  if (stats[MEDIA_STATS.readBytes] === 0) return null;
  return (stats[MEDIA_STATS.decodedVideo] ?? 0) + (stats[MEDIA_STATS.decodedAudio] ?? 0);
}
