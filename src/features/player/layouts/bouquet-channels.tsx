import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Bouquet } from '@/enigma2/types';
import { ChannelList } from '@/features/channels/channel-list';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';

interface BouquetChannelsProps {
  receiverId: string;
  bouquet: Bouquet;
}

/** The playing bouquet's channels. A tap zaps. */
export function BouquetChannels({ receiverId, bouquet }: BouquetChannelsProps): ReactNode {
  const { store } = useNowPlayingRuntime();
  const insets = useSafeAreaInsets();

  return (
    <ChannelList
      receiverId={receiverId}
      bouquet={bouquet}
      followsPlayingChannel
      bottomPadding={insets.bottom}
      onChannelPress={(selection) => store.play({ kind: 'channel', receiverId, ...selection })}
    />
  );
}
