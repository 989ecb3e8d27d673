import { getNowNextIntervalMs } from './channel-queries';
import { getEventProgress, getRemainingSec, getSchedule } from './event-timing';

const MINUTE_MS = 60_000;

function createEvent(title: string, startMinute: number, endMinute: number) {
  return {
    eventId: 1,
    serviceRef: '1:0:19:1:1:1:C00000:0:0:0:',
    serviceKey: 'key',
    title,
    shortDescription: '',
    longDescription: '',
    startMs: startMinute * MINUTE_MS,
    endMs: endMinute * MINUTE_MS,
  };
}

describe('getSchedule', () => {
  const events = [createEvent('News', 10, 20), createEvent('Film', 20, 50)];

  it.each([
    [5, undefined, ['News', 'Film']],
    [10, 'News', ['Film']],
    [20, 'Film', []],
    [50, undefined, []],
  ])('at minute %i has %s on air and %j upcoming', (minute, nowTitle, upcomingTitles) => {
    const { now, upcoming } = getSchedule(events, minute * MINUTE_MS);

    expect(now?.title).toBe(nowTitle);
    expect(upcoming.map(({ title }) => title)).toEqual(upcomingTitles);
  });

  it('prefers the later of two overlapping events', () => {
    const overlappingEvents = [createEvent('News', 10, 25), createEvent('Film', 20, 50)];

    expect(getSchedule(overlappingEvents, 22 * MINUTE_MS).now?.title).toBe('Film');
  });
});

describe('event progress', () => {
  it.each([
    [0, 0, 3000],
    [20, 0.25, 1800],
    [60, 1, 0],
  ])('at minute %i is %d with %i s remaining', (minute, progress, remainingSec) => {
    const event = createEvent('Film', 10, 50);

    expect(getEventProgress(event, minute * MINUTE_MS)).toBe(progress);
    expect(getRemainingSec(event, minute * MINUTE_MS)).toBe(remainingSec);
  });

  it('is complete for an event without duration', () => {
    expect(getEventProgress(createEvent('Ident', 10, 10), 10 * MINUTE_MS)).toBe(1);
  });
});

describe('getNowNextIntervalMs', () => {
  it.each([
    ['lasts until the first event ends', 104, 0, 4],
    ['follows the receiver clock', 104, 1, 3],
    ['is at least a minute', 90, 0, 1],
    ['is at most ten minutes', 200, 0, 10],
  ])('%s', (_name, endMinute, clockOffsetMinutes, expectedMinutes) => {
    const entries = [createEvent('Film', 0, 300), createEvent('News', 0, endMinute)].map((now) => ({
      serviceKey: 'key',
      now,
      next: null,
    }));
    const data = { entries, clockOffsetMs: clockOffsetMinutes * MINUTE_MS };

    expect(getNowNextIntervalMs({ data, fetchedAtMs: 100 * MINUTE_MS })).toBe(
      expectedMinutes * MINUTE_MS,
    );
  });
});
