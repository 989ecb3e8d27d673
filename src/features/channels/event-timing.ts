import type { EpgEvent, NowNext } from '@/enigma2/types';

export interface Schedule {
  now: EpgEvent | null;
  upcoming: EpgEvent[];
}

/** Identifies an event across responses. Event IDs are reused, so the key has its start time. */
export function getEventKey({ serviceKey, startMs }: EpgEvent): string {
  return `${serviceKey}:${startMs}`;
}

export function isEventRunning({ startMs, endMs }: EpgEvent, nowMs: number): boolean {
  return startMs <= nowMs && nowMs < endMs;
}

/** The elapsed fraction of the event, from 0 to 1. */
export function getEventProgress(event: EpgEvent, nowMs: number): number {
  if (nowMs >= event.endMs) return 1;
  if (nowMs <= event.startMs) return 0;
  return (nowMs - event.startMs) / (event.endMs - event.startMs);
}

export function getRemainingSec(event: EpgEvent, nowMs: number): number {
  return Math.max(0, event.endMs - nowMs) / 1000;
}

export function listNowNextEvents(entry: NowNext | undefined): EpgEvent[] {
  return [entry?.now, entry?.next].filter((event) => event !== null && event !== undefined);
}

/** Splits `events`, which are in start order, at `nowMs`. Of overlapping events the later wins. */
export function getSchedule(events: EpgEvent[], nowMs: number): Schedule {
  const runningEvents = events.filter((event) => isEventRunning(event, nowMs));
  return {
    now: runningEvents.at(-1) ?? null,
    upcoming: events.filter((event) => event.startMs > nowMs),
  };
}
