import { act } from '@testing-library/react-native';

export const START_TIME_MS = Date.parse('2027-01-06T15:12:00+01:00');

let skippableSetTimeout: unknown;

/**
 * Sets the test clock to `START_TIME_MS`. It runs by itself, but by at most 20 ms per turn of the
 * event loop, so a slow render expires no timeout of the app.
 */
export function resetClock(): void {
  // A new clock drops the pending timers of libraries, so only a replaced one is installed again.
  if (globalThis.setTimeout !== skippableSetTimeout) {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: [
        'nextTick',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
        'hrtime',
        'performance',
      ],
    });
    skippableSetTimeout = globalThis.setTimeout;
  }
  jest.setSystemTime(START_TIME_MS);
}

export async function advanceClock(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
