import type { EngineEvent, EngineListener, EngineRequest, PlaybackEngine } from './playback-engine';
import { createStore, type Store } from './store';

/** Two engines that act as one: opening the URL that the idle one has preloaded swaps them. */
export interface SwappableEngine {
  engine: PlaybackEngine;
  activeStore: Store<{ isStandbyActive: boolean }>;
  openPreload(request: EngineRequest): void;
  /** Resolves when the preloaded stream is closed. */
  dropPreload(): Promise<void>;
}

interface Preload {
  url: string;
  /** The latest event of each type that the session needs after the swap. */
  events: { tracks?: EngineEvent; time?: EngineEvent };
  /** Set by the swap. */
  forwardEvent?: EngineListener;
}

export function createSwappableEngine(
  primaryEngine: PlaybackEngine,
  standbyEngine: PlaybackEngine,
): SwappableEngine {
  let [activeEngine, idleEngine] = [primaryEngine, standbyEngine];
  let preload: Preload | null = null;
  let pendingDrop: Promise<void> | null = null;
  let pendingOpen: (() => void) | null = null;
  const activeStore = createStore({ isStandbyActive: false });

  async function stopIdleEngine(): Promise<void> {
    // An engine whose stop fails has lost its player, and must not block the next stream.
    await idleEngine.stop().catch(() => undefined);
    pendingDrop = null;
    pendingOpen?.();
    pendingOpen = null;
  }

  async function dropPreload(): Promise<void> {
    if (preload) {
      preload = null;
      pendingDrop = stopIdleEngine();
    }
    await pendingDrop;
  }

  function openPreload(request: EngineRequest): void {
    const openedPreload: Preload = { url: request.url, events: {} };
    preload = openedPreload;
    idleEngine.open(request, (event) => {
      if (openedPreload.forwardEvent) return openedPreload.forwardEvent(event);
      if (preload !== openedPreload || event.type === 'resumed') return;
      if (event.type === 'tracks' || event.type === 'time') {
        openedPreload.events[event.type] = event;
      } else if (event.type !== 'buffering' || openedPreload.events.time) {
        void dropPreload();
      }
    });
  }

  function swapEngines(swappedPreload: Preload, forwardEvent: EngineListener): void {
    preload = null;
    [activeEngine, idleEngine] = [idleEngine, activeEngine];
    activeEngine.setMuted(false);
    activeStore.setValue({ isStandbyActive: activeEngine === standbyEngine });
    swappedPreload.forwardEvent = forwardEvent;
    const { tracks, time } = swappedPreload.events;
    if (tracks) forwardEvent(tracks);
    if (time) forwardEvent(time);
  }

  const engine: PlaybackEngine = {
    open(request, listener) {
      if (preload?.url === request.url) {
        swapEngines(preload, (event) => listener({ ...event, sessionId: request.sessionId }));
        return;
      }
      // The preloaded stream can hold the tuner that the requested one needs.
      void dropPreload();
      if (pendingDrop) pendingOpen = () => activeEngine.open(request, listener);
      else activeEngine.open(request, listener);
    },
    async stop() {
      if (pendingOpen) pendingOpen = null;
      else await activeEngine.stop();
    },
    pause: () => activeEngine.pause(),
    resume: () => activeEngine.resume(),
    seek: (positionMs) => activeEngine.seek(positionMs),
    selectAudioTrack: (trackId) => activeEngine.selectAudioTrack(trackId),
    selectSubtitleTrack: (trackId) => activeEngine.selectSubtitleTrack(trackId),
    setMuted: (isMuted) => activeEngine.setMuted(isMuted),
  };

  return { engine, activeStore, openPreload, dropPreload };
}
