import { Buffer } from 'node:buffer';

import type { ReceiverOptions } from '../options';
import { createBufferContent, createLoopedContent, type FileContent } from './file-content';
import type { FakeRecording } from './recording';

const SHORT_DURATION_SEC = 60;
const FULL_SIZE_BITS_PER_SECOND = 6_000_000;
const META_TICKS_PER_SECOND = 90_000;
const META_REFERENCE = '1:0:19:1001:3E9:1:C00000:0:0:0:';

export interface DiskFile {
  content: FileContent;
  modifiedSec: number;
}

/** Files by absolute path. */
export type Disk = Map<string, DiskFile>;

function createDefaultContent(recording: FakeRecording, isFullSize: boolean): FileContent {
  const clip = recording.title.length % 2 === 0 ? 'lake' : 'dunes';
  return isFullSize
    ? createLoopedContent(clip, recording.durationSec ?? 0, FULL_SIZE_BITS_PER_SECOND)
    : createLoopedContent(clip, SHORT_DURATION_SEC);
}

/** Enigma2 leaves the length and size at 0 until the recording has ended. */
function createMetaContent(recording: FakeRecording, parts: FileContent[]): FileContent {
  function renderMeta(): FileContent {
    const isRunning = parts.some((part) => part.isGrowing?.());
    const lengthTicks = (recording.durationSec ?? 0) * META_TICKS_PER_SECOND;
    const sizeBytes = parts.reduce((sum, part) => sum + part.getSizeBytes(), 0);
    const { title, description, startSec } = recording;
    const totals = isRunning ? [0, 0] : [lengthTicks, sizeBytes];
    const lines = [META_REFERENCE, title, description, startSec, '', ...totals, 'f:0', 188, 0];
    return createBufferContent(Buffer.from(`${lines.join('\n')}\n`));
  }
  return {
    getSizeBytes: () => renderMeta().getSizeBytes(),
    read: (offset, length) => renderMeta().read(offset, length),
  };
}

export function createDisk({ recordings, hasFullSizeRecordings }: ReceiverOptions): Disk {
  const disk: Disk = new Map();
  for (const recording of recordings) {
    const modifiedSec = recording.startSec + (recording.durationSec ?? 0);
    const firstPart = recording.content ?? createDefaultContent(recording, hasFullSizeRecordings);
    const parts = [firstPart, ...(recording.laterParts ?? [])];
    parts.forEach((content, index) => {
      const suffix = index === 0 ? '' : `.${String(index).padStart(3, '0')}`;
      disk.set(recording.path + suffix, { content, modifiedSec });
    });
    if (recording.path.endsWith('.ts')) {
      const content = createMetaContent(recording, parts);
      disk.set(`${recording.path}.meta`, { content, modifiedSec });
    }
  }
  return disk;
}

/** The modification time always advances, even for two writes within one second. */
export function writeDiskFile(
  disk: Disk,
  path: string,
  content: FileContent,
  nowSec: number,
): void {
  const previousSec = disk.get(path)?.modifiedSec ?? 0;
  disk.set(path, { content, modifiedSec: Math.max(nowSec, previousSec + 1) });
}
