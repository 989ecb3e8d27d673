import { useEffect, type ReactNode } from 'react';

import {
  useChannelCacheFill,
  useChannelDirectory,
} from '@/features/channels/use-channel-directory';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import type { ChannelItem } from '@/features/now-playing/player-item';

/** Renders nothing. Finds the name and the bouquet of a linked channel while it already plays. */
export function BouquetLookup({ item }: { item: ChannelItem }): ReactNode {
  const { store } = useNowPlayingRuntime();
  const { receiverId, channel } = item;
  useChannelCacheFill(receiverId);
  const match = useChannelDirectory(receiverId)?.find(
    (entry) => entry.channel.serviceKey === channel.serviceKey,
  );

  useEffect(() => {
    if (match) store.updateItem({ kind: 'channel', receiverId, ...match });
  }, [store, receiverId, match]);

  return null;
}
