import { useNowPlaying } from '@/features/now-playing/use-now-playing';
import { usePreference } from '@/features/preferences/use-preference';
import { ASPECT_MODES, type AspectMode } from '@/services/engines';

export function useAspectMode(): AspectMode {
  const defaultAspect = usePreference('defaultAspect');
  return useNowPlaying((state) => state.selectedAspect) ?? defaultAspect;
}

export function getNextAspectMode(aspectMode: AspectMode): AspectMode {
  return ASPECT_MODES[ASPECT_MODES.indexOf(aspectMode) + 1] ?? ASPECT_MODES[0];
}
