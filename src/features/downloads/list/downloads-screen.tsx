import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { SkeletonCards } from '@/components/skeleton-cards';
import { StatusPanel } from '@/components/status-panel';
import { TabHeader } from '@/components/tab-header';
import { PlayerPaneLayout } from '@/features/now-playing/player-pane-layout';
import { translate } from '@/locales/translate';
import { useServices } from '@/services/services-context';

import { useDownloads, useDownloadsContext } from '../use-downloads';
import { DownloadList } from './download-list';
import { LocalFilesButton } from './local-files-button';

/** What the tab shows while it has no downloads. */
function DownloadsPlaceholder(): ReactElement {
  const { queue } = useDownloadsContext();
  const { status, refetch } = useQuery({
    queryKey: ['downloads', 'isLoaded'],
    queryFn: () => queue.load().then(() => true),
  });

  if (status === 'pending') return <SkeletonCards />;
  if (status === 'error') {
    return (
      <StatusPanel
        icon="alert-circle-outline"
        title={translate('downloads.loadFailed')}
        message={translate('downloads.loadFailedMessage')}
        action={{ label: translate('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  return (
    <StatusPanel
      icon="arrow-down-circle-outline"
      title={translate('downloads.emptyTitle')}
      message={translate('downloads.emptyMessage')}
      action={{
        label: translate('downloads.browseMovies'),
        onPress: () => router.navigate('/movies'),
      }}
    />
  );
}

export function DownloadsScreen(): ReactElement {
  const { display } = useServices();
  const downloads = useDownloads();
  const isInView = useIsFocused();
  const keepsAwake = isInView && downloads.some(({ state }) => state === 'downloading');

  // A locked Android phone may suspend the transfer.
  useEffect(() => (keepsAwake ? display.keepAwake() : undefined), [display, keepsAwake]);

  return (
    <PlayerPaneLayout>
      <Screen>
        <TabHeader title={translate('downloads.title')}>
          <LocalFilesButton />
        </TabHeader>
        {downloads.length === 0 ? <DownloadsPlaceholder /> : <DownloadList downloads={downloads} />}
      </Screen>
    </PlayerPaneLayout>
  );
}
