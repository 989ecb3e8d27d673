import type { ReactNode } from 'react';

import type { IconName } from '@/components/icon';
import { StatusPanel } from '@/components/status-panel';
import { translate } from '@/locales/translate';

import { ReceiverListPlaceholder } from './receiver-list-placeholder';
import type { ReadyResult } from './use-cached-receiver-query';

interface ReceiverListEmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  result: ReadyResult<unknown>;
}

export function ReceiverListEmpty({ result, ...panel }: ReceiverListEmptyProps): ReactNode {
  const { error, refresh, isRefreshing } = result;
  // An empty cache says nothing about the list that failed to load.
  if (error) {
    return <ReceiverListPlaceholder result={{ status: 'failed', error, refresh, isRefreshing }} />;
  }
  return (
    <StatusPanel
      {...panel}
      action={{ label: translate('common.refresh'), onPress: refresh, isBusy: isRefreshing }}
    />
  );
}
