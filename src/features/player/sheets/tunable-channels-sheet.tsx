import type { ReactNode } from 'react';

import { OptionSheet } from '@/components/option-sheet';
import type { Channel } from '@/enigma2/types';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import type { ChannelItem } from '@/features/now-playing/player-item';
import { translate } from '@/locales/translate';

// The sheet is not virtualized. The channel list marks all of them.
const MAX_CHANNEL_COUNT = 30;

interface TunableChannelsSheetProps {
  item: ChannelItem;
  channels: Channel[];
  onClose(): void;
}

export function TunableChannelsSheet({
  item,
  channels,
  onClose,
}: TunableChannelsSheetProps): ReactNode {
  const { store } = useNowPlayingRuntime();
  const options = channels.slice(0, MAX_CHANNEL_COUNT).map((channel) => ({
    key: String(channel.position),
    label: channel.name,
    icon: 'play-outline' as const,
    onPress: () => store.play({ ...item, channel }),
  }));

  return (
    <OptionSheet
      isVisible
      title={translate('player.failure.tunableChannels')}
      options={options}
      onClose={onClose}
    />
  );
}
