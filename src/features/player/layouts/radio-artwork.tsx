import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import { translate } from '@/locales/translate';
import { fixedColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import { ItemLogo } from '../content/item-logo';
import { usePlayerContent } from '../content/player-content';
import { SwipeArea } from '../gestures/swipe-area';
import { useLevelActions } from '../gestures/use-level-actions';
import { FailurePanel } from '../status/failure-panel';

const RING_DIAMETERS = [240, 320, 400];
const LOGO_WIDTH = 200;

interface RadioArtworkProps {
  isCompact: boolean;
  style: StyleProp<ViewStyle>;
}

/** The station's logo card. It takes the swipes, and shows a failure in place of the logo. */
export function RadioArtwork({ isCompact, style }: RadioArtworkProps): ReactNode {
  const { title, subtitle } = usePlayerContent();
  const failure = usePlaybackState((state) => state.failure);
  const levelActions = useLevelActions();

  return (
    <SwipeArea style={[styles.card, style]}>
      {failure ? (
        <View style={styles.failure}>
          <FailurePanel failure={failure} isCompact={isCompact} textInset={spacing.md} />
        </View>
      ) : (
        <View
          accessible
          role="img"
          aria-label={translate('player.status.channelOverlay', { name: subtitle ?? title })}
          style={styles.artwork}
          {...levelActions}
        >
          {RING_DIAMETERS.map((diameter) => (
            <View key={diameter} style={[styles.ring, { width: diameter, height: diameter }]} />
          ))}
          <ItemLogo width={LOGO_WIDTH} />
        </View>
      )}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: spacing.xxl,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: fixedColors.translucentLine,
    backgroundColor: fixedColors.translucentLine,
  },
  artwork: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: fixedColors.translucentLine,
  },
  failure: { flex: 1, backgroundColor: fixedColors.backdrop },
});
