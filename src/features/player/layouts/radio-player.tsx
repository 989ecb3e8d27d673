import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { TintGradient } from '@/components/tint-gradient';
import { useIsLargeText } from '@/components/use-is-large-text';
import { useHasPlaybackFailed } from '@/features/now-playing/use-now-playing';
import { fixedColors } from '@/theme/colors';
import { MAX_OVERLAY_WIDTH, spacing } from '@/theme/metrics';

import { usePlayerContent } from '../content/player-content';
import { LastChannelButton, LeaveButton, MoreButton } from '../controls/header-buttons';
import { RadioArtwork } from './radio-artwork';
import { RadioDetails } from './radio-details';

const ARTWORK_HEIGHT_RATIO = 0.355;
const MAX_ARTWORK_HEIGHT = 400;
const MIN_STACKED_HEIGHT = 560;
const MIN_REGULAR_HEIGHT = 700;
const HEADER_SIDE_WIDTH = 88;
// The name shares one line with three buttons.
const MAX_HEADER_SCALE = 1.3;

interface RadioPlayerProps {
  area: { width: number; height: number };
  /** The safe area's padding. */
  style?: StyleProp<ViewStyle>;
}

export function RadioPlayer({ area, style }: RadioPlayerProps): ReactNode {
  const { tint, live } = usePlayerContent();
  const isLargeText = useIsLargeText();
  const hasFailed = useHasPlaybackFailed();
  const isSideBySide = area.width > area.height && area.height < MIN_STACKED_HEIGHT;
  const isCompact = area.height < MIN_REGULAR_HEIGHT || isLargeText;
  const artworkHeight = Math.min(area.height * ARTWORK_HEIGHT_RATIO, MAX_ARTWORK_HEIGHT);

  return (
    <TintGradient
      tint={tint}
      fadeTo={fixedColors.black}
      direction="vertical"
      style={[styles.screen, style]}
    >
      <View style={styles.header}>
        <View style={styles.headerSide}>
          <LeaveButton variant="plain" />
        </View>
        <AppText
          variant="headingSmall"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_SCALE}
          style={styles.bouquetName}
        >
          {live?.item.bouquet?.name}
        </AppText>
        <View style={[styles.headerSide, styles.trailingSide]}>
          <LastChannelButton variant="plain" />
          <MoreButton variant="plain" />
        </View>
      </View>
      <View style={[styles.body, isSideBySide ? styles.row : styles.column]}>
        <RadioArtwork
          isCompact={isCompact}
          style={
            isSideBySide
              ? styles.sideArtwork
              : [styles.topArtwork, { height: artworkHeight }, hasFailed && styles.growing]
          }
        />
        <RadioDetails
          showsNextEvent={!isCompact}
          style={
            isSideBySide ? styles.sideDetails : [styles.bottomDetails, !hasFailed && styles.growing]
          }
        />
      </View>
    </TintGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  headerSide: { width: HEADER_SIDE_WIDTH, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
  bouquetName: { flex: 1 },
  body: { flex: 1, gap: spacing.xxl, paddingHorizontal: 28, paddingBottom: spacing.lg },
  column: {
    width: '100%',
    maxWidth: MAX_OVERLAY_WIDTH,
    alignSelf: 'center',
    paddingTop: spacing.lg,
  },
  row: { flexDirection: 'row' },
  sideArtwork: { width: '42%' },
  sideDetails: { flex: 1, justifyContent: 'space-evenly' },
  // Large text takes its room from the artwork first, and scrolls beyond `maxHeight`.
  topArtwork: { flexShrink: 1 },
  bottomDetails: { maxHeight: '72%' },
  // A failure has no transport controls, and its message takes their room.
  growing: { flexGrow: 1 },
});
