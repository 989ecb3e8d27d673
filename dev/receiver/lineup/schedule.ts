import type { FakeEvent, LineupEntry } from './entries';
import type { Programme } from './programmes';
import { getSid } from './reference';

const GRID_SEC = 300;
const FIRST_EVENT_ID = 20_000;
const EVENT_ID_COUNT = 0x10000;

/** The first programme has run for up to half of its duration at `anchorSec`. */
function getOriginSec(
  entry: LineupEntry,
  [, durationMinutes]: Programme,
  anchorSec: number,
): number {
  const elapsedShare = [0.5, 0.25, 0.4, 0.15][getSid(entry.reference) % 4] ?? 0;
  const elapsedSec = Math.floor((durationMinutes * 60 * elapsedShare) / GRID_SEC) * GRID_SEC;
  return Math.floor(anchorSec / GRID_SEC) * GRID_SEC - elapsedSec;
}

/** The events of `entry` that overlap the interval from `fromSec` to `toSec`, both inclusive. */
export function listEvents(
  entry: LineupEntry,
  anchorSec: number,
  fromSec: number,
  toSec: number,
): FakeEvent[] {
  const events = entry.events ?? repeatProgrammes(entry, anchorSec, fromSec, toSec);
  return events.filter(
    ({ startSec, durationSec }) => startSec <= toSec && startSec + durationSec > fromSec,
  );
}

function repeatProgrammes(
  entry: LineupEntry,
  anchorSec: number,
  fromSec: number,
  toSec: number,
): FakeEvent[] {
  const programmes = entry.programmes ?? [];
  if (!programmes[0]) return [];
  const originSec = getOriginSec(entry, programmes[0], anchorSec);
  const cycleSec = programmes.reduce((sum, [, minutes]) => sum + minutes * 60, 0);
  const cycleIndex = Math.floor((fromSec - originSec) / cycleSec);
  const events: FakeEvent[] = [];
  let startSec = originSec + cycleIndex * cycleSec;
  let eventIndex = cycleIndex * programmes.length;
  while (startSec <= toSec) {
    for (const [title, minutes, description] of programmes) {
      events.push({
        id: (FIRST_EVENT_ID + eventIndex) & (EVENT_ID_COUNT - 1),
        startSec,
        durationSec: minutes * 60,
        title,
        description,
        longDescription: `${description}\u008aFirst shown on ${entry.name}. ${minutes} minutes.`,
      });
      startSec += minutes * 60;
      eventIndex += 1;
    }
  }
  return events;
}
