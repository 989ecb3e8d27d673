import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ModalScreen } from '@/components/modal-screen';
import { StackHeader } from '@/components/stack-header';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';

import { BenefitList } from './benefit-list';
import { PaywallHero } from './paywall-hero';
import { PurchaseControls } from './purchase-controls';
import { usePaywallRequest } from './use-paywall-request';

export function PaywallScreen(): ReactElement {
  const { colors } = useTheme();
  const request = usePaywallRequest();

  return (
    <ModalScreen>
      <LinearGradient colors={[colors.surfaceHigh, colors.screenBackground]} style={styles.glow} />
      <StackHeader isModal title={translate('premium.title')} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.column, styles.content]}
      >
        <PaywallHero preview={request?.preview} />
        <AppText role="heading" variant="displayHeading" align="center" style={styles.headline}>
          {translate('premium.headline')}
        </AppText>
        <BenefitList />
      </ScrollView>
      <View style={styles.column}>
        <PurchaseControls />
      </View>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, right: 0, left: 0, height: 240 },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  headline: {
    maxWidth: 330,
    alignSelf: 'center',
    marginTop: spacing.xxxl,
    marginBottom: spacing.xxl,
  },
});
