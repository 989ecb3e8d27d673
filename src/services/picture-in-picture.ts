import type { Unsubscribe } from './subscription';

/** `expanded`: the user returned to the app. `closed`: the user dismissed the window. */
export type PictureInPictureEvent = 'entered' | 'expanded' | 'closed';

/** The system window of one engine. Android shrinks the whole activity, iOS only the video. */
export interface PictureInPicture {
  /** Hide the controls first: Android applies no view updates inside the window. */
  enter(): Promise<'entered' | 'denied'>;
  subscribe(listener: (event: PictureInPictureEvent) => void): Unsubscribe;
}
