import type { AudioBlock, OutputListener, VideoFrame } from './decoded-output';

const MIN_AUDIBLE_AMPLITUDE = 200;

export interface OutputRecorder extends OutputListener {
  /** Without libVLC's repeats of an unchanged picture. */
  readonly frames: VideoFrame[];
  /** Without silent blocks. */
  readonly audioBlocks: AudioBlock[];
  clear(): void;
}

export function createOutputRecorder(): OutputRecorder {
  const frames: VideoFrame[] = [];
  const audioBlocks: AudioBlock[] = [];
  let lastFrame: VideoFrame | undefined;

  return {
    frames,
    audioBlocks,
    onFrame(frame) {
      if (!lastFrame?.pixels.equals(frame.pixels)) frames.push(frame);
      lastFrame = frame;
    },
    onAudio(block) {
      if (block.samples.some((sample) => sample > MIN_AUDIBLE_AMPLITUDE)) audioBlocks.push(block);
    },
    clear() {
      frames.length = 0;
      audioBlocks.length = 0;
    },
  };
}
