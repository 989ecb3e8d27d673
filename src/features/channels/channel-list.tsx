import type { ReactElement } from 'react';

import { ChannelCardList, type ChannelListProps } from './channel-card-list';
import { useBouquetRefresh } from './use-bouquet-refresh';
import { useChannels } from './use-channels';

/** A bouquet's channels in every list state. It uses no navigation, so the Player shows it too. */
export function ChannelList(props: ChannelListProps): ReactElement {
  const { receiverId, bouquet, followsPlayingChannel } = props;
  const channels = useChannels(receiverId, bouquet.reference);
  const refresh = useBouquetRefresh(receiverId, bouquet.reference, channels);
  // A list takes its initial scroll position when it mounts, which needs the channels.
  const isScrollPending = followsPlayingChannel && channels.status !== 'ready';

  return (
    <ChannelCardList
      key={isScrollPending ? 'pending' : bouquet.reference}
      {...props}
      result={{ ...channels, refresh }}
    />
  );
}
