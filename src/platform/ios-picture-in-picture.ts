import type { VideoView, VideoViewProps } from 'expo-video';
import { createRef, type Ref } from 'react';
import { AppState } from 'react-native';

import type { PictureInPicture, PictureInPictureEvent } from '@/services/picture-in-picture';
import { createEmitter } from '@/services/subscription';

import { waitForWindow } from './picture-in-picture-entry';

export type VideoViewPictureInPictureProps = Partial<VideoViewProps> & { ref: Ref<VideoView> };

export interface IosPictureInPicture extends PictureInPicture {
  viewProps: VideoViewPictureInPictureProps;
}

export function createIosPictureInPicture(): IosPictureInPicture {
  const events = createEmitter<PictureInPictureEvent>();
  const viewRef = createRef<VideoView>();

  return {
    enter: () =>
      waitForWindow(events.subscribe, async () => viewRef.current?.startPictureInPicture()),
    subscribe: events.subscribe,
    viewProps: {
      ref: viewRef,
      allowsPictureInPicture: true,
      onPictureInPictureStart: () => events.emit('entered'),
      // Closing and expanding send the same event. Expanding brings the app to the front first.
      onPictureInPictureStop: () =>
        events.emit(AppState.currentState === 'background' ? 'closed' : 'expanded'),
    },
  };
}
