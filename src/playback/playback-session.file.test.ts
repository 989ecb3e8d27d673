import {
  createScriptedSession,
  createSource,
  playSeconds,
  settleEffects,
  startScriptedSession,
} from '../../tests/support/playback/scripted-session';
import { readFileSize } from './failure-diagnosis';

jest.mock('./failure-diagnosis');

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.mocked(readFileSize).mockReset().mockResolvedValue(1000);
});

const FILM = createSource('movie', 'film', { durationMs: 600_000 });

describe('seeking', () => {
  it('adds up repeated steps although the engine still reports the old position', async () => {
    const { session, engine } = await startScriptedSession(FILM);

    session.seekBy(30_000);
    engine.emitTime(350);
    session.seekBy(30_000);

    expect(engine.commands).toEqual(['seek 30100', 'seek 60100']);
    expect(session.getProgress().positionMs).toBe(60_100);
  });

  it.each([
    [-30_000, 0],
    [700_000, 600_000],
    [NaN, 100],
  ])('clamps a step of %d ms to the position %d', async (deltaMs, positionMs) => {
    const { session } = await startScriptedSession(FILM);

    session.seekBy(deltaMs);

    expect(session.getProgress().positionMs).toBe(positionMs);
  });

  it('follows the engine again when it ignores a seek', async () => {
    const { session, engine } = await startScriptedSession(FILM);

    session.seekTo(300_000);
    await playSeconds(engine, 0, 9);

    expect(session.getProgress().positionMs).toBe(9000);
  });

  it('resumes only after the first time event', async () => {
    const { session, engine } = createScriptedSession();
    session.load({ ...FILM, startPositionMs: 95_000 });
    await settleEffects();
    expect(engine.commands).toEqual([]);

    engine.emitTime(100);

    expect(engine.commands).toEqual(['seek 95000']);
    expect(session.getProgress().positionMs).toBe(95_000);
  });

  it('ignores a seek in a live stream', async () => {
    const { session, engine } = await startScriptedSession(createSource('live', 'news'));

    session.seekBy(30_000);

    expect(engine.commands).toEqual([]);
  });
});

describe('saving the position', () => {
  it('saves every 10 s', async () => {
    const { engine, savedPositions } = await startScriptedSession(FILM);

    await playSeconds(engine, 0, 25);

    expect(savedPositions.map(({ positionMs }) => positionMs)).toEqual([10_000, 20_000]);
  });

  it.each([
    ['stop', (session) => session.stop()],
    ['pause', (session) => session.pause()],
    ['loading another source', (session) => session.load(createSource('live', 'news'))],
  ])('saves on %s', async (_name, runCommand) => {
    const { session, engine, savedPositions } = await startScriptedSession(FILM);
    engine.emitTime(4000);

    void runCommand(session);

    expect(savedPositions).toEqual([{ sourceId: 'film', positionMs: 4000, durationMs: 600_000 }]);
  });

  it('keeps the saved position of a recording that never started', async () => {
    const { session, savedPositions } = createScriptedSession();
    session.load(FILM);
    await settleEffects();

    void session.stop();

    expect(savedPositions).toEqual([]);
  });
});

describe('pausing', () => {
  it('keeps the stream open and raises no timeout', async () => {
    const { session, engine } = await startScriptedSession(FILM);

    session.pause();
    await jest.advanceTimersByTimeAsync(60_000);
    session.play();

    expect(engine.commands).toEqual(['pause', 'resume']);
    expect(engine.requests).toHaveLength(1);
  });

  it('follows an engine that pauses and resumes itself', async () => {
    const { session, engine } = await startScriptedSession(FILM);

    engine.emitEvent({ type: 'paused' });
    expect(session.getState().status).toBe('paused');
    engine.emitEvent({ type: 'resumed' });

    expect(session.getState().status).toBe('playing');
  });
});

