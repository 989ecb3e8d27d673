import type { Channel } from '@/enigma2/types';

/** Rows are mounted in steps of this many, with one step beyond the viewport on each side. */
export const ROWS_PER_STEP = 3;

export interface MountedRow {
  channel: Channel;
  top: number;
}

export function listMountedRows(
  channels: Channel[],
  stepIndex: number,
  viewportHeight: number,
  rowHeight: number,
): MountedRow[] {
  const startIndex = Math.max(0, (stepIndex - 1) * ROWS_PER_STEP);
  const endIndex = (stepIndex + 1) * ROWS_PER_STEP + Math.ceil(viewportHeight / rowHeight);
  return channels
    .slice(startIndex, endIndex)
    .map((channel, offset) => ({ channel, top: (startIndex + offset) * rowHeight }));
}
