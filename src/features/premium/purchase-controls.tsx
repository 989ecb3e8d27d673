import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/action-button';
import { AppText } from '@/components/app-text';
import { LinkButton } from '@/components/link-button';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { PriceCard } from './price-card';
import { useProduct } from './use-product';
import { useTransaction } from './use-transaction';

export function PurchaseControls(): ReactElement {
  const product = useProduct();
  const { pendingKind, message, startTransaction } = useTransaction();

  return (
    <View style={styles.controls}>
      {message && (
        <AppText
          role="alert"
          aria-live="polite"
          color={message.color}
          align="center"
          style={styles.message}
        >
          {message.text}
        </AppText>
      )}
      <PriceCard product={product} />
      <ActionButton
        label={translate('premium.buy')}
        isBusy={pendingKind === 'purchase'}
        isDisabled={!product.isSuccess || pendingKind !== undefined}
        onPress={() => void startTransaction('purchase')}
        style={styles.buyButton}
      />
      <LinkButton
        label={translate('premium.restore')}
        isBusy={pendingKind === 'restore'}
        isDisabled={pendingKind !== undefined}
        onPress={() => void startTransaction('restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.xl },
  message: { marginBottom: spacing.md },
  buyButton: { marginTop: 14, marginBottom: 6 },
});
