import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ALL_EDGES, Screen } from '@/components/screen';
import { StatusPanel } from '@/components/status-panel';
import { translate } from '@/locales/translate';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen edges={ALL_EDGES}>
      <StatusPanel
        icon="link-outline"
        title={translate('startup.notFoundTitle')}
        message={translate('startup.notFoundMessage')}
        action={{ label: translate('startup.showChannels'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
