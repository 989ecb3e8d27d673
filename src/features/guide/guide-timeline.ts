import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { EpgWindow } from '@/enigma2/types';

/** The ruler's interval, and the step in which cells are mounted. */
export const SLOT_MS = millisecondsInHour / 2;
export const HISTORY_MS = 3 * millisecondsInHour;
const WINDOW_MS = 3 * millisecondsInHour;
const DAY_COUNT = 7;
const TIMELINE_LIFETIME_MS = 12 * millisecondsInHour;

/**
 * The scrollable time. It is linear in Unix time, so a day on which the clocks change is 23 or 25
 * hours wide. Days and labels are in this device's time zone.
 */
export interface Timeline extends EpgWindow {
  dayStartsMs: number[];
}

export function createTimeline(nowMs: number): Timeline {
  const getDayStartMs = (dayIndex: number): number =>
    startOfDay(addDays(nowMs, dayIndex)).getTime();
  const midnightMs = getDayStartMs(0);
  // Counted from midnight, so that slots are on the half hour in zones such as UTC+5:45 too.
  const slotCount = Math.floor((nowMs - HISTORY_MS - midnightMs) / SLOT_MS);
  return {
    startMs: midnightMs + slotCount * SLOT_MS,
    endMs: getDayStartMs(DAY_COUNT),
    dayStartsMs: Array.from({ length: DAY_COUNT }, (_, dayIndex) => getDayStartMs(dayIndex)),
  };
}

/** False after a long time in the background, or when the receiver's clock was corrected. */
export function isTimelineCurrent({ startMs }: Timeline, nowMs: number): boolean {
  return startMs <= nowMs && nowMs < startMs + HISTORY_MS + TIMELINE_LIFETIME_MS;
}

/** The hours before the first midnight count as the first day. */
export function findDayStartMs({ dayStartsMs }: Timeline, timeMs: number): number | undefined {
  return dayStartsMs.filter((dayStartMs) => dayStartMs <= timeMs).at(-1) ?? dayStartsMs[0];
}

/** The same wall-clock time as `timeMs` on another day. */
export function moveToDay(timeMs: number, dayStartMs: number): number {
  return addDays(timeMs, differenceInCalendarDays(dayStartMs, timeMs)).getTime();
}

export function listSlotStarts({ startMs, endMs }: EpgWindow): number[] {
  const length = Math.ceil((endMs - startMs) / SLOT_MS);
  return Array.from({ length }, (_, slotIndex) => startMs + slotIndex * SLOT_MS);
}

/** The request windows that overlap `range`. They are aligned to Unix time: cache keys are stable. */
export function listWindows(range: EpgWindow): EpgWindow[] {
  const firstIndex = Math.floor(range.startMs / WINDOW_MS);
  const length = Math.ceil(range.endMs / WINDOW_MS) - firstIndex;
  return Array.from({ length }, (_, offset) => {
    const startMs = (firstIndex + offset) * WINDOW_MS;
    return { startMs, endMs: startMs + WINDOW_MS };
  });
}

export function overlaps(first: EpgWindow, second: EpgWindow): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}
