import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ProgressBar } from '@/components/progress-bar';
import { formatSize } from '@/locales/format-size';
import { translate } from '@/locales/translate';
import { useServices } from '@/services/services-context';
import { spacing } from '@/theme/metrics';

import { sumBytes } from '../download';
import { useDownloads, useDownloadsContext } from '../use-downloads';

const REFRESH_INTERVAL_MS = 3000;

/** Polls instead of following the progress, which rerenders only its own row. */
export function StorageBar(): ReactElement {
  const isInView = useIsFocused();
  const { downloadStorage } = useServices();
  const { queue } = useDownloadsContext();
  const settledBytes = sumBytes(useDownloads().map(({ receivedBytes }) => receivedBytes));
  const { data: usage } = useQuery({
    queryKey: ['downloads', 'storageUsage', settledBytes],
    queryFn: async () => ({
      usedBytes: queue.getUsedBytes(),
      freeBytes: await downloadStorage.getFreeSpaceBytes(),
    }),
    placeholderData: keepPreviousData,
    enabled: isInView,
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
  const usedBytes = usage?.usedBytes ?? settledBytes;

  return (
    <View style={styles.container}>
      <ProgressBar
        progress={usage ? usedBytes / (usedBytes + usage.freeBytes) : 0}
        height={6}
        color="textPrimary"
      />
      <View style={styles.labels}>
        <AppText variant="detailText" color="textSecondary">
          <AppText variant="detailText" weight="700">
            {formatSize(usedBytes)}
          </AppText>{' '}
          {translate('downloads.storageUsed')}
        </AppText>
        {usage && (
          <AppText variant="detailText" color="textSecondary">
            {translate('downloads.storageFree', { size: formatSize(usage.freeBytes) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
