import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReceiverListEmpty } from '@/features/receivers/receiver-list-empty';
import { ReceiverListPlaceholder } from '@/features/receivers/receiver-list-placeholder';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { BOUQUET_KIND_ICONS } from './bouquet-kind-icons';
import { LoadedChannelList, type ChannelListProps } from './loaded-channel-list';
import { useBouquetRefresh } from './use-bouquet-refresh';
import { useChannels } from './use-channels';

/** A bouquet's channels in every list state. It uses no navigation, so the Player shows it too. */
export function ChannelList(props: ChannelListProps): ReactElement {
  const { receiverId, bouquet, header, bottomPadding } = props;
  const channels = useChannels(receiverId, bouquet.reference);
  const refresh = useBouquetRefresh(receiverId, bouquet.reference, channels);
  const result = { ...channels, refresh };

  if (result.status === 'ready' && result.data.some(({ kind }) => kind !== 'marker')) {
    return <LoadedChannelList key={bouquet.reference} {...props} result={result} />;
  }
  return (
    <View style={[styles.container, { paddingBottom: bottomPadding }]}>
      {header && <View style={styles.header}>{header}</View>}
      {result.status === 'ready' ? (
        <ReceiverListEmpty
          icon={BOUQUET_KIND_ICONS[bouquet.kind]}
          title={translate(`channels.empty.${bouquet.kind}`)}
          message={translate('channels.emptyHint')}
          result={result}
        />
      ) : (
        <ReceiverListPlaceholder result={result} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Puts the header where the list will have it; the placeholder brings its own top margin.
  header: { marginHorizontal: spacing.md, marginTop: spacing.md, marginBottom: -spacing.md },
});
