import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { usePlayerActions } from '@/features/now-playing/use-player-actions';
import { translate } from '@/locales/translate';
import { darkColors, fixedColors } from '@/theme/colors';
import { getHitSlop, radii, spacing } from '@/theme/metrics';

import { useVideoTools, type VideoTool } from './use-video-tools';

const DISC_SIZE = 44;
// Four labels share one row, so they cannot follow the font scale all the way.
const MAX_LABEL_SCALE = 1.5;

function ToolIcon({ icon }: Pick<VideoTool, 'icon'>): ReactNode {
  if (icon !== 'window') return <Icon name={icon} size={22} />;
  return (
    <View style={styles.screenShape}>
      <View style={styles.windowShape} />
    </View>
  );
}

/** The labelled tools below the video. */
export function ToolRow({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { store } = useNowPlayingRuntime();
  const { expandPlayer } = usePlayerActions();
  const fullScreenTool: VideoTool = {
    label: translate('player.tools.fullScreen'),
    icon: 'expand-outline',
    onPress() {
      if (store.getState().isExpanded) store.setFullScreenForced(true);
      else expandPlayer();
    },
  };

  return (
    <View style={[styles.row, style]}>
      {[...useVideoTools(), fullScreenTool].map(({ label, icon, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.tile}>
          <ToolIcon icon={icon} />
          <AppText
            variant="captionText"
            weight="500"
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** The tools as discs on the video. */
export function ToolDiscs(): ReactNode {
  return useVideoTools().map(({ label, icon, onPress }) => (
    <Touchable
      key={label}
      aria-label={label}
      hitSlop={getHitSlop(DISC_SIZE)}
      onPress={onPress}
      style={styles.disc}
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
