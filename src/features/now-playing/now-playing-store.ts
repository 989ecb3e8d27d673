import type { StreamQuality } from '@/enigma2/types';
import type { PlaybackSession } from '@/playback/playback-session';
import type { PlaybackSource } from '@/playback/playback-source';
import { isActiveStatus } from '@/playback/playback-status';
import { createStore } from '@/playback/store';
import type { AspectMode } from '@/services/engines';

import type { NowPlayingState } from './now-playing-state';
import { getItemKey, isRadioItem, type ChannelItem, type PlayerItem } from './player-item';

export interface NowPlayingStore {
  getState(): NowPlayingState;
  subscribe(listener: () => void): () => void;
  /** An item that is already playing keeps its stream and its position. */
  play(item: PlayerItem, startPositionMs?: number): void;
  /** Shows `item` with the resume sheet and opens no stream yet, unless it is already playing. */
  offerResume(item: PlayerItem, positionMs: number): void;
  /** Replaces the description of the current item and leaves its stream alone. */
  updateItem(item: PlayerItem): void;
  stop(): void;
  /** Resolves the current item's URL again, keeping the position. */
  reopen(): void;
  selectQuality(quality: StreamQuality): void;
  selectAspect(aspectMode: AspectMode): void;
  setFullScreenForced(isForced: boolean): void;
  expand(): void;
  /** Leaves the Player route. Video stops unless the pane or a window takes it over. */
  collapse(): void;
  setWindowMode(windowMode: NowPlayingState['windowMode']): void;
  setUsesHls(usesHls: boolean): void;
  /** Reserves the pane until the returned function is called. */
  registerPane(): () => void;
}

const STOPPED_STATE = {
  item: null,
  resumePositionMs: null,
  selectedQuality: null,
  selectedAspect: null,
  isExpanded: false,
  isFullScreenForced: false,
  returnsToPane: false,
  windowMode: 'off',
  usesHls: false,
} as const;

export function createNowPlayingStore(
  session: PlaybackSession,
  createSource: (item: PlayerItem) => PlaybackSource,
): NowPlayingStore {
  const {
    getValue: getState,
    setValue,
    subscribe,
  } = createStore<NowPlayingState>({
    ...STOPPED_STATE,
    previousChannel: null,
    paneCount: 0,
  });

  function updateState(changes: Partial<NowPlayingState>): void {
    setValue({ ...getState(), ...changes });
  }

  function getPreviousChannel(nextItem: PlayerItem | null): ChannelItem | null {
    const { item, previousChannel } = getState();
    if (item?.kind !== 'channel') return previousChannel;
    return nextItem && getItemKey(nextItem) === getItemKey(item) ? previousChannel : item;
  }

  function isPlaying(item: PlayerItem): boolean {
    const { sourceId, status } = session.getState();
    return sourceId === getItemKey(item) && isActiveStatus(status);
  }

  function selectItem(item: PlayerItem, resumePositionMs: number | null): void {
    const previousChannel = getPreviousChannel(item);
    updateState({ item, previousChannel, resumePositionMs, usesHls: false });
  }

  function stop(): void {
    void session.stop();
    updateState({ ...STOPPED_STATE, previousChannel: getPreviousChannel(null) });
  }

  function reopen(): void {
    const { item, resumePositionMs } = getState();
    if (item && resumePositionMs === null) session.replaceSource(createSource(item));
  }

  return {
    getState,
    subscribe,
    play(item, startPositionMs) {
      if (isPlaying(item)) return updateState({ item });
      selectItem(item, null);
      session.load({ ...createSource(item), startPositionMs });
    },
    offerResume(item, resumePositionMs) {
      if (isPlaying(item)) return;
      void session.stop();
      selectItem(item, resumePositionMs);
    },
    updateItem(item) {
      const currentItem = getState().item;
      if (currentItem && getItemKey(currentItem) === getItemKey(item)) updateState({ item });
    },
    stop,
    reopen,
    selectQuality(selectedQuality) {
      updateState({ selectedQuality });
      reopen();
    },
    selectAspect: (selectedAspect) => updateState({ selectedAspect }),
    setFullScreenForced: (isFullScreenForced) => updateState({ isFullScreenForced }),
    expand: () =>
      updateState({ isExpanded: true, returnsToPane: getState().paneCount > 0, windowMode: 'off' }),
    collapse() {
      const { item, isExpanded, returnsToPane, windowMode } = getState();
      if (!isExpanded) return;
      if (isRadioItem(item) || returnsToPane || windowMode !== 'off') {
        updateState({ isExpanded: false, isFullScreenForced: false });
      } else {
        stop();
      }
    },
    setWindowMode: (windowMode) => updateState({ windowMode }),
    setUsesHls(usesHls) {
      if (usesHls === getState().usesHls) return;
      updateState({ usesHls });
      reopen();
    },
    registerPane() {
      updateState({ paneCount: getState().paneCount + 1 });
      return () => updateState({ paneCount: getState().paneCount - 1 });
    },
  };
}
