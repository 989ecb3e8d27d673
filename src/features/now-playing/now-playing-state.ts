import type { StreamQuality } from '@/enigma2/types';
import type { AspectMode } from '@/services/engines';

import { isRadioItem, type ChannelItem, type PlayerItem } from './player-item';

export interface NowPlayingState {
  item: PlayerItem | null;
  previousChannel: ChannelItem | null;
  /** The saved position that the resume sheet offers. Playback waits for the answer. */
  resumePositionMs: number | null;
  /** The quality picked in the Player; null uses the default for the network. */
  selectedQuality: StreamQuality | null;
  /** The aspect picked in the Player; null uses the default. */
  selectedAspect: AspectMode | null;
  /** The Player route is open. */
  isExpanded: boolean;
  /** Full screen was requested with the button, whichever way the device is held. */
  isFullScreenForced: boolean;
  /** Leaving the Player route continues playback in the tablet pane. */
  returnsToPane: boolean;
  windowMode: 'off' | 'inApp' | 'system';
  /** The channel plays as HLS, which iOS can show in the system window. */
  usesHls: boolean;
  /** Focused screens that reserve the pane. While tabs switch, two can overlap. */
  paneCount: number;
}

/** `detached`: no screen has room for the Player, so video floats and radio shows the mini player. */
type PlayerPlacement = 'none' | 'expanded' | 'pane' | 'detached' | 'systemWindow';

export function getPlayerPlacement(state: NowPlayingState): PlayerPlacement {
  if (!state.item) return 'none';
  if (state.windowMode === 'system') return 'systemWindow';
  if (state.isExpanded) return 'expanded';
  return state.paneCount > 0 && state.windowMode === 'off' ? 'pane' : 'detached';
}

export function isMiniPlayerActive(state: NowPlayingState): boolean {
  return getPlayerPlacement(state) === 'detached' && isRadioItem(state.item);
}
