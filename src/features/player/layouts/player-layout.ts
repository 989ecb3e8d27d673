import type { LayoutRectangle } from 'react-native';

import { getPlayerPlacement, type NowPlayingState } from '@/features/now-playing/now-playing-state';
import { isRadioItem } from '@/features/now-playing/player-item';

export type PlayerLayout =
  | 'hidden'
  | 'portrait'
  /** The video fills the screen and the controls lie on it. */
  | 'immersive'
  | 'radio'
  | 'pane'
  | 'radioPane'
  | 'mini'
  | 'window'
  /** The video alone, as the content of Android's picture-in-picture window. */
  | 'videoOnly';

interface LayoutConditions {
  isLandscape: boolean;
  /** Android shows the whole activity in its window; iOS lifts the video out of the app. */
  windowShowsApp: boolean;
}

export const VIDEO_ASPECT_RATIO = 16 / 9;
const MAX_VIDEO_HEIGHT_RATIO = 0.62;

export function getPlayerLayout(
  state: NowPlayingState,
  conditions: LayoutConditions,
): PlayerLayout {
  const isRadio = isRadioItem(state.item);
  switch (getPlayerPlacement(state)) {
    case 'none':
      return 'hidden';
    case 'systemWindow':
      return conditions.windowShowsApp ? 'videoOnly' : 'hidden';
    case 'pane':
      return isRadio ? 'radioPane' : 'pane';
    case 'detached':
      return isRadio ? 'mini' : 'window';
    case 'expanded':
      if (isRadio) return 'radio';
      return conditions.isLandscape || state.isFullScreenForced ? 'immersive' : 'portrait';
  }
}

export function coversScreen(layout: PlayerLayout): boolean {
  return ['portrait', 'immersive', 'radio', 'videoOnly'].includes(layout);
}

export function showsVideo(layout: PlayerLayout): boolean {
  return ['portrait', 'immersive', 'pane', 'window', 'videoOnly'].includes(layout);
}

/** The height of the video at the top of `area`, which leaves room for the details below. */
export function getVideoHeight(area: Pick<LayoutRectangle, 'width' | 'height'>): number {
  return Math.round(
    Math.min(area.width / VIDEO_ASPECT_RATIO, area.height * MAX_VIDEO_HEIGHT_RATIO),
  );
}
