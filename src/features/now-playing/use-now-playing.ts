import { useSyncExternalStore } from 'react';

import type { PlaybackState } from '@/playback/playback-state';

import { useNowPlayingRuntime } from './now-playing-context';
import { isMiniPlayerActive, type NowPlayingState } from './now-playing-state';
import { getChannelKey } from './player-item';

export const MINI_PLAYER_HEIGHT = 60;
export const MINI_PLAYER_MARGIN = 8;

/** `select` must return a primitive or a part of the state, never a new object. */
export function useNowPlaying<Value>(select: (state: NowPlayingState) => Value): Value {
  const { store } = useNowPlayingRuntime();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

/** `select` must return a primitive or a part of the state, never a new object. */
export function usePlaybackState<Value>(select: (state: PlaybackState) => Value): Value {
  const { session } = useNowPlayingRuntime();
  return useSyncExternalStore(session.subscribe, () => select(session.getState()));
}

export function useHasPlaybackFailed(): boolean {
  return usePlaybackState(({ status }) => status === 'failed');
}

export function useIsChannelPlaying(receiverId: string, serviceKey: string): boolean {
  const channelKey = getChannelKey(receiverId, serviceKey);
  return usePlaybackState(({ sourceId, status }) => sourceId === channelKey && status !== 'failed');
}

/** The reference of the channel that the app streams from this receiver, if any. */
export function usePlayingServiceRef(receiverId: string): string | null {
  return useNowPlaying(({ item }) =>
    item?.kind === 'channel' && item.receiverId === receiverId ? item.channel.serviceRef : null,
  );
}

/** The bottom padding that keeps a tab's content clear of the mini player. */
export function useMiniPlayerInset(): number {
  return useNowPlaying(isMiniPlayerActive) ? MINI_PLAYER_HEIGHT + MINI_PLAYER_MARGIN : 0;
}
