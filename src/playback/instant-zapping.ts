import { chooseEngines } from './engine-choice';
import { buildLibVlcOptions } from './libvlc-options';
import type { PlaybackEngine } from './playback-engine';
import {
  createPlaybackSession,
  type PlaybackSession,
  type PlaybackSessionOptions,
} from './playback-session';
import type { PlaybackSource } from './playback-source';
import { createSwappableEngine } from './swappable-engine';

const PRELOAD_LIFETIME_MS = 30_000;

export interface Preloader {
  /**
   * Opens a live `source` muted while another one plays, so that loading it swaps the engines.
   * The caller decides whether the setting, the network and the tuners allow a second stream.
   */
  preload(source: PlaybackSource): void;
  drop(): void;
  /** Whether the standby engine's view is the one to show for `engineKind: 'libVlc'`. */
  isStandbyActive(): boolean;
  subscribe(listener: () => void): () => void;
}

/** Creates a session that is unaware of preloading: it sees the two libVLC engines as one. */
export function createPreloadingSession(
  options: PlaybackSessionOptions,
  standbyEngine: PlaybackEngine,
): { session: PlaybackSession; preloader: Preloader } {
  const { engine, activeStore, openPreload, dropPreload } = createSwappableEngine(
    options.engines.libVlc,
    standbyEngine,
  );
  const session = createPlaybackSession({
    ...options,
    engines: { ...options.engines, libVlc: engine },
  });
  let abortController = new AbortController();
  let lifetimeTimer: ReturnType<typeof setTimeout> | undefined;
  // Negative IDs never collide with the session's own.
  let preloadSessionId = 0;

  function drop(): Promise<void> {
    abortController.abort();
    clearTimeout(lifetimeTimer);
    return dropPreload();
  }

  async function preload(source: PlaybackSource): Promise<void> {
    const { status, mode } = session.getState();
    if (status !== 'playing' || mode !== 'live' || source.mode !== 'live') return;

    const pendingDrop = drop();
    abortController = new AbortController();
    const { signal } = abortController;
    lifetimeTimer = setTimeout(drop, PRELOAD_LIFETIME_MS);

    // Without a preload, the zap takes the default path, which reports the failure.
    const [location] = await source.resolveLocations(signal).catch(() => []);
    await pendingDrop;
    if (signal.aborted || !location) return;
    if (chooseEngines('live', location, options.platform)[0] !== 'libVlc') return;

    preloadSessionId -= 1;
    const libVlcOptions = buildLibVlcOptions('live', location);
    openPreload({ sessionId: preloadSessionId, url: location.url, libVlcOptions, isMuted: true });
  }

  session.subscribe(() => {
    const { status, mode, engineKind } = session.getState();
    if (status === 'playing') return;
    // During a zap, an open preload stays for the swap, but a pending one must not open any more.
    if (status === 'opening' && mode === 'live' && engineKind === 'libVlc') abortController.abort();
    else void drop();
  });

  return {
    session: {
      ...session,
      async stop() {
        await Promise.all([session.stop(), drop()]);
      },
    },
    preloader: {
      preload: (source) => void preload(source),
      drop: () => void drop(),
      isStandbyActive: () => activeStore.getValue().isStandbyActive,
      subscribe: activeStore.subscribe,
    },
  };
}
