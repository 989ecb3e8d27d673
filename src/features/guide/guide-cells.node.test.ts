import { buildGuideCells, indexEventsByService } from './guide-cells';

function createWindow(startMs, endMs, events, status = 'ready') {
  const eventsByService = indexEventsByService(
    events.map(([title, startMs, endMs]) => ({ serviceKey: 'aurora', title, startMs, endMs })),
  );
  return { startMs, endMs, status, eventsByService };
}

function describeCells(...windows) {
  return buildGuideCells('aurora', windows)
    .map(({ event, status, startMs, endMs }) => `${event?.title ?? status} ${startMs}-${endMs}`)
    .join(', ');
}

describe('buildGuideCells', () => {
  it.each([
    [
      'fills the time around events with gaps',
      [
        ['A', 2, 4],
        ['B', 6, 8],
      ],
      'ready 0-2, A 2-4, ready 4-6, B 6-8, ready 8-10',
    ],
    [
      'clips events to the window',
      [
        ['A', -5, 4],
        ['B', 4, 30],
      ],
      'A 0-4, B 4-10',
    ],
    [
      'orders events by their start',
      [
        ['B', 5, 10],
        ['A', 0, 5],
      ],
      'A 0-5, B 5-10',
    ],
    [
      'ends an event where the next starts',
      [
        ['A', 0, 8],
        ['B', 5, 10],
      ],
      'A 0-5, B 5-10',
    ],
    [
      'shows a repeated event once',
      [
        ['A', 0, 10],
        ['A', 0, 10],
      ],
      'A 0-10',
    ],
    [
      'ignores an event without duration',
      [
        ['A', 0, 10],
        ['B', 5, 5],
      ],
      'A 0-10',
    ],
    [
      'ignores events outside the window',
      [
        ['A', -9, -1],
        ['B', 10, 12],
      ],
      'ready 0-10',
    ],
  ])('%s', (_name, events, expectedCells) => {
    expect(describeCells(createWindow(0, 10, events))).toBe(expectedCells);
  });

  it('joins an event that spans two windows', () => {
    const events = [['A', 0, 20]];

    expect(describeCells(createWindow(0, 10, events), createWindow(10, 20, events))).toBe('A 0-20');
  });

  it('keeps an outdated window from covering the events of its neighbour', () => {
    const outdatedWindow = createWindow(0, 10, [['Film', 0, 20]]);
    const currentWindow = createWindow(10, 20, [['Special', 10, 20]]);

    expect(describeCells(outdatedWindow, currentWindow)).toBe('Film 0-10, Special 10-20');
  });

  it('tells a gap from time that is not loaded', () => {
    const cells = describeCells(createWindow(0, 10, []), createWindow(10, 20, [], 'failed'));

    expect(cells).toBe('ready 0-10, failed 10-20');
  });
});
