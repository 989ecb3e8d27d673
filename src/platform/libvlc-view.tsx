import { LibVlcPlayerView } from 'expo-libvlc-player';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { EngineViewProps } from '@/services/engines';

import { AspectFrame } from './aspect-frame';
import type { LibVlcEngine } from './libvlc-engine';

interface LibVlcViewProps extends EngineViewProps {
  engine: LibVlcEngine;
}

export function LibVlcView({ engine, aspectMode }: LibVlcViewProps): ReactNode {
  const viewState = useSyncExternalStore(engine.subscribeToViewState, engine.getViewState);
  // libVLC stretches the picture to the box when it is given the box's own ratio.
  const [boxRatio, setBoxRatio] = useState<string | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setBoxRatio(`${Math.round(layout.width)}:${Math.round(layout.height)}`);
  }

  return (
    <AspectFrame aspectMode={aspectMode}>
      <View testID="libvlc-box" style={StyleSheet.absoluteFill} onLayout={handleLayout}>
        {viewState && (
          <LibVlcPlayerView
            key={viewState.key}
            {...viewState.props}
            aspectRatio={aspectMode === 'fit' ? null : boxRatio}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </AspectFrame>
  );
}
