import { useToast } from '@/components/toast';
import type { ChannelItem } from '@/features/now-playing/player-item';
import { describeReceiverError } from '@/features/receivers/describe-receiver-error';
import { useReceiverManager } from '@/features/receivers/use-receivers';
import { translate } from '@/locales/translate';

/** Returns the only action in the app that changes the channel on the TV. */
export function usePlayOnTv(): (item: ChannelItem) => void {
  const receiverManager = useReceiverManager();
  const showToast = useToast();

  return ({ receiverId, channel }) => {
    receiverManager
      .request(receiverId, (client) => client.zap(channel.serviceRef))
      .then(
        () => showToast(translate('player.more.playingOnTv', { name: channel.name }), 'tv'),
        (error: unknown) => showToast(describeReceiverError(error).title, 'alert-circle'),
      );
  };
}
