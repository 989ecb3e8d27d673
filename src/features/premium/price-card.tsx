import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { LinkButton } from '@/components/link-button';
import { SkeletonBlock } from '@/components/skeleton-block';
import { translate } from '@/locales/translate';
import type { Product } from '@/services/billing';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { getStoreFailure } from './entitlement-store';

function describeProductError(error: Error): string {
  const failure = getStoreFailure(error) === 'unavailable' ? 'unavailable' : 'timeout';
  return translate(`premium.outcomes.${failure}`);
}

export function PriceCard({ product }: { product: UseQueryResult<Product> }): ReactElement {
  const styles = useStyles();
  const { status, data, error, refetch } = product;

  return (
    <View style={[styles.card, status === 'success' && styles.availableCard]}>
      <View style={styles.texts}>
        <AppText variant="headingSmall">{translate('premium.productName')}</AppText>
        <AppText
          aria-live="polite"
          variant="detailText"
          color={error ? 'errorText' : 'textSecondary'}
        >
          {error ? describeProductError(error) : translate('premium.offlineDownloads')}
        </AppText>
      </View>
      {status === 'pending' && (
        <View accessible role="progressbar" aria-label={translate('premium.loadingPrice')}>
          <SkeletonBlock width={60} height={20} />
        </View>
      )}
      {status === 'error' && (
        <LinkButton
          label={translate('common.retry')}
          onPress={() => void refetch()}
          style={styles.retry}
        />
      )}
      {status === 'success' && <AppText variant="headingMedium">{data.displayPrice}</AppText>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: 68,
    flexDirection: 'row',
    // With large text the price moves below the name.
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.tinted,
    borderColor: colors.separatorLine,
    backgroundColor: colors.surfaceLow,
  },
  availableCard: { borderColor: colors.actionFill },
  texts: { maxWidth: '100%' },
  retry: { paddingHorizontal: 0 },
}));
