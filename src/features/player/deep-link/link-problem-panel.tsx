import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StatusPanel } from '@/components/status-panel';
import { openReceiverEditor } from '@/features/receivers/open-receiver-editor';
import { useActiveReceiver } from '@/features/receivers/use-receivers';
import { translate } from '@/locales/translate';

import type { LinkProblem } from './resolve-channel-link';

interface LinkProblemPanelProps {
  problem: LinkProblem;
  receiverName: string;
}

export function LinkProblemPanel({ problem, receiverName }: LinkProblemPanelProps): ReactNode {
  const activeName = useActiveReceiver()?.name ?? '';

  switch (problem) {
    case 'invalid':
    case 'notInBouquet':
      return (
        <StatusPanel
          icon="link-outline"
          title={translate('player.deepLink.invalid')}
          message={translate(
            problem === 'invalid'
              ? 'player.deepLink.invalidMessage'
              : 'player.deepLink.notInBouquet',
          )}
          action={{
            label: translate('player.deepLink.showChannels'),
            onPress: () => router.dismissTo('/'),
          }}
        />
      );
    case 'noReceiver':
      return (
        <StatusPanel
          icon="tv-outline"
          title={translate('player.deepLink.noReceiver')}
          message={translate('player.deepLink.noReceiverMessage')}
          action={{
            label: translate('player.deepLink.addReceiver'),
            onPress() {
              // The link then opens on the new receiver, whatever name the user gives it.
              router.setParams({ receiver: '' });
              openReceiverEditor();
            },
          }}
        />
      );
    case 'unknownReceiver':
      return (
        <StatusPanel
          icon="help-outline"
          title={translate('player.deepLink.unknownReceiver', { name: receiverName })}
          message={translate('player.deepLink.unknownReceiverMessage')}
          action={{
            label: translate('player.deepLink.playOnActive', { name: activeName }),
            onPress: () => router.setParams({ receiver: '' }),
          }}
          secondaryAction={{
            label: translate('player.deepLink.showReceivers'),
            onPress: () => router.push('/receivers'),
          }}
        />
      );
  }
}
