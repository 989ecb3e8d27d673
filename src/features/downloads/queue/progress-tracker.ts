import { createEmitter, type Unsubscribe } from '@/services/subscription';

const PUBLISH_INTERVAL_MS = 400;
const SPEED_WINDOW_MS = 5000;

export interface TransferProgress {
  downloadId: string;
  receivedBytes: number;
  /** Null until it has been measured. */
  bytesPerSecond: number | null;
}

/** The progress of the running transfer, apart from the list so that only its row rerenders. */
export interface ProgressTracker {
  getProgress(): TransferProgress | null;
  subscribe(listener: () => void): Unsubscribe;
  reportBytes(downloadId: string, receivedBytes: number): void;
  /** Ends the measurement. Returns the last reported count, or null when there was none. */
  finish(): number | null;
}

interface Sample {
  timeMs: number;
  receivedBytes: number;
}

export function createProgressTracker(): ProgressTracker {
  const emitter = createEmitter();
  let progress: TransferProgress | null = null;
  let latestBytes: number | null = null;
  let samples: Sample[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishProgress(downloadId: string, receivedBytes: number): void {
    const timeMs = Date.now();
    // A lower count means that the transfer has restarted.
    samples = samples.filter(
      (sample) =>
        timeMs - sample.timeMs <= SPEED_WINDOW_MS && sample.receivedBytes <= receivedBytes,
    );
    const [oldest] = samples;
    const bytesPerSecond =
      oldest && timeMs > oldest.timeMs
        ? ((receivedBytes - oldest.receivedBytes) * 1000) / (timeMs - oldest.timeMs)
        : null;
    samples.push({ timeMs, receivedBytes });
    progress = { downloadId, receivedBytes, bytesPerSecond };

    // The timer lets the speed of a stalled transfer fall.
    clearTimeout(timer);
    timer = setTimeout(() => publishProgress(downloadId, latestBytes ?? 0), PUBLISH_INTERVAL_MS);
    emitter.emit();
  }

  return {
    getProgress: () => progress,
    subscribe: emitter.subscribe,
    reportBytes(downloadId, receivedBytes) {
      latestBytes = receivedBytes;
      // Android stops timers in the background, so a report publishes too when one is due.
      const lastSample = samples.at(-1);
      if (!lastSample || Date.now() - lastSample.timeMs >= PUBLISH_INTERVAL_MS) {
        publishProgress(downloadId, receivedBytes);
      }
    },
    finish() {
      const receivedBytes = latestBytes;
      clearTimeout(timer);
      progress = null;
      latestBytes = null;
      samples = [];
      emitter.emit();
      return receivedBytes;
    },
  };
}
