import type { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const MEDIA_DIRECTORY = path.join(__dirname, '..', '..', 'media');

/** `bitsPerSecond` is the rate that the stream port pads the clip to with null packets. */
export const CLIPS = {
  '576i': { durationMs: 7680, bitsPerSecond: 4_000_000 },
  '720p': { durationMs: 7680, bitsPerSecond: 12_000_000 },
  '1080i': { durationMs: 7680, bitsPerSecond: 10_000_000 },
  radio: { durationMs: 3840, bitsPerSecond: 0 },
  'radio-aac': { durationMs: 3840, bitsPerSecond: 0 },
  lake: { durationMs: 15_360, bitsPerSecond: 0 },
  dunes: { durationMs: 15_360, bitsPerSecond: 0 },
  timecode: { durationMs: 300_000, bitsPerSecond: 0 },
};

export type ClipName = keyof typeof CLIPS;

export function getClipPath(name: ClipName): string {
  return path.join(MEDIA_DIRECTORY, 'clips', `${name}.mpegts`);
}

export function readClip(name: ClipName): Buffer {
  return readFileSync(getClipPath(name));
}

/** The H.264 and AAC clip that replaces `name`; neighbouring SIDs get different scenes. */
export function getBrowserClip(name: ClipName, sid: number): ClipName {
  if (name === 'radio' || name === 'radio-aac') return 'radio-aac';
  return sid % 2 === 0 ? 'lake' : 'dunes';
}
