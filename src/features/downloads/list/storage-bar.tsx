import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ProgressBar } from '@/components/progress-bar';
import { formatSize } from '@/locales/format-size';
import { translate } from '@/locales/translate';
import { useServices } from '@/services/services-context';
import { spacing } from '@/theme/metrics';

import { sumBytes, type Download } from '../download';

const REFRESH_INTERVAL_MS = 5000;

interface StorageBarProps {
  downloads: readonly Download[];
  isInView: boolean;
}

export function StorageBar({ downloads, isInView }: StorageBarProps): ReactElement {
  const { downloadStorage } = useServices();
  const usedBytes = sumBytes(downloads.map(({ receivedBytes }) => receivedBytes));
  const { data: freeBytes } = useQuery({
    queryKey: ['downloads', 'freeSpace', usedBytes],
    queryFn: () => downloadStorage.getFreeSpaceBytes(),
    placeholderData: keepPreviousData,
    enabled: isInView,
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });

  return (
    <View style={styles.container}>
      <ProgressBar
        progress={freeBytes === undefined ? 0 : usedBytes / (usedBytes + freeBytes)}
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
        {freeBytes !== undefined && (
          <AppText variant="detailText" color="textSecondary">
            {translate('downloads.storageFree', { size: formatSize(freeBytes) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
