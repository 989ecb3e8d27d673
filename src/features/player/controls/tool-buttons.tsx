import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { useIsLargeText } from '@/components/use-is-large-text';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { usePlayerActions } from '@/features/now-playing/use-player-actions';
import { translate } from '@/locales/translate';
import { darkColors, fixedColors } from '@/theme/colors';
import { DISABLED_OPACITY, getHitSlop, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';

import { useVideoTools, type VideoTool } from './use-video-tools';

const DISC_SIZE = 44;

function ToolIcon({ icon }: Pick<VideoTool, 'icon'>): ReactNode {
  if (icon !== 'window') return <Icon name={icon} size={22} />;
  return (
    <View style={styles.screenShape}>
      <View style={styles.windowShape} />
    </View>
  );
}

/** The labelled tools below the video: one row, or two by two in large text. */
export function ToolRow({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { store } = useNowPlayingRuntime();
  const { expandPlayer } = usePlayerActions();
  const isLargeText = useIsLargeText();
  const fullScreenTool: VideoTool = {
    label: translate('player.tools.fullScreen'),
    icon: 'expand-outline',
    onPress() {
      if (store.getState().isExpanded) store.setFullScreenForced(true);
      else expandPlayer();
    },
  };

  return (
    <View style={[styles.row, isLargeText && styles.grid, style]}>
      {[...useVideoTools(), fullScreenTool].map(({ label, icon, isDisabled, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.tile, isLargeText && styles.gridTile, isDisabled && styles.disabled]}
        >
          <ToolIcon icon={icon} />
          <AppText variant="captionText" weight="500" align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** The tools as discs on the video. */
export function ToolDiscs(): ReactNode {
  return useVideoTools().map(({ label, icon, isDisabled, onPress }) => (
    <Touchable
      key={label}
      aria-label={label}
      disabled={isDisabled}
      hitSlop={getHitSlop(DISC_SIZE)}
      onPress={onPress}
      style={[styles.disc, isDisabled && styles.disabled]}
    >
      <ToolIcon icon={icon} />
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 7,
    borderRadius: radii.card,
    backgroundColor: fixedColors.translucentLine,
  },
  grid: { flexWrap: 'wrap' },
  gridTile: {
    flexBasis: '40%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: fixedColors.translucentFill,
  },
  screenShape: {
    width: 21,
    height: 16,
    marginVertical: 4,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 2,
    borderWidth: 1.5,
    borderRadius: 3.5,
    borderColor: darkColors.textPrimary,
  },
  windowShape: { width: 8, height: 5.5, borderRadius: 1, backgroundColor: darkColors.textPrimary },
});
