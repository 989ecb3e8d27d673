import {
  createScriptedSession,
  createSource,
  playSeconds,
  settleEffects,
  startScriptedSession,
} from '../../tests/support/playback/scripted-session';
import { diagnoseFailure } from './failure-diagnosis';

jest.mock('./failure-diagnosis');

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.mocked(diagnoseFailure).mockReset().mockResolvedValue({ kind: 'unavailable' });
});

const NEWS = createSource('live', 'news');
const SPORT = createSource('live', 'sport');

describe('zapping', () => {
  it('opens the first channel without waiting for a timer', async () => {
    const { session, engine } = createScriptedSession();

    session.load(NEWS);
    await jest.advanceTimersByTimeAsync(0);

    expect(engine.getOpenUrl()).toBe('http://127.0.0.1/news');
  });

  it('opens the next channel only after the current stream has closed', async () => {
    const { session, engine } = await startScriptedSession(NEWS);

    session.load(SPORT);
    await jest.advanceTimersByTimeAsync(49);
    expect(engine.requests).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);

    expect(engine.getOpenUrl()).toBe('http://127.0.0.1/sport');
  });

  it('never opens a superseded channel', async () => {
    const { session, engine } = await startScriptedSession(NEWS);

    session.load(SPORT);
    await jest.advanceTimersByTimeAsync(10);
    session.load(createSource('live', 'kids'));
    await settleEffects();

    expect(engine.requests.map(({ url }) => url)).toEqual([
      'http://127.0.0.1/news',
      'http://127.0.0.1/kids',
    ]);
  });

  it('ignores an error of the previous channel', async () => {
    const { session, engine } = await startScriptedSession(NEWS);
    session.load(SPORT);
    await settleEffects();

    engine.emitEvent({ type: 'error' }, 0);

    expect(session.getState()).toMatchObject({ status: 'opening', sourceId: 'sport' });
  });

  it('opens the next channel although stopping the engine failed', async () => {
    const { session, engine } = await startScriptedSession(NEWS);
    const stopEngine = engine.stop;
    jest
      .spyOn(engine, 'stop')
      .mockImplementation(() => stopEngine().then(() => Promise.reject(new Error('view is gone'))));

    session.load(SPORT);
    await settleEffects();

    expect(engine.getOpenUrl()).toBe('http://127.0.0.1/sport');
  });

  it('notifies no state listener of a time event', async () => {
    const { session, engine } = await startScriptedSession(NEWS);
    const listener = jest.fn();
    session.subscribe(listener);

    await playSeconds(engine, 0, 5);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('a channel that does not start', () => {
  it('fails after 10 s although the engine reports playing and time 0', async () => {
    const { session, engine } = createScriptedSession();
    session.load(NEWS);
    await jest.advanceTimersByTimeAsync(0);
    engine.emitEvent({ type: 'resumed' });
    engine.emitTime(0);

    await jest.advanceTimersByTimeAsync(9999);
    expect(session.getState().status).toBe('opening');
    await jest.advanceTimersByTimeAsync(1);

    expect(session.getState()).toMatchObject({
      status: 'failed',
      failure: { kind: 'unavailable' },
    });
  });

  it('is diagnosed after its stream has closed', async () => {
    const { session, engine } = createScriptedSession();
    jest
      .mocked(diagnoseFailure)
      .mockImplementation(async () => ({ kind: 'tunerBusy', receiverText: engine.getOpenUrl() }));
    session.load(NEWS);
    await settleEffects();

    engine.emitEvent({ type: 'ended' });
    await settleEffects();

    expect(session.getState().failure).toEqual({ kind: 'tunerBusy', receiverText: null });
  });

  it('is not opened again without a command', async () => {
    const { session, engine } = createScriptedSession();
    session.load(NEWS);
    await settleEffects();

    engine.emitEvent({ type: 'error' });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(engine.requests).toHaveLength(1);
    expect(engine.getOpenUrl()).toBeNull();
  });

  it('is opened again by play', async () => {
    const { session, engine } = createScriptedSession();
    session.load(NEWS);
    await jest.advanceTimersByTimeAsync(11_000);

    session.play();
    await settleEffects();
    engine.emitTime(100);

    expect(session.getState()).toMatchObject({ status: 'playing', failure: null });
  });

  it('reports the error of resolveLocations', async () => {
    const { session } = createScriptedSession();
    const error = new Error('no members');

    session.load({ ...NEWS, resolveLocations: () => Promise.reject(error) });
    await settleEffects();

    expect(session.getState().failure).toEqual({ kind: 'unresolved', error });
  });

  it.each([
    ['never resolves', () => new Promise(() => undefined), 'unreachable'],
    ['has no location', async () => [], 'unavailable'],
  ])('fails when the source %s', async (_name, resolveLocations, kind) => {
    const { session } = createScriptedSession();

    session.load({ ...NEWS, resolveLocations });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(session.getState()).toMatchObject({ status: 'failed', failure: { kind } });
  });

  it('keeps the URL and its password out of the state', async () => {
    const { session } = createScriptedSession();

    session.load(
      createSource('live', 'news', { locations: [{ url: 'http://root:secret@127.0.0.1/1' }] }),
    );
    await jest.advanceTimersByTimeAsync(11_000);

    expect(JSON.stringify(session.getState())).not.toMatch(/secret|http/);
  });

  it('is replaced by the next alternative', async () => {
    const { session, engine } = createScriptedSession();
    const locations = [{ url: 'http://127.0.0.1/hd' }, { url: 'http://127.0.0.1/sd' }];
    session.load(createSource('live', 'group', { locations }));
    await settleEffects();

    engine.emitEvent({ type: 'error' });
    await settleEffects();

    expect(engine.getOpenUrl()).toBe('http://127.0.0.1/sd');
    expect(session.getState().status).toBe('opening');
  });
});

describe('pausing', () => {
  it('closes the stream', async () => {
    const { session, engine } = await startScriptedSession(NEWS);

    session.pause();
    await settleEffects();

    expect(engine.getOpenUrl()).toBeNull();
    expect(session.getState().status).toBe('paused');
  });

  it('closes the stream when the engine pauses itself', async () => {
    const { session, engine } = await startScriptedSession(NEWS);

    engine.emitEvent({ type: 'paused' });
    await settleEffects();

    expect(engine.getOpenUrl()).toBeNull();
    expect(session.getState().status).toBe('paused');
  });

  it('rejoins on play', async () => {
    const { session, engine } = await startScriptedSession(NEWS);
    session.pause();

    session.play();
    await settleEffects();

    expect(engine.requests).toHaveLength(2);
    expect(engine.getOpenUrl()).toBe('http://127.0.0.1/news');
  });
});

describe('a stall', () => {
  it('shows as buffering after 2 s without a time event', async () => {
    const { session } = await startScriptedSession(NEWS);

    await jest.advanceTimersByTimeAsync(2000);

    expect(session.getState().status).toBe('buffering');
  });

  it('ends with the next advancing time event', async () => {
    const { session, engine } = await startScriptedSession(NEWS);
    engine.emitEvent({ type: 'buffering' });

    engine.emitTime(400);

    expect(session.getState().status).toBe('playing');
  });

  it('raises the caching of the next channel', async () => {
    const { session, engine } = await startScriptedSession(NEWS);
    engine.emitEvent({ type: 'buffering' });

    session.load(SPORT);
    await settleEffects();

    expect(engine.requests[1].libVlcOptions).toEqual(['--network-caching=1500', '--stats']);
  });

  it('is forgotten when playback stops', async () => {
    const { session, engine } = await startScriptedSession(NEWS);
    engine.emitEvent({ type: 'buffering' });
    void session.stop();

    session.load(SPORT);
    await settleEffects();

    expect(engine.requests[1].libVlcOptions).toEqual(['--network-caching=280', '--stats']);
  });
});

describe('the sleep deadline', () => {
  it('pauses from its timer', async () => {
    const { session } = await startScriptedSession(NEWS);
    session.setSleepDeadline(Date.now() + 1000);

    await jest.advanceTimersByTimeAsync(1000);

    expect(session.getState()).toMatchObject({ status: 'paused', sleepDeadlineMs: null });
  });

  it('pauses from a time event while timers are frozen', async () => {
    const { session, engine } = await startScriptedSession(NEWS);
    session.setSleepDeadline(900_000);

    jest.setSystemTime(900_000);
    engine.emitTime(900_000);

    expect(session.getState().status).toBe('paused');
  });

  it('outlasts a zap', async () => {
    const { session } = await startScriptedSession(NEWS);
    session.setSleepDeadline(900_000);

    session.load(SPORT);

    expect(session.getState().sleepDeadlineMs).toBe(900_000);
  });
});
