import {
  createSource,
  playSeconds,
  settleEffects,
  startScriptedSession,
} from '../../tests/support/playback/scripted-session';

beforeEach(() => jest.useFakeTimers());

const NEWS = createSource('live', 'news');
const SPORT = createSource('live', 'sport');
const KIDS = createSource('live', 'kids');

async function preloadSport() {
  const scriptedSession = await startScriptedSession(NEWS);
  scriptedSession.preloader.preload(SPORT);
  await settleEffects();
  scriptedSession.standbyEngine.emitTime(100);
  return scriptedSession;
}

it('opens the preloaded channel muted, beside the playing one', async () => {
  const { engine, standbyEngine } = await preloadSport();

  expect(engine.getOpenUrl()).toBe('http://127.0.0.1/news');
  expect(standbyEngine.requests).toMatchObject([{ url: 'http://127.0.0.1/sport', isMuted: true }]);
});

it('swaps to the preloaded channel without opening a stream', async () => {
  const { session, preloader, engine, standbyEngine } = await preloadSport();

  session.load(SPORT);
  await settleEffects();

  expect(session.getState()).toMatchObject({ status: 'playing', sourceId: 'sport' });
  expect(preloader.isStandbyActive()).toBe(true);
  expect(standbyEngine.commands).toEqual(['muted false']);
  expect(engine.getOpenUrl()).toBeNull();
});

it('offers the tracks that were found while preloading', async () => {
  const { session, standbyEngine } = await preloadSport();
  const audioTracks = [{ id: '7', name: 'Track 1 - [German]' }];
  standbyEngine.emitEvent({ type: 'tracks', audioTracks, subtitleTracks: [] });

  session.load(SPORT);
  await settleEffects();

  expect(session.getState().tracks.audioTracks).toMatchObject([{ id: '7', language: 'de' }]);
});

it('preloads on the first engine after a swap', async () => {
  const { session, preloader, engine } = await preloadSport();
  session.load(SPORT);
  await settleEffects();

  preloader.preload(KIDS);
  await settleEffects();

  expect(engine.getOpenUrl()).toBe('http://127.0.0.1/kids');
});

it('closes the preloaded stream before it opens another channel', async () => {
  const { session, engine, standbyEngine } = await preloadSport();

  session.load(KIDS);
  await settleEffects();
  expect(engine.getOpenUrl()).toBeNull();
  await settleEffects();

  expect(standbyEngine.getOpenUrl()).toBeNull();
  expect(engine.getOpenUrl()).toBe('http://127.0.0.1/kids');
});

it('drops the preload after 30 s', async () => {
  const { engine, standbyEngine } = await preloadSport();

  await playSeconds(engine, 0, 29);
  expect(standbyEngine.getOpenUrl()).toBe('http://127.0.0.1/sport');
  await playSeconds(engine, 29, 31);

  expect(standbyEngine.getOpenUrl()).toBeNull();
});

it.each([
  ['a request', ({ preloader }) => preloader.drop()],
  ['a pause', ({ session }) => session.pause()],
  ['a stop', ({ session }) => session.stop()],
  ['a stall of the playing stream', ({ engine }) => engine.emitEvent({ type: 'buffering' })],
  ['its own stall', ({ standbyEngine }) => standbyEngine.emitEvent({ type: 'buffering' })],
  ['its own error', ({ standbyEngine }) => standbyEngine.emitEvent({ type: 'error' })],
])('drops the preload on %s', async (_name, triggerDrop) => {
  const scriptedSession = await preloadSport();

  void triggerDrop(scriptedSession);
  await settleEffects();

  expect(scriptedSession.standbyEngine.getOpenUrl()).toBeNull();
});

it('keeps playing when the preload fails', async () => {
  const { session, standbyEngine } = await preloadSport();

  standbyEngine.emitEvent({ type: 'error' });

  expect(session.getState()).toMatchObject({ status: 'playing', sourceId: 'news' });
});

it('preloads nothing while paused', async () => {
  const { session, preloader, standbyEngine } = await startScriptedSession(NEWS);
  session.pause();

  preloader.preload(SPORT);
  await settleEffects();

  expect(standbyEngine.requests).toEqual([]);
});
