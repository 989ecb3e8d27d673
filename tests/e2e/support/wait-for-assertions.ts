import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 45_000;

/** Polls `runAssertions` until it passes, for state that no locator can wait for. */
export async function waitForAssertions(runAssertions: () => void | Promise<void>): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (true) {
    try {
      return await runAssertions();
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
