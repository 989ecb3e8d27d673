import { VideoView } from 'expo-video';
import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { EngineViewProps } from '@/services/engines';

import { AspectFrame } from './aspect-frame';
import type { VideoViewPictureInPictureProps } from './ios-picture-in-picture';
import type { SystemEngine } from './system-engine';

interface SystemViewProps extends EngineViewProps {
  engine: SystemEngine;
  pictureInPictureProps?: VideoViewPictureInPictureProps;
}

export function SystemView({
  engine,
  aspectMode,
  pictureInPictureProps,
}: SystemViewProps): ReactNode {
  const player = useSyncExternalStore(engine.subscribeToPlayer, engine.getPlayer);

  return (
    <AspectFrame aspectMode={aspectMode}>
      {player && (
        <VideoView
          {...pictureInPictureProps}
          player={player}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          contentFit={aspectMode === 'fit' ? 'contain' : 'fill'}
          // Android's default surface ignores the opacity and clipping of its parents.
          surfaceType="textureView"
          style={StyleSheet.absoluteFill}
        />
      )}
    </AspectFrame>
  );
}
