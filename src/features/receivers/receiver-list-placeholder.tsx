import type { ReactNode } from 'react';

import { SkeletonCards } from '@/components/skeleton-cards';
import { StatusPanel } from '@/components/status-panel';
import { isReceiverError } from '@/enigma2/receiver-error';
import { translate } from '@/locales/translate';

import { describeReceiverError } from './describe-receiver-error';
import { getErrorIcon } from './get-error-icon';
import { openReceiverEditor } from './open-receiver-editor';
import type { PendingResult } from './use-cached-receiver-query';
import { useActiveReceiverId } from './use-receivers';

/** Takes the place of a list that has no rows to show yet. */
export function ReceiverListPlaceholder({ result }: { result: PendingResult }): ReactNode {
  const receiverId = useActiveReceiverId();

  if (result.status === 'loading') return <SkeletonCards />;
  if (result.status === 'noReceiver') {
    return (
      <StatusPanel
        icon="tv-outline"
        title={translate('receivers.addYourReceiver')}
        message={translate('receivers.webInterfaceHint')}
        action={{ label: translate('receivers.add'), onPress: () => openReceiverEditor() }}
      />
    );
  }

  const { title, detail } = describeReceiverError(result.error);
  const retry = {
    label: translate('common.retry'),
    onPress: result.refresh,
    isBusy: result.isRefreshing,
  };
  const edit = {
    label: translate('receivers.editReceiver'),
    onPress: () => openReceiverEditor(receiverId),
  };
  const needsLogin = isReceiverError(result.error, 'unauthorized');
  return (
    <StatusPanel
      icon={getErrorIcon(result.error)}
      title={title}
      message={detail}
      action={needsLogin ? edit : retry}
      secondaryAction={needsLogin ? retry : edit}
    />
  );
}
