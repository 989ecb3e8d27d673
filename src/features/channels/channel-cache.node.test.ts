import { getServiceKey } from '@/enigma2/service-reference';
import type { Bouquet, Channel } from '@/enigma2/types';

import { openMigratedDatabase } from '../../../tests/support/migrated-database';
import { findCachedChannel, readChannelDirectory } from './channel-directory';
import { buildBouquetsQuery, buildChannelsQuery } from './channel-queries';
import { addRecentChannel, readRecentChannels } from './recent-channel-table';

const bouquet: Bouquet = {
  kind: 'tv',
  name: 'Favourites',
  reference: 'favourites',
  position: 0,
  numberOffset: 0,
};

function createChannel(sid: number, overrides: Partial<Channel> = {}): Channel {
  const serviceRef = `1:0:19:${sid}:1:1:C00000:0:0:0:`;
  return {
    serviceRef,
    serviceKey: getServiceKey(serviceRef),
    name: `Channel ${sid}`,
    kind: 'service',
    position: sid,
    channelNumber: sid,
    isRadio: false,
    piconPath: null,
    needsPiconLookup: false,
    ...overrides,
  };
}

async function openDatabase(channelLists: Record<string, Channel[]> = {}) {
  const database = await openMigratedDatabase();
  await database.exec(`
    INSERT INTO receivers
      (id, name, host, web_port, stream_port, use_https, stream_uses_https, stream_auth)
    VALUES ('home', 'Home', 'home', 80, 8001, 0, 0, 0), ('other', 'Other', 'other', 80, 8001, 0, 0, 0)`);
  await buildBouquetsQuery('tv').cache.write(database, 'home', { data: [bouquet], fetchedAtMs: 1 });
  for (const [reference, data] of Object.entries(channelLists)) {
    await buildChannelsQuery(reference).cache.write(database, 'home', { data, fetchedAtMs: 1 });
  }
  return database;
}

function listNames(entries: { channel: Channel }[]) {
  return entries.map(({ channel }) => channel.name);
}

describe('the list cache', () => {
  const { cache } = buildChannelsQuery('favourites');

  it('stores 10,000 channels with one statement', async () => {
    const database = await openDatabase();
    const run = jest.spyOn(database, 'run');
    const data = Array.from({ length: 10_000 }, (_, index) => createChannel(index));

    await cache.write(database, 'home', { data, fetchedAtMs: 5 });

    expect(run).toHaveBeenCalledTimes(1);
    expect(await cache.read(database, 'home')).toEqual({ data, fetchedAtMs: 5 });
  });

  it('keeps the lists of receivers apart', async () => {
    const database = await openDatabase({ favourites: [createChannel(1)] });

    expect(await cache.read(database, 'other')).toBeNull();
  });

  it('treats a document of another shape as not cached', async () => {
    const database = await openDatabase({ favourites: [createChannel(1)] });
    await database.run('UPDATE cached_lists SET list_json = ?', ['[{"title":"Channel 1"}]']);

    expect(await cache.read(database, 'home')).toBeNull();
  });
});

describe('the channel directory', () => {
  it('visits sub-bouquets that contain each other once, and omits markers', async () => {
    const database = await openDatabase({
      favourites: [createChannel(1), createChannel(2, { kind: 'bouquet', serviceRef: 'sport' })],
      sport: [
        createChannel(3, { kind: 'bouquet', serviceRef: 'favourites' }),
        createChannel(4, { kind: 'marker' }),
        createChannel(5),
      ],
    });

    expect(listNames(await readChannelDirectory(database, 'home'))).toEqual([
      'Channel 1',
      'Channel 5',
    ]);
  });

  it('omits a bouquet that the receiver no longer lists', async () => {
    const database = await openDatabase({ deleted: [createChannel(1)] });

    expect(await readChannelDirectory(database, 'home')).toEqual([]);
  });

  it('finds a channel by a reference with another name and letter case', async () => {
    const database = await openDatabase({ favourites: [createChannel(1), createChannel(2)] });

    const entry = await findCachedChannel(database, 'home', '1:0:19:2:1:1:c00000:0:0:0::Renamed');

    expect(entry).toMatchObject({
      channel: { name: 'Channel 2' },
      bouquet: { name: 'Favourites' },
    });
  });
});

describe('recent channels', () => {
  async function watchChannels(sids: number[]) {
    const database = await openDatabase();
    for (const sid of sids) {
      await addRecentChannel(database, 'home', { channel: createChannel(sid), bouquet });
    }
    return database;
  }

  it('move a channel that is watched again to the front', async () => {
    const database = await watchChannels([1, 2, 1]);

    expect(listNames(await readRecentChannels(database, 'home', 'tv'))).toEqual([
      'Channel 1',
      'Channel 2',
    ]);
  });

  it('keep the latest ten', async () => {
    const database = await watchChannels([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);

    const entries = await readRecentChannels(database, 'home', 'tv');

    expect(entries.map(({ channel }) => channel.channelNumber)).toEqual([
      11, 10, 9, 8, 7, 6, 5, 4, 3, 2,
    ]);
  });

  it.each([
    ['home', 'radio'],
    ['other', 'tv'],
  ] as const)('of another receiver or kind are not listed for %s, %s', async (receiverId, kind) => {
    const database = await watchChannels([1]);

    expect(await readRecentChannels(database, receiverId, kind)).toEqual([]);
  });
});
