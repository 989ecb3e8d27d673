import { createBouquet, createChannel } from '../../../dev/receiver/lineup/entries';
import { startClient } from '../../../tests/support/receiver-client';

const START_SEC = 4_000_000_000;
const createEvent = (id: number, title: string) => ({
  id,
  title,
  startSec: START_SEC + id * 3600,
  durationSec: 3600,
});
const channel = createChannel({
  name: 'One',
  sid: 1,
  events: [createEvent(1, 'Early'), createEvent(2, 'Grün & <Blau>'), createEvent(3, 'Late')],
});
const rival = createChannel({ name: 'Two', sid: 2, tsid: 7, events: [createEvent(2, 'Rival')] });
const bouquet = createBouquet('Test', [
  channel,
  rival,
  createChannel({ name: 'No EPG', sid: 3, events: [] }),
]);
const lineup = { tv: [bouquet], radio: [] };
const window = { startMs: (START_SEC + 7260) * 1000, endMs: (START_SEC + 9000) * 1000 };

describe.each(['openwebif', 'openwebif-old', 'dreambox'] as const)('%s', (mode) => {
  it('reads the current and the next event', async () => {
    const { client, receiver } = await startClient({ mode });
    const { entries } = await client.getNowNext(receiver.getBouquet('Favourites').reference);
    expect(entries[0]).toMatchObject({
      now: { title: 'The Harbour Inspector' },
      next: { title: 'The Night Desk' },
    });
  });

  it("reports how far the receiver's clock is ahead", async () => {
    const { client, receiver } = await startClient({ mode, clockOffsetSec: 7200 });
    const { clockOffsetMs } = await client.getNowNext(receiver.getBouquet('Favourites').reference);
    expect(Math.round(clockOffsetMs / 3_600_000)).toBe(2);
  });

  it("reads a bouquet's events in a window", async () => {
    const { client } = await startClient({ mode, lineup });
    const { events } = await client.getBouquetEpg(bouquet.reference, window);
    expect(events.map(({ title }) => title)).toEqual(['Grün & <Blau>', 'Rival']);
  });

  it("reads a service's events in a window", async () => {
    const { client } = await startClient({ mode, lineup });
    expect((await client.getServiceEpg(channel.reference, window)).events).toMatchObject([
      { eventId: 2, startMs: 4_000_007_200_000, endMs: 4_000_010_800_000 },
    ]);
  });

  it('searches titles for text as typed', async () => {
    const { client } = await startClient({ mode });
    const { events } = await client.searchEpg(' Harbour Inspector ');
    expect(events[0].title).toBe('The Harbour Inspector');
  });

  it('adds a timer for an event', async () => {
    const { client } = await startClient({ mode, lineup });
    await client.addEventTimer({ serviceRef: channel.reference, eventId: 2 });
    expect(await client.getTimers()).toMatchObject([
      { name: 'Grün & <Blau>', eventId: 2, state: 'waiting', isRecording: true },
    ]);
  });

  it('deletes a timer', async () => {
    const { client, receiver } = await startClient({ mode, lineup });
    await client.addEventTimer({ serviceRef: channel.reference, eventId: 2 });
    await client.deleteTimer((await client.getTimers())[0]);
    expect(receiver.getTimers()).toEqual([]);
  });

  it("passes on the receiver's conflict message", async () => {
    const { client } = await startClient({ mode, lineup, tunerCount: 1 });
    await client.addEventTimer({ serviceRef: channel.reference, eventId: 2 });
    await expect(
      client.addEventTimer({ serviceRef: rival.reference, eventId: 2 }),
    ).rejects.toMatchObject({
      kind: 'refused',
      receiverText: expect.stringMatching(/^Conflicting Timer/),
    });
  });
});
