import { openMigratedDatabase } from '../../../tests/support/migrated-database';
import { buildGuideWindowQuery } from './guide-window-query';
import { readCachedEvents, writeGuideWindow } from './guide-window-table';

const HOUR_MS = 3_600_000;
let database;

beforeEach(async () => {
  database = await openMigratedDatabase();
  await database.exec('PRAGMA foreign_keys = OFF');
});
afterEach(() => database.close());

function createEvent(title, startHour, endHour) {
  return {
    eventId: 1,
    serviceRef: '1:0:1:1',
    serviceKey: 'aurora',
    title,
    shortDescription: '',
    longDescription: '',
    startMs: startHour * HOUR_MS,
    endMs: endHour * HOUR_MS,
  };
}

function getCache(startHour, bouquetRef = 'favourites') {
  const window = { startMs: startHour * HOUR_MS, endMs: (startHour + 3) * HOUR_MS };
  return buildGuideWindowQuery(bouquetRef, window).cache;
}

function storeWindow(
  startHour,
  { events = [], fetchedAtMs = 0, clockOffsetMs = 0, bouquetRef } = {},
) {
  const entry = { data: { events, clockOffsetMs }, fetchedAtMs };
  return getCache(startHour, bouquetRef).write(database, 'home', entry);
}

async function listStoredHours() {
  const rows = await database.all('SELECT start_ms FROM guide_windows ORDER BY start_ms');
  return rows.map((row) => row.start_ms / HOUR_MS);
}

describe('the guide cache', () => {
  it('returns a window as it was stored', async () => {
    const events = [createEvent(`L'été "100%"`, 0, 1)];
    await storeWindow(0, { events, fetchedAtMs: 7 });

    expect(await getCache(0).read(database, 'home')).toEqual({
      data: { events, clockOffsetMs: 0 },
      fetchedAtMs: 7,
    });
  });

  it('writes a window of 2,000 events with one statement', async () => {
    const run = jest.spyOn(database, 'run');
    const events = Array.from({ length: 2000 }, () => createEvent('News', 0, 1));
    const key = { receiverId: 'home', bouquetRef: 'all', window: { startMs: 0, endMs: 1 } };

    await writeGuideWindow(database, key, { data: { events, clockOffsetMs: 0 }, fetchedAtMs: 0 });

    expect(run).toHaveBeenCalledTimes(1);
  });

  it('treats a document of another shape as not cached', async () => {
    await storeWindow(0, { events: [{ title: 'News' }] });

    expect(await getCache(0).read(database, 'home')).toBeNull();
  });

  it('prunes windows that ended three hours ago on the receiver’s clock', async () => {
    await storeWindow(0);
    await storeWindow(3);

    await storeWindow(6, { fetchedAtMs: 100 * HOUR_MS, clockOffsetMs: -93 * HOUR_MS });

    expect(await listStoredHours()).toEqual([3, 6]);
  });

  it('prunes the least recently fetched windows beyond its limit', async () => {
    await Promise.all(
      Array.from({ length: 70 }, (_, index) => storeWindow(index * 3, { fetchedAtMs: index })),
    );

    await storeWindow(210, { fetchedAtMs: 70 });

    const hours = await listStoredHours();
    expect([hours.length, hours[0]]).toEqual([64, 21]);
  });

  it('lists each unfinished event of all bouquets once, in start order', async () => {
    const film = createEvent('Film', 2, 4);
    await storeWindow(3, { events: [film, createEvent('Late', 4, 6)], bouquetRef: 'films' });
    await storeWindow(0, { events: [createEvent('Early', 0, 2), film] });

    const events = await readCachedEvents(database, 'home', 2.5 * HOUR_MS);

    expect(events.map(({ title }) => title)).toEqual(['Film', 'Late']);
  });
});
