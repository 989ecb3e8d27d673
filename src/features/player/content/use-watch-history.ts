import { useEffect, useEffectEvent } from 'react';

import { useRecordRecentlyWatched } from '@/features/channels/use-recently-watched';
import { getItemKey, type ChannelItem } from '@/features/now-playing/player-item';
import { usePlaybackState } from '@/features/now-playing/use-now-playing';

/** Adds the channel to "Recently watched" once it plays, so that channels swiped past stay out. */
export function useWatchHistory(item: ChannelItem): void {
  const recordRecentlyWatched = useRecordRecentlyWatched();
  const playingSourceId = usePlaybackState(({ status, sourceId }) =>
    status === 'playing' ? sourceId : null,
  );

  const recordChannel = useEffectEvent((sourceId: string) => {
    const { receiverId, channel, bouquet } = item;
    if (bouquet && sourceId === getItemKey(item))
      recordRecentlyWatched(receiverId, { channel, bouquet });
  });

  useEffect(() => {
    if (playingSourceId) recordChannel(playingSourceId);
  }, [playingSourceId]);
}
