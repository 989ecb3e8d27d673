import {
  createAlternatives,
  createBouquet,
  createChannel,
  createIptvChannel,
  createMarker,
  createSpacer,
  hideEntry,
} from '../../../dev/receiver/lineup/entries';
import { TEST_LOGIN } from '../../../dev/test-logins';
import { waitUntil } from '../../../tests/support/playback/wait-until';
import { startClient } from '../../../tests/support/receiver-client';
import { buildPiconResource } from '../web-urls';

const one = createChannel({ name: 'One', sid: 1, logo: 'farline-news' });
const two = createChannel({ name: 'Two', sid: 2 });

describe.each(['openwebif', 'openwebif-old', 'dreambox'] as const)('%s', (mode) => {
  async function listEntries(entries) {
    const bouquet = createBouquet('Test', entries);
    const lineup = { tv: [bouquet], radio: [] };
    const { client, receiver } = await startClient(
      { mode, lineup, webLogin: TEST_LOGIN },
      TEST_LOGIN,
    );
    return { client, receiver, channels: await client.getChannels(bouquet.reference) };
  }

  it('lists radio bouquets from their own root', async () => {
    const { client } = await startClient({ mode });
    expect(await client.getBouquets('radio')).toMatchObject([
      { kind: 'radio', name: 'Music stations', position: 0 },
      { kind: 'radio', name: 'Talk radio', position: 1 },
    ]);
  });

  it('omits a hidden bouquet', async () => {
    const tv = [hideEntry(createBouquet('Hidden', [one])), createBouquet('Shown', [two])];
    const { client } = await startClient({ mode, lineup: { tv, radio: [] } });
    expect(await client.getBouquets('tv')).toMatchObject([{ name: 'Shown' }]);
  });

  it('hides spacers but counts their numbers', async () => {
    const { channels } = await listEntries([
      one,
      createSpacer(),
      createSpacer(),
      createSpacer(),
      createMarker('Sport'),
      two,
    ]);
    expect(channels).toMatchObject([
      { name: 'One', channelNumber: 1, position: 0 },
      { name: 'Sport', kind: 'marker', channelNumber: null, position: 1 },
      { name: 'Two', channelNumber: 5, position: 2 },
    ]);
  });

  it('neither lists nor counts a hidden channel', async () => {
    const { channels } = await listEntries([hideEntry(one), two]);
    expect(channels).toMatchObject([{ name: 'Two', channelNumber: 1 }]);
  });

  it('tells groups, sub-bouquets and IPTV entries apart', async () => {
    const { channels } = await listEntries([
      createAlternatives('Group', [one]),
      createBouquet('Sub', [two]),
      createIptvChannel('Web', 'http://iptv.example/a'),
    ]);
    expect(channels.map(({ kind }) => kind)).toEqual(['alternatives', 'bouquet', 'iptv']);
  });

  it('lists the members of an alternatives group', async () => {
    const { client, channels } = await listEntries([createAlternatives('Group', [one, two])]);
    expect(await client.getChannels(channels[0].serviceRef)).toMatchObject([
      { name: 'One' },
      { name: 'Two' },
    ]);
  });

  it.each([
    ['its reference', one],
    ['its name', { ...one, name: 'News HD', piconFileName: 'News HD.png' }],
    ['its first member', createAlternatives('Group', [one, two])],
  ])('loads with credentials a picon named after %s', async (_, entry) => {
    const { client, channels } = await listEntries([entry]);
    const piconPath = channels[0].piconPath ?? (await client.findPiconPath(channels[0]));
    const { url, headers } = buildPiconResource(client.connection, piconPath);
    expect((await fetch(url, { headers })).headers.get('Content-Type')).toBe('image/png');
  });

  it('zaps the TV', async () => {
    const { client, receiver } = await listEntries([one, two]);
    await client.zap(two.reference);
    expect(receiver.getOptions().tvReference).toBe('1:0:19:2:3E9:1:C00000:0:0:0:');
  });

  it('marks only other transponders as untunable while a recording holds the one tuner', async () => {
    const distant = createChannel({ name: 'Distant', sid: 3, tsid: 7 });
    const bouquet = createBouquet('Test', [one, createMarker('More'), two, distant]);
    const { client, receiver } = await startClient({
      mode,
      tunerCount: 1,
      lineup: { tv: [bouquet], radio: [] },
    });
    receiver.startRecording('One');
    expect(await client.getUntunableServiceKeys(bouquet.reference, null)).toEqual([
      '1:0:19:3:7:1:C00000:0:0:0:',
    ]);
  });
});

it('searches only the directory of the first picon found', async () => {
  const { client, receiver } = await startClient({
    mode: 'dreambox',
    lineup: { tv: [createBouquet('Test', [one, two])], radio: [] },
  });
  await client.findPiconPath({ serviceRef: one.reference, name: 'One' });
  receiver.clearRequests();
  expect(await client.findPiconPath({ serviceRef: two.reference, name: 'Two' })).toBeNull();
  expect(receiver.requests).toHaveLength(4);
});

describe('after 30 picon lookups without a match', () => {
  async function startAfterMisses() {
    const setup = await startClient({ mode: 'dreambox' }, { family: 'dreambox' });
    // This channel has four file names.
    const findPicon = () => setup.client.findPiconPath({ serviceRef: two.reference, name: 'Two' });
    async function findPicons(count) {
      const piconPaths = [];
      while (piconPaths.length < count) piconPaths.push(await findPicon());
      return piconPaths;
    }
    await findPicons(30);
    setup.receiver.clearRequests();
    return { ...setup, findPicons };
  }

  it('searches for only one channel in twenty', async () => {
    const { receiver, findPicons } = await startAfterMisses();
    await findPicons(40);
    expect(receiver.requests).toHaveLength(32);
  });

  it('searches for every channel again once a sample has matched', async () => {
    const { receiver, findPicons } = await startAfterMisses();
    receiver.writeFile('/media/usb/picon/two.png', Buffer.from('picon'));
    const piconPaths = await findPicons(20);
    expect(piconPaths.slice(10)).toEqual(
      Array(10).fill('/file?file=%2Fmedia%2Fusb%2Fpicon%2Ftwo.png'),
    );
  });
});

it('answers a list request while picon lookups wait, two at a time', async () => {
  const { client, receiver } = await startClient({ mode: 'dreambox' }, { family: 'dreambox' });
  const controller = new AbortController();
  receiver.injectFault('file', { kind: 'timeout' });
  const lookups = Promise.allSettled(
    ['A', 'B', 'C', 'D', 'E'].map((name) =>
      client.findPiconPath({ serviceRef: one.reference, name }, controller),
    ),
  );
  await waitUntil(() => receiver.getRequests('file').length >= 2);
  await client.getBouquets('tv');
  controller.abort();
  await lookups;
  expect(receiver.getRequests('file')).toHaveLength(2);
});
