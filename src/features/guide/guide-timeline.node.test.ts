import {
  createTimeline,
  findDayStartMs,
  isTimelineCurrent,
  listWindows,
  moveToDay,
} from './guide-timeline';

const HOUR_MS = 3_600_000;
const toIso = (timeMs) => new Date(timeMs).toISOString();

// Tests run in Europe/Berlin, where the clocks change on 28 March and 31 October 2027.
describe('createTimeline', () => {
  it('runs from three hours ago, on the half hour, to the end of the seventh day', () => {
    const { startMs, endMs } = createTimeline(Date.parse('2027-01-10T20:42+01:00'));

    expect([startMs, endMs].map(toIso)).toEqual([
      '2027-01-10T16:30:00.000Z',
      '2027-01-16T23:00:00.000Z',
    ]);
  });

  it.each([
    ['2027-03-27T12:00+01:00', [24, 23, 24]],
    ['2027-10-30T12:00+02:00', [24, 25, 24]],
  ])('from %s has days of %j hours', (now, expectedHours) => {
    const { dayStartsMs } = createTimeline(Date.parse(now));

    const hours = [0, 1, 2].map((index) => (dayStartsMs[index + 1] - dayStartsMs[index]) / HOUR_MS);
    expect(hours).toEqual(expectedHours);
  });
});

describe('findDayStartMs', () => {
  it.each([
    ['2027-10-29T22:00+02:00', '2027-10-29T22:00:00.000Z'],
    ['2027-10-31T23:30+01:00', '2027-10-30T22:00:00.000Z'],
    ['2027-11-01T00:00+01:00', '2027-10-31T23:00:00.000Z'],
  ])('assigns %s to the day that starts at %s', (time, expectedStart) => {
    const timeline = createTimeline(Date.parse('2027-10-30T00:30+02:00'));

    expect(toIso(findDayStartMs(timeline, Date.parse(time)))).toBe(expectedStart);
  });
});

describe('moveToDay', () => {
  it.each([
    ['2027-03-27T20:00+01:00', '2027-03-28T00:00+01:00', '2027-03-28T18:00:00.000Z'],
    ['2027-10-30T20:00+02:00', '2027-10-31T00:00+02:00', '2027-10-31T19:00:00.000Z'],
    ['2027-03-27T02:30+01:00', '2027-03-28T00:00+01:00', '2027-03-28T01:30:00.000Z'],
  ])('moves %s to the day of %s as %s', (time, dayStart, expectedTime) => {
    expect(toIso(moveToDay(Date.parse(time), Date.parse(dayStart)))).toBe(expectedTime);
  });
});

describe('isTimelineCurrent', () => {
  it.each([
    ['2027-01-11T01:00+01:00', true],
    ['2027-01-11T09:00+01:00', false],
    ['2027-01-10T15:00+01:00', false],
  ])('at %s is %s for a timeline of 20:42', (now, expected) => {
    const timeline = createTimeline(Date.parse('2027-01-10T20:42+01:00'));

    expect(isTimelineCurrent(timeline, Date.parse(now))).toBe(expected);
  });
});

describe('listWindows', () => {
  it('lists only the three-hour windows that the range overlaps', () => {
    const range = {
      startMs: Date.parse('2027-01-10T17:30Z'),
      endMs: Date.parse('2027-01-10T21:00Z'),
    };

    expect(listWindows(range).map(({ startMs }) => toIso(startMs))).toEqual([
      '2027-01-10T15:00:00.000Z',
      '2027-01-10T18:00:00.000Z',
    ]);
  });
});
