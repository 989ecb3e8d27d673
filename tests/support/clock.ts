import { act } from '@testing-library/react-native';

/** Lets `advanceClock` skip time. The clock also keeps running, so sockets and `findBy` work. */
export function installSkippableClock(): void {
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
}

export async function advanceClock(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
