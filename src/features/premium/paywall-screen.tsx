import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { EdgeFade } from '@/components/edge-fade';
import { ModalScreen } from '@/components/modal-screen';
import { StackHeader } from '@/components/stack-header';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';

import { BenefitList } from './benefit-list';
import { PaywallHero } from './paywall-hero';
import { PurchaseControls } from './purchase-controls';
import { usePaywallRequest } from './use-paywall-request';

// In a shorter window the hero would push the benefits out of view.
const MIN_HEIGHT_FOR_HERO = 700;
// Beyond this, a long German word no longer fits a line.
const MAX_HEADLINE_SCALE = 1.4;

export function PaywallScreen(): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const preview = usePaywallRequest()?.preview;

  return (
    <ModalScreen>
      <LinearGradient colors={[colors.surfaceHigh, colors.screenBackground]} style={styles.glow} />
      <StackHeader isModal title={translate('premium.title')} />
      <View style={styles.scrollArea}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.column, styles.content]}
        >
          {(preview !== undefined || height >= MIN_HEIGHT_FOR_HERO) && (
            <PaywallHero preview={preview} />
          )}
          <AppText
            role="heading"
            variant="displayHeading"
            align="center"
            maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
            style={styles.headline}
          >
            {translate('premium.headline')}
          </AppText>
          <BenefitList />
        </ScrollView>
        <EdgeFade edge="bottom" />
      </View>
      <View style={styles.column}>
        <PurchaseControls />
      </View>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, right: 0, left: 0, height: 240 },
  scrollArea: { flex: 1 },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  headline: { maxWidth: 330, alignSelf: 'center', marginTop: spacing.sm },
});
