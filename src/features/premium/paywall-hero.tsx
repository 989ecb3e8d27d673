import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/app-icon';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconDisc } from '@/components/icon-disc';
import { ProgressBar } from '@/components/progress-bar';
import { TintGradient } from '@/components/tint-gradient';
import { fixedColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { channelTints, getChannelTint } from '@/theme/tints';

import type { PaywallPreview } from './premium-context';

const VIOLET_TINT = channelTints[7];
const TEAL_TINT = channelTints[1];

/** The requested recording, or else the app icon, between two rotated tiles. */
export function PaywallHero({ preview }: { preview: PaywallPreview | undefined }): ReactElement {
  return (
    <View style={styles.hero}>
      <TintGradient tint={VIOLET_TINT} style={[styles.tile, styles.leftTile]}>
        <Icon name="train" size={30} style={styles.tileIcon} />
      </TintGradient>
      <View style={[styles.foreground, preview && styles.cardSlot]}>
        {preview ? <RecordingCard preview={preview} /> : <AppIcon size={132} />}
      </View>
      <TintGradient tint={TEAL_TINT} style={[styles.tile, styles.rightTile]}>
        <Icon name="airplane" size={30} style={styles.tileIcon} />
      </TintGradient>
    </View>
  );
}

function RecordingCard({ preview }: { preview: PaywallPreview }): ReactElement {
  return (
    <TintGradient tint={getChannelTint(preview.channelName)} style={styles.card}>
      <View style={styles.cardHeader}>
        <View style={styles.logo}>{preview.logo}</View>
        <IconDisc icon="arrow-down" size={36} backgroundColor={fixedColors.translucentFill} />
      </View>
      <View>
        <AppText variant="headingSmall" numberOfLines={2} style={styles.title}>
          {preview.title}
        </AppText>
        <AppText variant="detailText" color="textSecondary" numberOfLines={1}>
          {preview.detail}
        </AppText>
        <ProgressBar progress={1} style={styles.progress} />
      </View>
    </TintGradient>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 144, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  foreground: { zIndex: 1 },
  cardSlot: { flexShrink: 1, width: 232 },
  tile: {
    top: 16,
    width: 84,
    height: 106,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tinted,
  },
  leftTile: { marginRight: -24, paddingRight: spacing.xl, transform: [{ rotate: '-9deg' }] },
  rightTile: { marginLeft: -24, paddingLeft: spacing.xl, transform: [{ rotate: '9deg' }] },
  tileIcon: { opacity: 0.85 },
  card: {
    minHeight: 144,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: 14,
    borderRadius: radii.tinted,
  },
  cardHeader: { flexDirection: 'row', justifyContent: 'space-between' },
  logo: { width: 72, height: 38 },
  title: { fontSize: 18, lineHeight: 23 },
  progress: { marginTop: 10 },
});
