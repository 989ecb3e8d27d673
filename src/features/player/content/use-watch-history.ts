import { useEffect, useEffectEvent } from 'react';

import { useRecordRecentlyWatched } from '@/features/channels/use-recently-watched';
import { getItemKey, type ChannelItem } from '@/features/now-playing/player-item';
import { usePlaybackState } from '@/features/now-playing/use-now-playing';

/** Adds the channel to "Recently watched" once it plays, so that channels swiped past stay out. */
export function useWatchHistory(item: ChannelItem): void {
  const recordRecentlyWatched = useEffectEvent(useRecordRecentlyWatched());
  const isPlaying = usePlaybackState(
    ({ status, sourceId }) => status === 'playing' && sourceId === getItemKey(item),
  );

  useEffect(() => {
    const { receiverId, channel, bouquet } = item;
    if (isPlaying && bouquet) recordRecentlyWatched(receiverId, { channel, bouquet });
  }, [isPlaying, item]);
}
