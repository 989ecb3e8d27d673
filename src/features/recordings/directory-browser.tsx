import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/card-list';
import { useNow } from '@/components/use-now';
import type { RecordingDirectory } from '@/enigma2/types';
import { useChannelCacheFill } from '@/features/channels/use-channel-directory';
import { useMiniPlayerInset } from '@/features/now-playing/use-now-playing';
import { usePreference } from '@/features/preferences/use-preference';
import { ReceiverListBanner } from '@/features/receivers/receiver-list-banner';
import { ReceiverListEmpty } from '@/features/receivers/receiver-list-empty';
import { ReceiverListPlaceholder } from '@/features/receivers/receiver-list-placeholder';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { ContinueWatching } from './continue-watching';
import { DirectoryHeader } from './directory-header';
import { RecordingCard } from './recording-card';
import { sortRecordings } from './sort-recordings';
import { useDirectoryNavigation } from './use-directory-navigation';
import { useListing } from './use-listing';

interface DirectoryBrowserProps {
  receiverId: string;
  defaultLocation: RecordingDirectory;
  locations: RecordingDirectory[];
}

export function DirectoryBrowser({
  receiverId,
  defaultLocation,
  locations,
}: DirectoryBrowserProps): ReactElement {
  const navigation = useDirectoryNavigation(defaultLocation);
  const result = useListing(receiverId, navigation.current.path);
  const sortOrder = usePreference('recordingSortOrder');
  const miniPlayerInset = useMiniPlayerInset();
  const nowMs = useNow();
  // A recording names its channel only, so its logo needs that channel's bouquet in the cache.
  useChannelCacheFill(receiverId);

  const listing = result.status === 'ready' ? result.data : null;
  const recordings = sortRecordings(listing?.recordings ?? [], sortOrder);
  // While loading, a chip would move under the finger when the subdirectories arrive.
  const offeredLocations = result.status === 'loading' ? [] : locations;
  const directoryHeader = (
    <DirectoryHeader navigation={navigation} locations={offeredLocations} listing={listing} />
  );
  const isLocationRoot = navigation.ancestors.length === 0;

  if (result.status !== 'ready' || recordings.length + result.data.directories.length === 0) {
    return (
      <View style={[styles.placeholder, { paddingBottom: miniPlayerInset }]}>
        <View style={styles.placeholderHeader}>{directoryHeader}</View>
        {result.status === 'ready' ? (
          <ReceiverListEmpty
            icon="film-outline"
            title={translate('recordings.empty')}
            message={translate('recordings.emptyHint')}
            result={result}
          />
        ) : (
          <ReceiverListPlaceholder result={result} />
        )}
      </View>
    );
  }

  return (
    <CardList
      // Another directory or order starts at the top.
      key={`${sortOrder}:${navigation.current.path}`}
      data={recordings}
      keyExtractor={({ filePath }) => filePath}
      renderItem={({ item }) => (
        <RecordingCard
          receiverId={receiverId}
          recording={item}
          nowMs={nowMs}
          isOffline={result.isOffline}
        />
      )}
      ListHeaderComponent={
        <>
          <ReceiverListBanner result={result} />
          {isLocationRoot && <ContinueWatching receiverId={receiverId} />}
          {directoryHeader}
        </>
      }
      isRefreshing={result.isRefreshing}
      onRefresh={result.refresh}
      bottomPadding={miniPlayerInset}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
  // Puts the header where the list will have it; the placeholder brings its own top margin.
  placeholderHeader: { margin: spacing.md, marginBottom: -spacing.md },
});
