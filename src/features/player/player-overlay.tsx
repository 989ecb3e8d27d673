import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNowPlaying } from '@/features/now-playing/use-now-playing';
import { fixedColors } from '@/theme/colors';
import { SystemBarStyle } from '@/theme/system-bar-style';
import { DarkTheme } from '@/theme/theme-provider';

import { PlayerContentProvider } from './content/player-content-provider';
import { LockScreenMetadata } from './device/lock-screen-metadata';
import { useBackgroundPlayback } from './device/use-background-playback';
import { useVideoDisplay } from './device/use-display';
import { useLevelRestoration } from './device/use-level-restoration';
import { useVideoRecovery } from './device/use-video-recovery';
import { PlayerChrome } from './layouts/player-chrome';
import { coversScreen } from './layouts/player-layout';
import { usePlayerLayout } from './layouts/use-player-layout';
import { PlayerSheetProvider } from './sheets/player-sheet-provider';
import { useFailureLog } from './status/use-failure-log';
import { VideoFrame } from './video/video-frame';
import { useSystemWindowEvents } from './window/use-system-window-events';

/** Draws the Player above the navigator in `children`, so that no navigation unmounts the engine's view. */
export function PlayerOverlay({ children }: { children: ReactNode }): ReactNode {
  const layout = usePlayerLayout();
  const item = useNowPlaying((state) => state.item);
  const isCovering = coversScreen(layout);

  useVideoDisplay(layout);
  useLevelRestoration(isCovering || layout === 'pane' || layout === 'radioPane');
  useBackgroundPlayback();
  useVideoRecovery();
  useSystemWindowEvents();
  useFailureLog();

  return (
    <View style={styles.root}>
      <View aria-hidden={isCovering} collapsable={false} style={styles.root}>
        {children}
      </View>
      <DarkTheme>
        <View
          collapsable={false}
          style={[StyleSheet.absoluteFill, isCovering ? styles.covering : styles.passThrough]}
        >
          <VideoFrame layout={layout} />
          {item && (
            <PlayerContentProvider item={item}>
              <PlayerSheetProvider>
                <PlayerChrome layout={layout} />
              </PlayerSheetProvider>
              <LockScreenMetadata />
            </PlayerContentProvider>
          )}
        </View>
      </DarkTheme>
      {isCovering && <SystemBarStyle background="dark" />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  covering: { backgroundColor: fixedColors.black },
  passThrough: { pointerEvents: 'box-none' },
});
