import { flushPromises } from '../../tests/support/platform';
import { createSystemEngine } from './system-engine';

jest.mock('expo-video', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  return {
    createVideoPlayer: () =>
      Object.assign(new EventEmitter(), {
        status: 'idle',
        duration: 0,
        availableAudioTracks: [],
        availableSubtitleTracks: [],
        play: jest.fn(),
        pause: jest.fn(),
        replaceAsync: jest.fn(async () => undefined),
      }),
  };
});

const GERMAN_TRACK = { label: 'Deutsch', language: 'de' };
const ENGLISH_TRACK = { label: 'English', language: 'en' };

function openEngine(url = 'file:///film.mp4') {
  const engine = createSystemEngine();
  const listener = jest.fn();
  engine.open({ sessionId: 3, url, libVlcOptions: [], isMuted: false }, listener);
  return { engine, listener, player: engine.getPlayer() };
}

it('creates no native player before a source is opened', () => {
  expect(createSystemEngine().getPlayer()).toBeNull();
});

it('plays the source and stays active in the background', async () => {
  const { player } = openEngine();
  await flushPromises();

  expect(player.play).toHaveBeenCalled();
  expect(player.staysActiveInBackground).toBe(true);
});

it('sends a login as a header', () => {
  const { player } = openEngine('http://root:p%40ss@127.0.0.1:8090/live.m3u8');

  expect(player.replaceAsync).toHaveBeenCalledWith({
    uri: 'http://127.0.0.1:8090/live.m3u8',
    headers: { Authorization: 'Basic cm9vdDpwQHNz' },
  });
});

it('does not play a source that was stopped while it loaded', async () => {
  const { engine, player } = openEngine();

  await engine.stop();

  expect(player.replaceAsync).toHaveBeenLastCalledWith(null);
  expect(player.play).not.toHaveBeenCalled();
});

it.each([
  [90.5, 90_500],
  [NaN, 0],
])('reports a duration of %d s as %d ms', (duration, durationMs) => {
  const { player, listener } = openEngine();
  player.duration = duration;

  player.emit('timeUpdate', { currentTime: 1.5 });

  expect(listener).toHaveBeenCalledWith({
    type: 'time',
    positionMs: 1500,
    durationMs,
    sessionId: 3,
  });
});

it.each([
  ['playToEnd', undefined, ['ended']],
  ['statusChange', { status: 'error' }, ['error']],
  ['statusChange', { status: 'loading', oldStatus: 'readyToPlay' }, ['buffering']],
  ['statusChange', { status: 'loading', oldStatus: 'idle' }, []],
  ['playingChange', { isPlaying: true }, ['resumed']],
  ['sourceLoad', { availableVideoTracks: [{ isSupported: false }] }, ['error']],
  ['sourceLoad', { availableVideoTracks: [{ isSupported: true }] }, []],
  ['sourceLoad', { availableVideoTracks: [] }, []],
])('converts %s with %j to %j', async (nativeEvent, payload, types) => {
  const { player, listener } = openEngine();
  await flushPromises();

  player.emit(nativeEvent, payload);

  expect(listener.mock.calls.map(([event]) => event.type)).toEqual(types);
});

it.each([
  ['readyToPlay', ['paused']],
  ['loading', []],
])('converts not playing with status %s to %j', (status, types) => {
  const { player, listener } = openEngine();
  player.status = status;

  player.emit('playingChange', { isPlaying: false });

  expect(listener.mock.calls.map(([event]) => event.type)).toEqual(types);
});

it('ignores the end that Android reports for the empty playlist of a new player', () => {
  const { player, listener } = openEngine();

  player.emit('playToEnd');

  expect(listener).not.toHaveBeenCalled();
});

it('reports no pause when iOS stops playing at the end', () => {
  const { player, listener } = openEngine();
  Object.assign(player, { status: 'readyToPlay', duration: 90, currentTime: 90 });

  player.emit('playingChange', { isPlaying: false });

  expect(listener).not.toHaveBeenCalled();
});

it('selects a track by the ID that it listed', () => {
  const { engine, player, listener } = openEngine();
  player.availableAudioTracks = [GERMAN_TRACK, ENGLISH_TRACK];
  player.emit('availableAudioTracksChange');

  engine.selectAudioTrack(listener.mock.calls[0][0].audioTracks[1].id);

  expect(player.audioTrack).toBe(ENGLISH_TRACK);
});

it('turns subtitles off', () => {
  const { engine, player } = openEngine();
  player.availableSubtitleTracks = [GERMAN_TRACK];
  player.subtitleTrack = GERMAN_TRACK;

  engine.selectSubtitleTrack(null);

  expect(player.subtitleTrack).toBeNull();
});

it('seeks in seconds', () => {
  const { engine, player } = openEngine();

  engine.seek(61_500);

  expect(player.currentTime).toBe(61.5);
});
