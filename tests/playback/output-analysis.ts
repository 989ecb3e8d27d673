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
const MAX_FRAME_STEP_SEC = 0.35;
const MIN_SUBTITLE_LUMA = 160;
// Subtitles appear below this share of the picture's height.
const SUBTITLE_AREA_TOP = 0.625;
// The tones of the clips are multiples of this step.
const TONE_STEP_HZ = 125;

/** The pictures are grey or dark blue, so their green channel stands for the luma. */
function getLuma({ pixels }: VideoFrame, x: number, y: number): number {
  const pixelIndex = Math.floor(y * FRAME_HEIGHT) * FRAME_WIDTH + Math.floor(x * FRAME_WIDTH);
  return pixels.readUInt8(pixelIndex * BYTES_PER_PIXEL + GREEN_CHANNEL_OFFSET);
}

/** The time that a frame of the Test Card recording shows. */
function readTimecodeSec(frame: VideoFrame): number {
  return decodeTimecodeSec((x, y) => getLuma(frame, x, y));
}

/**
 * Waits for the first frame of the Test Card that shows at least `minSec`, and returns its time.
 * Between a seek and the next keyframe, frames show random times, which no later frame continues.
 */
export async function waitForTimecodeSec(output: OutputRecorder, minSec: number): Promise<number> {
  function isExpectedFrame(frame: VideoFrame, index: number): boolean {
    const nextFrame = output.frames[index + 1];
    const stepSec = nextFrame ? readTimecodeSec(nextFrame) - readTimecodeSec(frame) : 0;
    return readTimecodeSec(frame) >= minSec && stepSec > 0 && stepSec <= MAX_FRAME_STEP_SEC;
  }
  return readTimecodeSec(await waitUntil(() => output.frames.find(isExpectedFrame)));
}

/** The bottom half of the Test Card is dark, except for subtitles. */
export function hasSubtitle({ pixels }: VideoFrame): boolean {
  return pixels
    .subarray(pixels.length * SUBTITLE_AREA_TOP)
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
