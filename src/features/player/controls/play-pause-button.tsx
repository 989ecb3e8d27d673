import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import { translate, type MessageKey } from '@/locales/translate';
import type { PlaybackStatus } from '@/playback/playback-state';
import { isActiveStatus, isLoadingStatus } from '@/playback/playback-status';
import { darkColors, fixedColors } from '@/theme/colors';
import { getHitSlop, radii } from '@/theme/metrics';

interface PlayPauseButtonProps {
  size: number;
  variant: 'scrim' | 'filled' | 'plain';
}

function describeAction(status: PlaybackStatus): { icon: IconName; labelKey: MessageKey } {
  if (status === 'ended') return { icon: 'refresh', labelKey: 'player.controls.replay' };
  if (status === 'failed') return { icon: 'refresh', labelKey: 'common.retry' };
  return isActiveStatus(status)
    ? { icon: 'pause', labelKey: 'player.controls.pause' }
    : { icon: 'play', labelKey: 'player.controls.play' };
}

export function PlayPauseButton({ size, variant }: PlayPauseButtonProps): ReactNode {
  const { session } = useNowPlayingRuntime();
  const status = usePlaybackState((state) => state.status);
  const { icon, labelKey } = describeAction(status);
  const color = variant === 'filled' ? 'actionText' : 'textPrimary';
  const isLoading = isLoadingStatus(status);

  return (
    <Touchable
      aria-label={translate(labelKey)}
      aria-busy={isLoading}
      hitSlop={getHitSlop(size)}
      onPress={isActiveStatus(status) ? session.pause : session.play}
      style={[styles.disc, styles[variant], { width: size, height: size }]}
    >
      {isLoading ? (
        <ActivityIndicator color={darkColors[color]} />
      ) : (
        // The triangle's visual centre lies left of its glyph box's centre.
        <Icon
          name={icon}
          size={size * 0.5}
          color={color}
          style={icon === 'play' && { marginLeft: size * 0.05 }}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  scrim: { backgroundColor: fixedColors.scrim },
  filled: { backgroundColor: darkColors.actionFill },
  plain: { backgroundColor: fixedColors.transparent },
});
