import type { EpgEvent } from '@/enigma2/types';
import { formatDay, formatTimeRange } from '@/locales/format-date';

/** "Today, 20:15 – 21:45". */
export function describeAirTime({ startMs, endMs }: EpgEvent, nowMs: number): string {
  return `${formatDay(startMs, nowMs)}, ${formatTimeRange(startMs, endMs)}`;
}
