import fc from 'fast-check';

import { createSource } from '../../../tests/support/playback/scripted-session';
import { getProgress } from './position';
import { reduceSession } from './session-reducer';
import { createInitialState } from './session-state';

const RUN_OPTIONS = { seed: 20270110, numRuns: 1000 };
const ACTIVE_STATUSES = ['opening', 'playing', 'buffering', 'reconnecting'];
const STREAM_EVENT_TYPES = {
  resolving: ['resolved', 'resolved', 'resolved', 'resolveFailed'],
  opening: ['time', 'time', 'time', 'time', 'buffering', 'paused', 'resumed', 'ended', 'error'],
  started: ['time', 'time', 'time', 'time', 'buffering', 'paused', 'resumed', 'ended', 'error'],
  diagnosing: ['diagnosed'],
  checkingGrowth: ['growthChecked'],
};
const COMMAND_TYPES = [
  'load',
  'load',
  'replaceSource',
  'play',
  'play',
  'pause',
  'stop',
  'seekTo',
  'seekBy',
  'checkDeadlines',
  'checkDeadlines',
];

// One record has the fields of every action; `createAction` gives it a type that can occur next.
const inputArbitrary = fc.record({
  isCommand: fc.constantFrom(true, false, false),
  typeIndex: fc.nat(98),
  elapsedMs: fc.constantFrom(0, 250, 2000, 10_000),
  source: fc
    .tuple(fc.constantFrom('live', 'movie', 'local'), fc.constantFrom(0, 600_000))
    .map(([mode, durationMs]) => createSource(mode, mode, { durationMs })),
  locations: fc.array(
    fc.record({
      url: fc.constantFrom('http://127.0.0.1/a.ts', 'file:///b.mp4'),
      sizeBytes: fc.nat(3),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  positionMs: fc.integer({ min: -1000, max: 700_000 }),
  deltaMs: fc.constantFrom(-30_000, 30_000),
  durationMs: fc.constantFrom(0, 200_000, 600_000, 90_000_000),
  failure: fc.record({ kind: fc.constantFrom('unreachable', 'tunerBusy') }),
  hasGrown: fc.boolean(),
});
const inputsArbitrary = fc.array(inputArbitrary, { minLength: 10, maxLength: 40, size: 'max' });

function createAction({ phase, sessionId }, { isCommand, typeIndex, ...fields }) {
  const eventTypes = STREAM_EVENT_TYPES[phase];
  return isCommand || !eventTypes
    ? { ...fields, type: COMMAND_TYPES[typeIndex % COMMAND_TYPES.length] }
    : { ...fields, type: eventTypes[typeIndex % eventTypes.length], sessionId };
}

function collectStates(inputs) {
  let state = createInitialState('ios');
  return inputs.map((input) => {
    state = reduceSession(
      Object.freeze(state),
      createAction(state, input),
      state.nowMs + input.elapsedMs,
    );
    return state;
  });
}

function isEngineOpen({ phase }) {
  return phase === 'opening' || phase === 'started';
}

function isPositionInRange(state) {
  const { positionMs, durationMs } = getProgress(state);
  return positionMs >= 0 && positionMs <= (durationMs || Infinity);
}

it.each([
  [
    'has a timeout while it is active',
    (state) =>
      !ACTIVE_STATUSES.includes(state.status) ||
      state.phase === 'diagnosing' ||
      state.timeoutAtMs !== null,
  ],
  [
    'has a failure exactly while it is failed',
    (state) => (state.status === 'failed') === (state.failure !== null),
  ],
  [
    'has no open engine while idle, ended or failed',
    (state) => !['idle', 'ended', 'failed'].includes(state.status) || !isEngineOpen(state),
  ],
  [
    'has no open engine while a live stream is paused',
    (state) => state.status !== 'paused' || state.source.mode !== 'live' || !isEngineOpen(state),
  ],
  [
    'is playing only with a started engine',
    (state) => state.status !== 'playing' || state.phase === 'started',
  ],
  ['keeps the position within the duration', isPositionInRange],
  [
    'never seeks to a negative position',
    (state) => state.effects.every(({ type, positionMs }) => type !== 'seek' || positionMs >= 0),
  ],
  [
    'closes directly before each open',
    ({ effects }) =>
      effects.every(({ type }, index) => type !== 'open' || effects[index - 1].type === 'close'),
  ],
])('%s', (_name, isValidState) => {
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => collectStates(inputs).every(isValidState)),
    RUN_OPTIONS,
  );
});
