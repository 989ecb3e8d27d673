import type { QueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';

import type { Database } from '@/database/database';
import type { DiagnosticsLog } from '@/features/diagnostics/diagnostics-log';
import { createPreloadingSession, type Preloader } from '@/playback/instant-zapping';
import type { PlaybackSession } from '@/playback/playback-session';
import type { PlaybackSource } from '@/playback/playback-source';
import type { SavedPosition } from '@/playback/playback-state';
import type { Engines } from '@/services/engines';

import { createItemSource } from './item-source';
import { createNowPlayingStore, type NowPlayingStore } from './now-playing-store';
import type { PlayerItem } from './player-item';
import { SAVED_POSITIONS_QUERY_KEY, savePosition } from './saved-positions';
import { getStreamRoute, type StreamRoute, type StreamRouteDependencies } from './stream-route';

export interface NowPlayingRuntime {
  store: NowPlayingStore;
  session: PlaybackSession;
  preloader: Preloader;
  createSource(item: PlayerItem): PlaybackSource;
  getStreamRoute(receiverId: string): Promise<StreamRoute>;
}

interface RuntimeDependencies extends StreamRouteDependencies {
  engines: Engines;
  database: Database;
  queryClient: QueryClient;
  log: DiagnosticsLog;
}

export function createNowPlayingRuntime(dependencies: RuntimeDependencies): NowPlayingRuntime {
  const { engines, database, queryClient, log } = dependencies;

  function handleSavePosition(position: SavedPosition): void {
    savePosition(database, position)
      .then(() => queryClient.invalidateQueries({ queryKey: SAVED_POSITIONS_QUERY_KEY }))
      .catch((error: unknown) => log.write('playback', 'Saving the position failed', error));
  }

  function createSource(item: PlayerItem): PlaybackSource {
    return createItemSource({ ...dependencies, getStreamChoice: store.getState }, item);
  }

  const { session, preloader } = createPreloadingSession(
    {
      engines: { libVlc: engines.libVlc.engine, system: engines.system.engine },
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      onSavePosition: handleSavePosition,
    },
    engines.standbyLibVlc.engine,
  );
  const store = createNowPlayingStore(session, createSource);

  return {
    store,
    session,
    preloader,
    createSource,
    getStreamRoute: (receiverId) => getStreamRoute(dependencies, receiverId),
  };
}
