import type { PictureInPicture, PictureInPictureEvent } from '@/services/picture-in-picture';
import { createEmitter } from '@/services/subscription';

export interface FakePictureInPicture extends PictureInPicture {
  isAllowed: boolean;
  isActive: boolean;
  expandWindow(): void;
  closeWindow(): void;
}

export function createFakePictureInPicture(): FakePictureInPicture {
  const events = createEmitter<PictureInPictureEvent>();

  function emitEvent(event: PictureInPictureEvent): void {
    pictureInPicture.isActive = event === 'entered';
    events.emit(event);
  }

  const pictureInPicture: FakePictureInPicture = {
    isAllowed: true,
    isActive: false,
    async enter() {
      if (!pictureInPicture.isAllowed) return 'denied';
      emitEvent('entered');
      return 'entered';
    },
    subscribe: events.subscribe,
    expandWindow: () => emitEvent('expanded'),
    closeWindow: () => emitEvent('closed'),
  };
  return pictureInPicture;
}
