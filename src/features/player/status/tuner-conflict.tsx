import type { ReactNode } from 'react';

import { LinkButton } from '@/components/link-button';
import type { TunerHolder, TunerStatus } from '@/enigma2/types';
import { useTunableChannels } from '@/features/channels/use-tuner-availability';
import type { ChannelItem } from '@/features/now-playing/player-item';
import type { ReceiverQuery } from '@/features/receivers/receiver-query';
import { useCachedReceiverQuery } from '@/features/receivers/use-cached-receiver-query';
import { translate, type MessageKey } from '@/locales/translate';

import { usePlayerSheet } from '../sheets/player-sheet-context';

const TUNER_STATUS_QUERY: ReceiverQuery<TunerStatus> = {
  key: ['tunerStatus'],
  fetchData: (client, signal) => client.getTunerStatus({ signal }),
};

const HOLDER_MESSAGES: Record<TunerHolder['activity'], MessageKey> = {
  recording: 'player.failure.heldByRecording',
  tv: 'player.failure.heldByTv',
  stream: 'player.failure.heldByStream',
};

/** Text that names what holds the tuners, as far as the receiver tells. */
export function TunerHolders({ receiverId }: { receiverId: string }): ReactNode {
  const result = useCachedReceiverQuery(TUNER_STATUS_QUERY, receiverId);
  const holders = result.status === 'ready' ? result.data.holders : [];
  const lines = holders.flatMap(({ activity, name }) =>
    name ? [translate(HOLDER_MESSAGES[activity], { name })] : [],
  );
  return lines.join('\n') || translate('player.failure.tunerBusyDetail');
}

export function TunableChannelsLink({ item }: { item: ChannelItem }): ReactNode {
  const { openSheet } = usePlayerSheet();
  const channels = useTunableChannels(item.receiverId, item.bouquet?.reference ?? null).filter(
    ({ serviceKey }) => serviceKey !== item.channel.serviceKey,
  );
  if (channels.length === 0) return null;

  return (
    <LinkButton
      label={translate('player.failure.tunableChannels')}
      onPress={() => openSheet({ name: 'tunableChannels', channels })}
    />
  );
}
