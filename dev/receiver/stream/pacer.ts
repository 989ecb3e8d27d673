import type { Buffer } from 'node:buffer';
import { performance } from 'node:perf_hooks';
// Imported, because the globals can be Jest's fake timers.
import { clearInterval, setInterval } from 'node:timers';

import { SLICE_MS } from '../media/loop';
import type { Multiplexer } from '../media/multiplexer';
import { createRandom } from '../random';
import type { ReceiverState } from '../state';

const JITTER_PERIOD_MS = 200;
const POLL_INTERVAL_MS = 5;

/** Calls `send` with the data that is due by its PCR. Returns a function that stops. */
export function startPacer(
  state: ReceiverState,
  multiplexer: Multiplexer,
  send: (data: Buffer) => void,
): () => void {
  const { tuneDelayMs, joinSeed, joinPointMs } = state.options;
  const startMs = performance.now() + tuneDelayMs;
  const joinRandom = state.getJoinRandom();
  const getJitterRandom = createRandom(joinRandom);
  const defaultJoinPointMs =
    joinSeed === null ? startMs : joinRandom * multiplexer.slicesPerLoop * SLICE_MS;
  const firstIndex = Math.floor((joinPointMs ?? defaultJoinPointMs) / SLICE_MS);
  let sentCount = 0;
  let jitter = { periodIndex: -1, delayMs: 0 };

  function sendDueSlices(): void {
    const elapsedMs = performance.now() - startMs;
    const periodIndex = Math.floor(elapsedMs / JITTER_PERIOD_MS);
    if (periodIndex > jitter.periodIndex) {
      jitter = { periodIndex, delayMs: getJitterRandom() * 2 * state.options.jitterMs };
    }
    const dueCount = Math.floor((elapsedMs - jitter.delayMs) / SLICE_MS) + 1;
    if (dueCount <= sentCount) return;
    send(multiplexer.renderSlices(firstIndex + sentCount, dueCount - sentCount));
    sentCount = dueCount;
  }

  const interval = setInterval(sendDueSlices, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}
