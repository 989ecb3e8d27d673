import fc from 'fast-check';

import { createScriptedSession, createSource } from '../../tests/support/playback/scripted-session';
import { diagnoseFailure, readFileSize } from './failure-diagnosis';

jest.mock('./failure-diagnosis');

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(diagnoseFailure).mockResolvedValue({ kind: 'unreachable' });
  jest.mocked(readFileSize).mockResolvedValue(1000);
});

const RUN_OPTIONS = { seed: 20270110, numRuns: 1000 };
const SOURCES = ['news', 'sport', 'kids'].map((name) => createSource('live', name));

const sourceArbitrary = fc.constantFrom(...SOURCES, createSource('movie', 'film'));
const eventArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('time'),
      positionMs: fc.nat(600_000),
      durationMs: fc.constant(0),
    }),
  },
  fc.record({ type: fc.constantFrom('buffering', 'paused', 'resumed', 'ended', 'error') }),
);

function emitToAll({ engine, standbyEngine }, payload) {
  engine.emitEvent(payload);
  standbyEngine.emitEvent(payload);
}

// Each step is a function of the scripted session.
const stepArbitrary = fc.oneof(
  sourceArbitrary.map(
    (source) =>
      ({ session }) =>
        session.load(source),
  ),
  sourceArbitrary.map(
    (source) =>
      ({ preloader }) =>
        preloader.preload(source),
  ),
  {
    weight: 2,
    arbitrary: eventArbitrary.map((payload) => (context) => emitToAll(context, payload)),
  },
  fc.constantFrom(
    ({ session }) => session.pause(),
    ({ session }) => session.play(),
    ({ session }) => void session.stop(),
    // The background without background audio.
    ({ session, preloader }) => (preloader.drop(), session.pause()),
    // The background with it: on Android the clock advances while timers are frozen.
    ({ preloader }) => (preloader.drop(), jest.setSystemTime(Date.now() + 60_000)),
  ),
  {
    weight: 3,
    arbitrary: fc
      .constantFrom(0, 20, 50, 100, 2500, 11_000)
      .map((delayMs) => () => jest.advanceTimersByTimeAsync(delayMs)),
  },
);
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 40, size: 'max' });

/** A scripted engine throws, and so fails the test, when it is opened before it has stopped. */
async function runSteps(steps, afterStep = () => undefined) {
  jest.clearAllTimers();
  const context = createScriptedSession();
  for (const step of steps) {
    await step(context);
    afterStep(context);
  }
  return context;
}

function getOpenUrls({ engine, standbyEngine }) {
  return [engine.getOpenUrl(), standbyEngine.getOpenUrl()].filter(Boolean);
}

function emitStaleEvents(engine, payload) {
  engine.requests.slice(0, -1).forEach((_request, index) => engine.emitEvent(payload, index));
}

it('leaves no stream and no timer after any sequence and a stop', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const context = await runSteps(steps);

      void context.session.stop();
      await jest.advanceTimersByTimeAsync(200);

      expect(getOpenUrls(context)).toEqual([]);
      expect(jest.getTimerCount()).toBe(0);
    }),
    RUN_OPTIONS,
  );
});

it('leaves only the last channel open after any sequence and a zap', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, fc.constantFrom(...SOURCES), async (steps, source) => {
      const context = await runSteps(steps);

      context.session.load(source);
      await jest.advanceTimersByTimeAsync(200);

      expect(getOpenUrls(context)).toEqual([`http://127.0.0.1/${source.id}`]);
    }),
    RUN_OPTIONS,
  );
});

it('applies no event of an earlier stream at any point of a sequence', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, eventArbitrary, async (steps, payload) => {
      await runSteps(steps, ({ session, engine, standbyEngine }) => {
        const [state, progress] = [session.getState(), session.getProgress()];

        emitStaleEvents(engine, payload);
        emitStaleEvents(standbyEngine, payload);

        expect(session.getState()).toBe(state);
        expect(session.getProgress()).toBe(progress);
      });
    }),
    RUN_OPTIONS,
  );
});