describe('the end of a recording', () => {
  async function playToEnd(source = FILM) {
    const scriptedSession = await startScriptedSession(source, 600_000);
    scriptedSession.engine.emitTime(599_000);
    scriptedSession.engine.emitEvent({ type: 'ended' });
    await settleEffects();
    return scriptedSession;
  }

  it('saves the duration as the position', async () => {
    const { session, savedPositions } = await playToEnd();

    expect(session.getState().status).toBe('ended');
    expect(savedPositions.at(-1)).toMatchObject({ positionMs: 600_000 });
  });

  it('is accepted when the receiver lists a longer duration than the file has', async () => {
    const { session } = await playToEnd({ ...FILM, durationMs: 3_600_000 });

    expect(session.getState().status).toBe('ended');
  });

  it('is accepted when the file ends twice at the same early position', async () => {
    const { session, engine } = await startScriptedSession(FILM);
    engine.emitTime(42_000);
    engine.emitEvent({ type: 'ended' });
    await settleEffects();
    engine.emitTime(100);

    engine.emitEvent({ type: 'ended' });
    await settleEffects();

    expect(session.getState().status).toBe('ended');
  });

  it('replays from the start on play', async () => {
    const { session, engine } = await playToEnd();

    session.play();
    await settleEffects();
    engine.emitTime(100);

    expect(session.getProgress().positionMs).toBe(100);
  });

  it('continues when the file has grown', async () => {
    jest.mocked(readFileSize).mockResolvedValueOnce(1000).mockResolvedValue(2000);
    const { session, engine } = await playToEnd();

    engine.emitTime(100, 1_200_000);
    await playSeconds(engine, 599, 610);

    expect(session.getProgress()).toEqual({ positionMs: 610_000, durationMs: 1_200_000 });
  });
});

describe('a split recording', () => {
  const SPLIT_FILM = createSource('movie', 'film', {
    durationMs: 600_000,
    locations: [
      { url: 'http://127.0.0.1/film.ts', sizeBytes: 2000 },
      { url: 'http://127.0.0.1/film.ts.001', sizeBytes: 1000 },
    ],
  });

  it('continues in the next part on one timeline', async () => {
    const { session, engine } = await startScriptedSession(SPLIT_FILM, 390_000);
    engine.emitTime(389_500);

    engine.emitEvent({ type: 'ended' });
    await settleEffects();
    engine.emitTime(1000, 210_000);

    expect(engine.getOpenUrl()).toBe('http://127.0.0.1/film.ts.001');
    expect(session.getProgress()).toEqual({ positionMs: 391_000, durationMs: 600_000 });
  });

  it('seeks into another part', async () => {
    const { session, engine } = await startScriptedSession(SPLIT_FILM, 390_000);

    session.seekTo(500_000);
    await settleEffects();
    engine.emitTime(100, 210_000);

    expect(engine.commands).toEqual(['seek 110000']);
  });

  it('resumes in the part that holds the position', async () => {
    const { engine } = await startScriptedSession({ ...SPLIT_FILM, startPositionMs: 500_000 });

    expect(engine.requests.map(({ url }) => url)).toEqual(['http://127.0.0.1/film.ts.001']);
  });
});

describe('a local file', () => {
  const CLIP = createSource('local', 'clip', { locations: [{ url: 'file:///clip.mp4' }] });

  it('opens on the system engine', async () => {
    const { session, systemEngine } = createScriptedSession('ios');

    session.load(CLIP);
    await settleEffects();

    expect(systemEngine.getOpenUrl()).toBe('file:///clip.mp4');
  });

  it('falls back to libVLC when the system engine fails', async () => {
    const { session, engine, systemEngine } = createScriptedSession('ios');
    session.load(CLIP);
    await settleEffects();

    systemEngine.emitEvent({ type: 'error' });
    await settleEffects();

    expect(engine.getOpenUrl()).toBe('file:///clip.mp4');
    expect(session.getState()).toMatchObject({ status: 'opening', engineKind: 'libVlc' });
  });

  it('is an unsupported format when both engines fail', async () => {
    const { session, engine, systemEngine } = createScriptedSession('ios');
    session.load(CLIP);
    await settleEffects();
    systemEngine.emitEvent({ type: 'error' });
    await settleEffects();

    engine.emitEvent({ type: 'error' });

    expect(session.getState().failure).toEqual({ kind: 'unsupportedFormat' });
  });
});
