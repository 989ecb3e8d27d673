import { createProgressTracker } from './progress-tracker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Reports 100,000 more bytes every 100 ms, starting at `startBytes`. */
function reportSteadily(tracker, durationMs: number, startBytes = 0) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    tracker.reportBytes('a', startBytes + elapsedMs * 1000);
    jest.advanceTimersByTime(100);
  }
}

it('publishes 3 of the 10 reports of a second', () => {
  const tracker = createProgressTracker();
  const listener = jest.fn();
  tracker.subscribe(listener);

  reportSteadily(tracker, 1000);

  expect(listener).toHaveBeenCalledTimes(3);
});

it('leaves resumed bytes out of the speed', () => {
  const tracker = createProgressTracker();

  reportSteadily(tracker, 8000, 5_000_000_000);

  expect(tracker.getProgress().bytesPerSecond).toBe(1_000_000);
});

it('lets the speed of a stalled transfer fall to 0', () => {
  const tracker = createProgressTracker();
  reportSteadily(tracker, 2000);

  jest.advanceTimersByTime(6000);

  expect(tracker.getProgress()).toMatchObject({ receivedBytes: 1_900_000, bytesPerSecond: 0 });
});

it('measures anew when the transfer restarts', () => {
  const tracker = createProgressTracker();
  reportSteadily(tracker, 2000, 5_000_000_000);

  reportSteadily(tracker, 400);

  expect(tracker.getProgress()).toMatchObject({ receivedBytes: 300_000, bytesPerSecond: null });
});

it('publishes while timers are stopped', () => {
  const tracker = createProgressTracker();
  tracker.reportBytes('a', 0);

  jest.setSystemTime(Date.now() + 1000);
  tracker.reportBytes('a', 2000);

  expect(tracker.getProgress()).toMatchObject({ receivedBytes: 2000, bytesPerSecond: 2000 });
});
