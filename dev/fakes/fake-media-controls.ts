import type { MediaCommand, MediaControls, MediaControlsState } from '@/services/media-controls';
import { createEmitter } from '@/services/subscription';

export interface FakeMediaControls extends MediaControls {
  /** What the lock screen shows; `null` while hidden. */
  state: MediaControlsState | null;
  sendCommand(command: MediaCommand): void;
}

export function createFakeMediaControls(): FakeMediaControls {
  const commands = createEmitter<MediaCommand>();
  const controls: FakeMediaControls = {
    state: null,
    async show(state) {
      controls.state = state;
    },
    async hide() {
      controls.state = null;
    },
    subscribe: commands.subscribe,
    sendCommand: commands.emit,
  };
  return controls;
}
