import assert from 'node:assert/strict';

import {
  BYTES_PER_PIXEL,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  SAMPLE_RATE_HZ,
  type VideoFrame,
} from '../../dev/libvlc/decoded-output';
import type { OutputRecorder } from '../../dev/libvlc/output-recorder';
import { decodeTimecodeSec } from '../../dev/media/timecode';
import { waitUntil } from '../support/playback/wait-until';

const GREEN_CHANNEL_OFFSET = 1;
const MIN_SUBTITLE_LUMA = 160;
// The tones of the clips are multiples of this step.
const TONE_STEP_HZ = 125;

/** The pictures are grey or dark blue, so their green channel stands for the luma. */
function getLuma({ pixels }: VideoFrame, x: number, y: number): number {
  const pixelIndex = Math.floor(y * FRAME_HEIGHT) * FRAME_WIDTH + Math.floor(x * FRAME_WIDTH);
  return pixels.readUInt8(pixelIndex * BYTES_PER_PIXEL + GREEN_CHANNEL_OFFSET);
}

/** The time that a frame of the Test Card recording shows. */
export function readTimecodeSec(frame: VideoFrame): number {
  return decodeTimecodeSec((x, y) => getLuma(frame, x, y));
}

/** Waits for the first frame of the Test Card that shows at least `minSec`, and returns its time. */
export async function waitForTimecodeSec(output: OutputRecorder, minSec: number): Promise<number> {
  const isLateEnough = (frame: VideoFrame): boolean => readTimecodeSec(frame) >= minSec;
  return readTimecodeSec(await waitUntil(() => output.frames.find(isLateEnough)));
}

/** The bottom half of the Test Card is dark, except for subtitles. */
export function hasSubtitle({ pixels }: VideoFrame): boolean {
  return pixels
    .subarray(pixels.length * 0.625)
    .some(
      (value, index) =>
        index % BYTES_PER_PIXEL === GREEN_CHANNEL_OFFSET && value > MIN_SUBTITLE_LUMA,
    );
}

/** The frequency of the latest audio block, from its zero crossings; 0 before any sound. */
export function getToneHz({ audioBlocks }: OutputRecorder): number {
  const samples = audioBlocks.at(-1)?.samples;
  if (!samples) return 0;
  const risingEdges = samples.filter(
    (sample, index) => sample >= 0 && (samples[index - 1] ?? 0) < 0,
  );
  const frequencyHz = (risingEdges.length * SAMPLE_RATE_HZ) / samples.length;
  return Math.round(frequencyHz / TONE_STEP_HZ) * TONE_STEP_HZ;
}

export function assertWithin(actual: number, expected: number, tolerance: number): void {
  const message = `Expected ${expected} ± ${tolerance}, got ${actual}`;
  assert.ok(Math.abs(actual - expected) <= tolerance, message);
}
