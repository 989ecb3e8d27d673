import { diagnoseFailure, readFileSize } from './failure-diagnosis';
import type { EngineKind, PlaybackEngine } from './playback-engine';
import type { SavedPosition } from './playback-state';
import type { SessionEffect, StreamEvent } from './reducer/session-messages';

export interface EffectTargets {
  engines: Record<EngineKind, PlaybackEngine>;
  onSavePosition(position: SavedPosition): void;
}

export interface EffectRunner {
  runEffect(effect: SessionEffect, sessionId: number): void;
  /** Resolves when every stream that was closed so far has released its connection. */
  waitUntilClosed(): Promise<void>;
}

export function createEffectRunner(
  { engines, onSavePosition }: EffectTargets,
  dispatch: (event: StreamEvent) => void,
): EffectRunner {
  let openEngine: PlaybackEngine | null = null;
  let pendingStop = Promise.resolve();
  let abortController = new AbortController();
  let openedFileSize = Promise.resolve<number | null>(null);

  function closeStream(): void {
    abortController.abort();
    abortController = new AbortController();
    const engine = openEngine;
    openEngine = null;
    // An engine whose stop fails has lost its player, and must not block the next stream.
    if (engine) pendingStop = engine.stop().catch(() => undefined);
  }

  /** A receiver with one tuner refuses a second stream until the first one is closed. */
  function runAfterStop(task: () => void): void {
    const { signal } = abortController;
    void pendingStop.then(() => {
      if (!signal.aborted) task();
    });
  }

  async function checkGrowth(url: string, signal: AbortSignal): Promise<boolean> {
    const [openedSize, currentSize] = await Promise.all([
      openedFileSize,
      readFileSize(url, signal),
    ]);
    return openedSize !== null && currentSize !== null && currentSize > openedSize;
  }

  function runEffect(effect: SessionEffect, sessionId: number): void {
    const { signal } = abortController;
    switch (effect.type) {
      case 'resolve':
        return void effect.source.resolveLocations(signal).then(
          (locations) => dispatch({ type: 'resolved', sessionId, locations }),
          (error: unknown) => dispatch({ type: 'resolveFailed', sessionId, error }),
        );
      case 'open':
        return runAfterStop(() => {
          openEngine = engines[effect.engineKind];
          openEngine.open(effect.request, dispatch);
        });
      case 'close':
        return closeStream();
      case 'pause':
        return openEngine?.pause();
      case 'resume':
        return openEngine?.resume();
      case 'seek':
        return openEngine?.seek(effect.positionMs);
      case 'selectAudioTrack':
        return openEngine?.selectAudioTrack(effect.trackId);
      case 'selectSubtitleTrack':
        return openEngine?.selectSubtitleTrack(effect.trackId);
      case 'diagnose':
        return runAfterStop(async () => {
          const failure = await diagnoseFailure(effect.stream, signal);
          dispatch({ type: 'diagnosed', sessionId, failure });
        });
      case 'measureFile':
        openedFileSize = readFileSize(effect.url, signal);
        return;
      case 'checkGrowth':
        return void checkGrowth(effect.url, signal).then((hasGrown) =>
          dispatch({ type: 'growthChecked', sessionId, hasGrown }),
        );
      case 'savePosition':
        return onSavePosition(effect.position);
    }
  }

  return { runEffect, waitUntilClosed: () => pendingStop };
}
