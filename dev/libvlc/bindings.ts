import { promisify } from 'node:util';

import koffi from 'koffi';

export type Pointer = bigint;

const LIBRARY_PATH =
  process.platform === 'darwin'
    ? '/Applications/VLC.app/Contents/MacOS/lib/libvlc.dylib'
    : 'libvlc.so.5';
const library = koffi.load(LIBRARY_PATH);

/**
 * koffi runs callbacks on the main thread while libVLC's threads wait with their locks held, so a
 * synchronous call that needs one of those locks would deadlock.
 */
function bindAsync<Arguments extends unknown[], Result = void>(
  prototype: string,
): (...parameters: Arguments) => Promise<Result> {
  return promisify(library.func(prototype).async) as (...parameters: Arguments) => Promise<Result>;
}

/** For calls that need no lock of a running player. */
function bindSync<Arguments extends unknown[], Result = void>(
  prototype: string,
): (...parameters: Arguments) => Result {
  return library.func(prototype);
}

export const callbackTypes = {
  event: koffi.pointer(koffi.proto('void EventCallback(void *event, void *data)')),
  lock: koffi.pointer(koffi.proto('void *LockCallback(void *data, void *planes)')),
  display: koffi.pointer(koffi.proto('void DisplayCallback(void *data, void *picture)')),
  play: koffi.pointer(
    koffi.proto('void PlayCallback(void *data, void *samples, uint32_t count, int64_t pts)'),
  ),
};

/** Values of `libvlc_event_e` in libVLC 3. */
export const PLAYER_EVENTS = {
  buffering: 0x103,
  playing: 0x104,
  paused: 0x105,
  endReached: 0x109,
  encounteredError: 0x10a,
  timeChanged: 0x10b,
  lengthChanged: 0x111,
  esAdded: 0x114,
} as const;

/** The offset of the payload union in `libvlc_event_t` on 64-bit systems. */
export const EVENT_PAYLOAD_OFFSET = 16;

/** `libvlc_media_stats_t` consists of 32-bit fields. */
export const MEDIA_STATS = { fieldCount: 15, readBytes: 0, decodedVideo: 6, decodedAudio: 7 };

export const TRACK_DESCRIPTION = koffi.struct({ id: 'int', name: 'const char *', next: 'void *' });

export const libVlc = {
  getClockUs: bindSync<[], number>('int64_t libvlc_clock()'),
  createInstance: bindAsync<[number, string[]], Pointer | null>(
    'void *libvlc_new(int count, const char **options)',
  ),
  releaseInstance: bindAsync<[Pointer]>('void libvlc_release(void *instance)'),

  createMedia: bindSync<[Pointer, string], Pointer>(
    'void *libvlc_media_new_location(void *instance, const char *url)',
  ),
  addMediaOption: bindSync<[Pointer, string]>(
    'void libvlc_media_add_option(void *media, const char *option)',
  ),
  getMediaStats: bindAsync<[Pointer, Int32Array]>(
    'int libvlc_media_get_stats(void *media, _Out_ int *stats)',
  ),
  releaseMedia: bindAsync<[Pointer]>('void libvlc_media_release(void *media)'),

  createPlayer: bindAsync<[Pointer], Pointer>('void *libvlc_media_player_new(void *instance)'),
  releasePlayer: bindAsync<[Pointer]>('void libvlc_media_player_release(void *player)'),
  getEventManager: bindSync<[Pointer], Pointer>(
    'void *libvlc_media_player_event_manager(void *player)',
  ),
  attachEvent: bindSync<[Pointer, number, Pointer, null]>(
    'int libvlc_event_attach(void *manager, int type, EventCallback *callback, void *data)',
  ),
  getMedia: bindAsync<[Pointer], Pointer>('void *libvlc_media_player_get_media(void *player)'),
  setMedia: bindAsync<[Pointer, Pointer]>(
    'void libvlc_media_player_set_media(void *player, void *media)',
  ),
  play: bindAsync<[Pointer]>('int libvlc_media_player_play(void *player)'),
  stop: bindAsync<[Pointer]>('void libvlc_media_player_stop(void *player)'),
  setPause: bindAsync<[Pointer, number]>(
    'void libvlc_media_player_set_pause(void *player, int isPaused)',
  ),
  setTime: bindAsync<[Pointer, number]>(
    'void libvlc_media_player_set_time(void *player, int64_t timeMs)',
  ),

  getAudioTracks: bindAsync<[Pointer], Pointer | null>(
    'void *libvlc_audio_get_track_description(void *player)',
  ),
  getSubtitleTracks: bindAsync<[Pointer], Pointer | null>(
    'void *libvlc_video_get_spu_description(void *player)',
  ),
  releaseTracks: bindAsync<[Pointer | null]>(
    'void libvlc_track_description_list_release(void *tracks)',
  ),
  setAudioTrack: bindAsync<[Pointer, number]>('int libvlc_audio_set_track(void *player, int id)'),
  setSubtitleTrack: bindAsync<[Pointer, number]>('int libvlc_video_set_spu(void *player, int id)'),

  setVideoCallbacks: bindSync<[Pointer, Pointer, null, Pointer, null]>(
    'void libvlc_video_set_callbacks(void *player, LockCallback *lock, void *unlock, DisplayCallback *display, void *data)',
  ),
  setVideoFormat: bindSync<[Pointer, string, number, number, number]>(
    'void libvlc_video_set_format(void *player, const char *chroma, uint32_t width, uint32_t height, uint32_t pitch)',
  ),
  setAudioCallbacks: bindSync<[Pointer, Pointer, null, null, null, null, null]>(
    'void libvlc_audio_set_callbacks(void *player, PlayCallback *play, void *pause, void *resume, void *flush, void *drain, void *data)',
  ),
  setAudioFormat: bindSync<[Pointer, string, number, number]>(
    'void libvlc_audio_set_format(void *player, const char *format, uint32_t rate, uint32_t channels)',
  ),
};
