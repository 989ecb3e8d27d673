import koffi from 'koffi';

import { callbackTypes, libVlc, type Pointer } from './bindings';

export const FRAME_WIDTH = 160;
export const FRAME_HEIGHT = 96;
export const BYTES_PER_PIXEL = 4;
export const SAMPLE_RATE_HZ = 48_000;
const FRAME_SIZE_BYTES = FRAME_WIDTH * FRAME_HEIGHT * BYTES_PER_PIXEL;

export interface VideoFrame {
  /** On the clock of `performance.now()`. */
  shownAtMs: number;
  /** BGRX, with subtitles blended in. */
  pixels: Buffer;
}

export interface AudioBlock {
  /** When a device would play the block, on the clock of `performance.now()`. */
  audibleAtMs: number;
  /** Mono. */
  samples: Int16Array;
}

export interface OutputListener {
  onFrame(frame: VideoFrame): void;
  onAudio(block: AudioBlock): void;
}

/** Routes a player's output to `listener`. Call the result after the player is released. */
export function attachOutput(player: Pointer, listener: OutputListener): () => void {
  const framePointer: Pointer = koffi.alloc('uint8_t', FRAME_SIZE_BYTES);

  const lockCallback = koffi.register((_data: null, planes: Pointer) => {
    koffi.encode(planes, 'void *', framePointer);
    return null;
  }, callbackTypes.lock);

  const displayCallback = koffi.register(() => {
    const pixels = Buffer.from(koffi.view(framePointer, FRAME_SIZE_BYTES).slice(0));
    listener.onFrame({ shownAtMs: performance.now(), pixels });
  }, callbackTypes.display);

  const playCallback = koffi.register(
    (_data: null, samplePointer: Pointer, sampleCount: number, ptsUs: number) => {
      const sizeBytes = sampleCount * Int16Array.BYTES_PER_ELEMENT;
      const samples = new Int16Array(koffi.view(samplePointer, sizeBytes).slice(0));
      const delayMs = Math.max(ptsUs - libVlc.getClockUs(), 0) / 1000;
      listener.onAudio({ audibleAtMs: performance.now() + delayMs, samples });
    },
    callbackTypes.play,
  );

  const pitchBytes = FRAME_WIDTH * BYTES_PER_PIXEL;
  libVlc.setVideoCallbacks(player, lockCallback, null, displayCallback, null);
  libVlc.setVideoFormat(player, 'RV32', FRAME_WIDTH, FRAME_HEIGHT, pitchBytes);
  libVlc.setAudioCallbacks(player, playCallback, null, null, null, null, null);
  libVlc.setAudioFormat(player, 'S16N', SAMPLE_RATE_HZ, 1);

  return () => {
    [lockCallback, displayCallback, playCallback].forEach((callback) => koffi.unregister(callback));
    koffi.free(framePointer);
  };
}
