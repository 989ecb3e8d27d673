import { useSyncExternalStore } from 'react';

import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import type { Engines } from '@/services/engines';

/** The engine whose view shows the picture. */
export function useActiveEngineName(): keyof Engines {
  const { preloader } = useNowPlayingRuntime();
  const engineKind = usePlaybackState((state) => state.engineKind);
  const isStandbyActive = useSyncExternalStore(preloader.subscribe, preloader.isStandbyActive);
  return engineKind === 'libVlc' && isStandbyActive ? 'standbyLibVlc' : engineKind;
}
