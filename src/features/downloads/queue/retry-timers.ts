const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/** Exponential backoff for each interrupted download. */
interface RetryTimers {
  isWaiting(downloadId: string): boolean;
  startTimer(downloadId: string): void;
  /** Ends the wait, and makes the next one the shortest. */
  reset(downloadId: string): void;
  resetAll(): void;
}

export function createRetryTimers(onTimeout: () => void): RetryTimers {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const delaysMs = new Map<string, number>();

  function reset(downloadId: string): void {
    clearTimeout(timers.get(downloadId));
    timers.delete(downloadId);
    delaysMs.delete(downloadId);
  }

  return {
    isWaiting: (downloadId) => timers.has(downloadId),
    startTimer(downloadId) {
      const delayMs = delaysMs.get(downloadId) ?? FIRST_DELAY_MS;
      delaysMs.set(downloadId, Math.min(delayMs * 2, MAX_DELAY_MS));
      const timer = setTimeout(() => {
        timers.delete(downloadId);
        onTimeout();
      }, delayMs);
      timers.set(downloadId, timer);
    },
    reset,
    resetAll: () => [...delaysMs.keys()].forEach(reset),
  };
}
