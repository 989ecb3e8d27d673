import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FadingScrollView } from '@/components/fading-scroll-view';
import { ModalScreen } from '@/components/modal-screen';
import { StackHeader } from '@/components/stack-header';
import { useIsLargeText } from '@/components/use-is-large-text';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';

import { BenefitList } from './benefit-list';
import { PaywallHero } from './paywall-hero';
import { PurchaseControls } from './purchase-controls';
import { usePaywallRequest } from './use-paywall-request';

// In a shorter window, as with large text, the hero would push the benefits out of view.
const MIN_HEIGHT_FOR_HERO = 700;

export function PaywallScreen(): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const preview = usePaywallRequest()?.preview;

  return (
    <ModalScreen>
      <LinearGradient colors={[colors.surfaceHigh, colors.screenBackground]} style={styles.glow} />
      <StackHeader isModal title={translate('premium.title')} />
      <FadingScrollView contentContainerStyle={[styles.column, styles.content]}>
        {height >= MIN_HEIGHT_FOR_HERO && !isLargeText && <PaywallHero preview={preview} />}
        <AppText role="heading" variant="displayHeading" align="center" style={styles.headline}>
          {translate('premium.headline')}
        </AppText>
        <BenefitList />
      </FadingScrollView>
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
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  headline: { maxWidth: 330, alignSelf: 'center', marginTop: spacing.sm },
});
