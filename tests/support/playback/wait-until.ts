import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 45_000;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | false | null | undefined,
): Promise<Value> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const value = getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${TIMEOUT_MS} ms: ${getValue}`);
}
