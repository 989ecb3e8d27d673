import type { IconName } from '@/components/icon';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { useHasPlaybackFailed, usePlaybackState } from '@/features/now-playing/use-now-playing';
import { translate } from '@/locales/translate';

import { usePlayerSheet } from '../sheets/player-sheet-context';
import { getNextAspectMode, useAspectMode } from '../video/aspect-mode';
import { useOpenWindow } from '../window/use-open-window';

export interface VideoTool {
  label: string;
  /** Ionicons has no picture-in-picture glyph, so `window` is drawn. */
  icon: IconName | 'window';
  isDisabled?: boolean;
  onPress(): void;
}

export function useVideoTools(): VideoTool[] {
  const { store } = useNowPlayingRuntime();
  const { openSheet } = usePlayerSheet();
  const aspectMode = useAspectMode();
  const openWindow = useOpenWindow();
  const hasSubtitles = usePlaybackState(({ tracks }) => tracks.subtitleTrackId !== null);
  const isDisabled = useHasPlaybackFailed();

  return [
    {
      label: translate('player.tools.subtitles'),
      icon: hasSubtitles ? 'chatbox-ellipses' : 'chatbox-ellipses-outline',
      isDisabled,
      onPress: () => openSheet({ name: 'subtitles' }),
    },
    {
      label: translate('player.tools.aspect'),
      icon: 'crop-outline',
      isDisabled,
      onPress: () => store.selectAspect(getNextAspectMode(aspectMode)),
    },
    { label: translate('player.tools.window'), icon: 'window', isDisabled, onPress: openWindow },
  ];
}
