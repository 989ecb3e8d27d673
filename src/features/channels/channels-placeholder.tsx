import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BouquetKind, Channel } from '@/enigma2/types';
import { ReceiverListEmpty } from '@/features/receivers/receiver-list-empty';
import { ReceiverListPlaceholder } from '@/features/receivers/receiver-list-placeholder';
import type { ReceiverQueryResult } from '@/features/receivers/use-cached-receiver-query';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { BOUQUET_KIND_ICONS } from './bouquet-kind-icons';

interface ChannelsPlaceholderProps {
  kind: BouquetKind;
  result: ReceiverQueryResult<Channel[]>;
}

/** Fills a channel list that is loading, empty or failed. */
export function ChannelsPlaceholder({ kind, result }: ChannelsPlaceholderProps): ReactElement {
  return (
    <View style={styles.container}>
      {result.status === 'ready' ? (
        <ReceiverListEmpty
          icon={BOUQUET_KIND_ICONS[kind]}
          title={translate(`channels.empty.${kind}`)}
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
  // Cancels the list's padding, because the placeholders bring their own.
  container: {
    flexGrow: 1,
    marginHorizontal: -spacing.sm,
    marginTop: -spacing.md,
    marginBottom: -spacing.xs,
  },
});
