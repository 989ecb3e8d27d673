import { useEffect, type ReactNode } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { useIsLargeText } from '@/components/use-is-large-text';
import type { Bouquet } from '@/enigma2/types';
import { translate } from '@/locales/translate';
import { fixedColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { BouquetChannels } from './bouquet-channels';

const LIST_WIDTHS = { regularText: 380, largeText: 540 };
const ENTER_DURATION_MS = 200;

interface ChannelPanelProps {
  receiverId: string;
  bouquet: Bouquet;
  onClose(): void;
}

/** The channel list at the side of full-screen video. It stays open while the user tries channels. */
export function ChannelPanel({ receiverId, bouquet, onClose }: ChannelPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const listWidth = LIST_WIDTHS[useIsLargeText() ? 'largeText' : 'regularText'];

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View aria-modal onAccessibilityEscape={onClose} style={styles.layer}>
      <Pressable aria-hidden onPress={onClose} style={styles.dismissArea} />
      <Animated.View
        entering={FadeInRight.duration(ENTER_DURATION_MS)}
        style={[
          styles.panel,
          { width: listWidth + insets.right, paddingRight: insets.right, paddingTop: insets.top },
        ]}
      >
        <View style={styles.header}>
          <AppText variant="headingMedium" role="heading" numberOfLines={1} style={styles.title}>
            {bouquet.name}
          </AppText>
          <IconButton
            icon="close"
            label={translate('player.controls.closeChannels')}
            variant="translucent"
            onPress={onClose}
          />
        </View>
        <BouquetChannels receiverId={receiverId} bouquet={bouquet} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  dismissArea: { flex: 1 },
  panel: { maxWidth: '100%', backgroundColor: fixedColors.scrimStrong },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
