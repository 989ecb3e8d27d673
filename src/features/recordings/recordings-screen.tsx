import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { PlayerPaneLayout } from '@/features/now-playing/player-pane-layout';
import { ReceiverListEmpty } from '@/features/receivers/receiver-list-empty';
import { ReceiverListPlaceholder } from '@/features/receivers/receiver-list-placeholder';
import { ReceiverTabHeader } from '@/features/receivers/receiver-tab-header';
import { useCachedReceiverQuery } from '@/features/receivers/use-cached-receiver-query';
import { useActiveReceiverId } from '@/features/receivers/use-receivers';
import { translate } from '@/locales/translate';

import { describeLocation } from './describe-recording';
import { DirectoryBrowser } from './directory-browser';
import { LOCATIONS_QUERY } from './recording-queries';
import { SortButton } from './sort-button';

/** The Movies tab. */
export function RecordingsScreen(): ReactElement {
  const receiverId = useActiveReceiverId();

  return (
    <PlayerPaneLayout>
      <Screen>
        <ReceiverTabHeader title={translate('components.tabs.movies')}>
          {receiverId !== null && (
            <>
              <SortButton />
              <IconButton
                icon="search-outline"
                label={translate('channels.search')}
                onPress={() => router.navigate({ pathname: '/search', params: { kind: 'movies' } })}
              />
            </>
          )}
        </ReceiverTabHeader>
        <Locations key={receiverId} receiverId={receiverId} />
      </Screen>
    </PlayerPaneLayout>
  );
}

function Locations({ receiverId }: { receiverId: string | null }): ReactElement {
  const result = useCachedReceiverQuery(LOCATIONS_QUERY, receiverId);
  if (result.status !== 'ready') return <ReceiverListPlaceholder result={result} />;

  const locations = result.data.map((location) => ({
    ...location,
    name: describeLocation(location),
  }));
  const [defaultLocation] = locations;
  if (receiverId === null || !defaultLocation) {
    return (
      <ReceiverListEmpty
        icon="server-outline"
        title={translate('recordings.noLocations')}
        message={translate('recordings.noLocationsHint')}
        result={result}
      />
    );
  }
  return (
    <DirectoryBrowser
      receiverId={receiverId}
      defaultLocation={defaultLocation}
      locations={locations}
    />
  );
}
