import { createBouquet, createChannel, createMarker, createSpacer } from './lineup/entries';
import { generateLineup } from './lineup/generated-lineup';
import { createResponseRenderer } from './render-response';
import { fetchJson, fetchPath, fetchText, startReceiver } from './test-support';

async function listServices(receiver, bouquetName, parameters = {}) {
  const sRef = receiver.getBouquet(bouquetName).reference;
  return (await fetchJson(receiver, '/api/getservices', { sRef, ...parameters })).services;
}

async function listEvents(receiver, endpoint, parameters) {
  return (await fetchJson(receiver, `/api/${endpoint}`, parameters)).events;
}

function createLineup(...entries) {
  return { tv: [createBouquet('Test', entries)], radio: [] };
}

describe('getservices', () => {
  it('counts spacers but not markers, and omits the spacers', async () => {
    const lineup = createLineup(
      createChannel({ name: 'First', sid: 1 }),
      ...[createSpacer(), createSpacer(), createSpacer(), createMarker('Header')],
      createChannel({ name: 'Second', sid: 2 }),
    );

    const services = await listServices(await startReceiver({ lineup }), 'Test');

    expect(services).toMatchObject([
      { servicename: 'First', pos: 1 },
      { servicename: 'Header', pos: 0 },
      { servicename: 'Second', pos: 5 },
    ]);
  });

  it('adds invisible entries for hidden=1', async () => {
    const services = await listServices(await startReceiver(), 'Entertainment', { hidden: 1 });

    expect(services.at(-1).servicereference).toBe('1:512:1:1029:3F2:1:C00000:0:0:0:');
  });

  it('continues the numbering from bouquet to bouquet', async () => {
    const { services } = await fetchJson(await startReceiver(), '/api/getservices');

    expect(services.slice(0, 2)).toMatchObject([{ startpos: 0 }, { startpos: 11 }]);
  });

  it('reports a picon that exists only under the channel name', async () => {
    const receiver = await startReceiver();

    const services = await listServices(receiver, 'News', { picon: 1 });

    expect(services.slice(4, 6)).toMatchObject([
      { picon: '/picon/Skywatch Weather.png' },
      { picon: '/images/default_picon.png' },
    ]);
  });

  it('serves every picon that it reports', async () => {
    const receiver = await startReceiver();
    const { tv, radio } = receiver.getOptions().lineup;
    const lists = [...tv, ...radio].map(({ name }) => listServices(receiver, name, { picon: 1 }));
    const paths = (await Promise.all(lists)).flat().map(({ picon }) => picon);

    const responses = await Promise.all(
      paths.filter((path) => path.startsWith('/picon/')).map((path) => fetchPath(receiver, path)),
    );

    expect(new Set(responses.map(({ headers }) => headers.get('content-type')))).toEqual(
      new Set(['image/png']),
    );
  });

  it('renders 10,000 channels without a socket', () => {
    const lineup = generateLineup(10_000);
    const url = `/api/getservices?sRef=${encodeURIComponent(lineup.tv[0].reference)}`;

    const { body } = createResponseRenderer({ lineup })(url);

    expect(JSON.parse(body.toString()).services).toHaveLength(10_000);
  });
});

describe('EPG', () => {
  it("has each channel's first programme on air at the start", async () => {
    const receiver = await startReceiver();
    const bRef = receiver.getBouquet('Favourites').reference;

    const events = await listEvents(receiver, 'epgnownext', { bRef });

    expect(events.slice(0, 3).map(({ title }) => title)).toEqual([
      'The Harbour Inspector',
      'The Night Desk',
      'Lakes of the High North',
    ]);
  });

  it('reads endTime as minutes', async () => {
    const events = [0, 1, 2].map((id) => ({
      id,
      title: 'Tom & Jo',
      startSec: 1_800_000_000 + id * 3600,
      durationSec: 3600,
    }));
    const channel = createChannel({ name: 'One', sid: 1, events });
    const receiver = await startReceiver({ lineup: createLineup(channel) });
    const parameters = { sRef: channel.reference, time: 1_800_000_600, endTime: 60 };

    expect(await listEvents(receiver, 'epgservice', parameters)).toMatchObject([
      { id: 0, title: 'Tom &amp; Jo' },
      { id: 1 },
    ]);
  });

  it('has a schedule without gaps or repeated IDs for more than seven days', async () => {
    const receiver = await startReceiver();
    const sRef = receiver.getChannel('Pippo Kids').reference;

    const events = await listEvents(receiver, 'epgservice', { sRef });

    const starts = events.map((event) => event.begin_timestamp);
    const ends = events.map((event) => event.begin_timestamp + event.duration_sec);
    expect(starts.slice(1)).toEqual(ends.slice(0, -1));
    expect(ends.at(-1) - starts[0]).toBeGreaterThan(7 * 86_400);
    expect(new Set(events.map(({ id }) => id)).size).toBe(events.length);
  });

  it.each([
    [
      'openwebif',
      '/api/epgservice',
      '"begin_timestamp": 0,\n   "duration_sec": 0,\n   "title": "N/A"',
    ],
    ['openwebif-old', '/api/epgservice', '"begin_timestamp": null'],
    ['openwebif-old', '/web/epgservice', '<e2eventstart>None</e2eventstart>'],
  ])('gives a service without EPG a row in %s at %s', async (mode, path, expected) => {
    const receiver = await startReceiver({ mode });
    const sRef = receiver.getChannel('Parliament Live').reference;

    expect(await fetchText(receiver, path, { sRef })).toContain(expected);
  });

  it('limits a search to 128 events', async () => {
    expect(await listEvents(await startReceiver(), 'epgsearch', { search: 'THE' })).toHaveLength(
      128,
    );
  });
});

describe('timers', () => {
  function addTimer(receiver, channelName) {
    const sRef = receiver.getChannel(channelName).reference;
    return fetchJson(receiver, '/api/timeraddbyeventid', { sRef, eventid: 20_000 });
  }

  it('reports a conflict when another transponder needs the only tuner', async () => {
    const receiver = await startReceiver({ tunerCount: 1 });
    await addTimer(receiver, 'Aurora One HD');

    expect(await addTimer(receiver, 'Farline News')).toEqual({
      result: false,
      message: 'Conflicting Timer(s) detected! Evening Briefing / The Harbour Inspector',
    });
    expect(await addTimer(receiver, 'Terra Wild HD')).toMatchObject({ result: true });
  });

  it('lists the file of a running timer without its extension', async () => {
    const receiver = await startReceiver();

    receiver.startRecording('Aurora One HD', '/media/hdd/movie/live.ts');

    expect((await fetchJson(receiver, '/api/timerlist')).timers).toMatchObject([
      { state: 2, filename: '/media/hdd/movie/live' },
    ]);
  });

  it('deletes a timer only by its exact begin and end', async () => {
    const receiver = await startReceiver();
    await addTimer(receiver, 'Aurora One HD');
    const [{ serviceref: sRef, begin, end }] = (await fetchJson(receiver, '/api/timerlist')).timers;

    await fetchPath(receiver, '/api/timerdelete', { sRef, begin: begin + 180, end });
    expect(receiver.getTimers()).toHaveLength(1);
    await fetchPath(receiver, '/api/timerdelete', { sRef, begin, end });
    expect(receiver.getTimers()).toEqual([]);
  });
});
