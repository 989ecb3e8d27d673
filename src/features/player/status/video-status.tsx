import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { TintGradient } from '@/components/tint-gradient';
import { isAudioFileItem } from '@/features/now-playing/player-item';
import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import { translate, type MessageKey } from '@/locales/translate';
import type { PlaybackStatus } from '@/playback/playback-state';
import { isLoadingStatus } from '@/playback/playback-status';
import { darkColors, fixedColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import { ItemLogo } from '../content/item-logo';
import { usePlayerContent } from '../content/player-content';

const CAPTION_KEYS: Partial<Record<PlaybackStatus, MessageKey>> = {
  reconnecting: 'player.status.reconnecting',
  ended: 'player.controls.replay',
};

interface VideoStatusProps {
  /** The diameter of the play button, whose position the spinner takes. */
  buttonSize: number;
  /** Null where the zap overlay shows the logo right beside it. */
  logoWidth: number | null;
  showsSpinner: boolean;
}

/** Covers the engine's view while it has no picture, and shows that the stream is loading. */
export function VideoStatus({ buttonSize, logoWidth, showsSpinner }: VideoStatusProps): ReactNode {
  const { item, tint, live } = usePlayerContent();
  const status = usePlaybackState((state) => state.status);
  // A paused live stream is closed, so the engine keeps no frame.
  const hasPicture =
    status === 'playing' || status === 'buffering' || (status === 'paused' && !live);
  const captionKey = CAPTION_KEYS[status];
  const centreOffset = buttonSize / 2 + spacing.md;

  return (
    <View style={styles.layer}>
      {(!hasPicture || isAudioFileItem(item)) && (
        <TintGradient
          tint={status === 'failed' ? darkColors.surfaceLow : tint}
          fadeTo={fixedColors.black}
          style={StyleSheet.absoluteFill}
        >
          {status !== 'failed' && logoWidth !== null && (
            <ItemLogo width={logoWidth} style={[styles.logo, { marginBottom: centreOffset }]} />
          )}
        </TintGradient>
      )}
      {showsSpinner && isLoadingStatus(status) && (
        <View style={[styles.spinner, { width: buttonSize, height: buttonSize }]}>
          <ActivityIndicator
            color={darkColors.textPrimary}
            aria-label={translate(
              status === 'opening' ? 'player.status.opening' : 'player.status.buffering',
            )}
          />
        </View>
      )}
      {captionKey && (
        <AppText
          variant="detailText"
          align="center"
          aria-live="polite"
          style={[styles.caption, { marginTop: centreOffset }]}
        >
          {translate(captionKey)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  logo: { position: 'absolute', bottom: '50%', alignSelf: 'center' },
  spinner: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: fixedColors.scrim,
  },
  caption: { position: 'absolute', top: '50%' },
});
