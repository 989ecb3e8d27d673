import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const DEFAULT_INTERVAL_MS = 15_000;

/** The device's time in milliseconds, updated each `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const interval = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
