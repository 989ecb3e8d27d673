import { ReceiverError } from '@/enigma2/receiver-error';

import {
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
const HOME = [{ url: 'http://127.0.0.1/home' }];
const AWAY = [{ url: 'http://127.0.0.1/away', isRemote: true }];

it.each(['ended', 'error'] as const)(
  'reopens a playing stream after the event %s',
  async (type) => {
    const { session, engine } = await startScriptedSession(NEWS);

    engine.emitEvent({ type });
    await settleEffects();

    expect(session.getState().status).toBe('reconnecting');
    expect(engine.requests).toHaveLength(2);
  },
);

it('reopens a stream that sends nothing for 10 s', async () => {
  const { session } = await startScriptedSession(NEWS);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(session.getState().status).toBe('reconnecting');
});

it('resolves the address again', async () => {
  const resolveLocations = jest.fn().mockResolvedValueOnce(HOME).mockResolvedValue(AWAY);
  const { engine } = await startScriptedSession({ ...NEWS, resolveLocations });

  engine.emitEvent({ type: 'error' });
  await settleEffects();

  expect(engine.requests[1]).toMatchObject({
    url: 'http://127.0.0.1/away',
    libVlcOptions: ['--network-caching=1500', '--stats'],
  });
});

it('makes three attempts with a growing delay, then fails', async () => {
  const attemptTimesMs = [];
  const { session, engine } = await startScriptedSession({
    ...NEWS,
    resolveLocations: jest
      .fn(async () => {
        attemptTimesMs.push(Date.now());
        throw new ReceiverError('unreachable', 'connection refused');
      })
      .mockResolvedValueOnce(HOME),
  });
  jest.setSystemTime(1000);

  engine.emitEvent({ type: 'error' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attemptTimesMs).toEqual([1000, 3000, 9000]);
  expect(session.getState()).toMatchObject({
    status: 'failed',
    failure: { kind: 'connectionLost' },
  });
});

it.each([
  'tunerBusy',
  'encoderBusy',
  'unauthorized',
  'forbidden',
  'scrambled',
  'httpStatus',
] as const)('makes no further attempt after the refusal %s', async (kind) => {
  jest.mocked(diagnoseFailure).mockResolvedValue({ kind });
  const { session, engine } = await startScriptedSession(NEWS);
  engine.emitEvent({ type: 'ended' });
  await settleEffects();

  engine.emitEvent({ type: 'error' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(engine.requests).toHaveLength(2);
  expect(session.getState()).toMatchObject({ status: 'failed', failure: { kind } });
});

it('delays the next attempt when the stream is lost again at once', async () => {
  const { engine } = await startScriptedSession(NEWS);
  engine.emitEvent({ type: 'ended' });
  await settleEffects();
  engine.emitTime(100);

  engine.emitEvent({ type: 'ended' });
  await jest.advanceTimersByTimeAsync(1999);

  expect(engine.requests).toHaveLength(2);
});

it('counts attempts from the start after stable playback', async () => {
  const { engine } = await startScriptedSession(NEWS);
  engine.emitEvent({ type: 'ended' });
  await settleEffects();
  await playSeconds(engine, 0, 6);

  engine.emitEvent({ type: 'ended' });
  await settleEffects();

  expect(engine.requests).toHaveLength(3);
});

it('makes no attempt after a pause', async () => {
  const { session, engine } = await startScriptedSession(NEWS);
  engine.emitEvent({ type: 'ended' });

  session.pause();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(engine.requests).toHaveLength(1);
});

describe('a recording', () => {
  const FILM = createSource('movie', 'film', { durationMs: 600_000 });

  it('continues from its position after an early end', async () => {
    const { engine } = await startScriptedSession(FILM, 600_000);
    engine.emitTime(42_000);

    engine.emitEvent({ type: 'ended' });
    await settleEffects();
    engine.emitTime(100);

    expect(engine.commands).toEqual(['seek 42000']);
  });

  it('continues from its position in a replaced source', async () => {
    const { session, engine } = await startScriptedSession(FILM);
    engine.emitTime(42_000);

    session.replaceSource(createSource('movie', 'film', { locations: AWAY }));
    await settleEffects();
    engine.emitTime(100);

    expect(engine.getOpenUrl()).toBe('http://127.0.0.1/away');
    expect(engine.commands).toEqual(['seek 42000']);
  });

  it('stays paused when its source is replaced', async () => {
    const { session, engine } = await startScriptedSession(FILM);
    session.pause();

    session.replaceSource(createSource('movie', 'film', { locations: AWAY }));
    await settleEffects();

    expect(session.getState().status).toBe('paused');
    expect(engine.getOpenUrl()).toBeNull();
  });

  it('reopens on play when its connection was lost during a pause', async () => {
    const { session, engine } = await startScriptedSession(FILM);
    engine.emitTime(42_000);
    session.pause();
    engine.emitEvent({ type: 'error' });

    session.play();
    await settleEffects();
    engine.emitTime(100);

    expect(engine.commands).toEqual(['pause', 'seek 42000']);
  });
});
