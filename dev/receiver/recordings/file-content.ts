import { Buffer } from 'node:buffer';
import { performance } from 'node:perf_hooks';

import { CLIPS, type ClipName } from '../media/clips';
import { createMultiplexer } from '../media/multiplexer';

/** Bytes that are produced on demand, so a file can be larger than memory. */
export interface FileContent {
  getSizeBytes(): number;
  /** Returns at least one byte and at most `length` bytes from `offset`. */
  read(offset: number, length: number): Buffer;
  isGrowing?(): boolean;
}

export function createBufferContent(data: Buffer): FileContent {
  return {
    getSizeBytes: () => data.length,
    read: (offset, length) => data.subarray(offset, offset + length),
  };
}

export function readAllContent(content: FileContent): Buffer {
  const sizeBytes = content.getSizeBytes();
  const chunks: Buffer[] = [];
  for (let offset = 0; offset < sizeBytes; offset += chunks.at(-1)?.length ?? 0) {
    chunks.push(content.read(offset, sizeBytes - offset));
  }
  return Buffer.concat(chunks);
}

/** Each byte is a hash of its offset and `seed`, so a misplaced or spliced range is detectable. */
export function createPatternContent(sizeBytes: number, seed = 0): FileContent {
  return {
    getSizeBytes: () => sizeBytes,
    read(offset, length) {
      const data = Buffer.alloc(Math.min(length, sizeBytes - offset));
      for (let index = 0; index < data.length; index += 1) {
        const position = offset + index;
        const salt = Math.imul(seed + Math.floor(position / 2 ** 32) + 1, 0x85ebca6b);
        const hash = Math.imul(position ^ salt, 0x9e3779b1);
        data[index] = Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35) >>> 24;
      }
      return data;
    },
  };
}

/** Reveals `content` from now on, as a recording in progress does. */
export function createGrowingContent(
  content: FileContent,
  initialBytes: number,
  bytesPerSecond: number,
): FileContent {
  const startMs = performance.now();
  function getSizeBytes(): number {
    const addedBytes = Math.floor(((performance.now() - startMs) / 1000) * bytesPerSecond);
    return Math.min(content.getSizeBytes(), initialBytes + addedBytes);
  }
  return {
    getSizeBytes,
    read: content.read,
    isGrowing: () => getSizeBytes() < content.getSizeBytes(),
  };
}

const loopSizes = new Map<string, number>();

/** A playable transport stream that repeats `clip` for about `durationSec`. */
export function createLoopedContent(
  clip: ClipName,
  durationSec: number,
  bitsPerSecond = 0,
): FileContent {
  const loopCount = Math.max(1, Math.round((durationSec * 1000) / CLIPS[clip].durationMs));
  let rendered: { loopIndex: number; data: Buffer } | undefined;

  function renderLoop(loopIndex: number): Buffer {
    const { slicesPerLoop, renderSlices } = createMultiplexer({ clip, sid: 1, bitsPerSecond });
    return renderSlices(loopIndex * slicesPerLoop, slicesPerLoop);
  }

  function getLoopBytes(): number {
    const key = `${clip}:${bitsPerSecond}`;
    const loopBytes = loopSizes.get(key) ?? renderLoop(0).length;
    loopSizes.set(key, loopBytes);
    return loopBytes;
  }

  return {
    getSizeBytes: () => loopCount * getLoopBytes(),
    read(offset, length) {
      const loopIndex = Math.floor(offset / getLoopBytes());
      if (rendered?.loopIndex !== loopIndex) rendered = { loopIndex, data: renderLoop(loopIndex) };
      const start = offset % getLoopBytes();
      return rendered.data.subarray(start, start + length);
    },
  };
}
