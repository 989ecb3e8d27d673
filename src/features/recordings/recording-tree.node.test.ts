import { openMigratedDatabase } from '../../../tests/support/migrated-database';
import { buildListingQuery, LOCATIONS_QUERY } from './recording-queries';
import { readCachedRecordings, RECORDING_CACHE_FILL } from './recording-tree';

function createDirectory(path) {
  return { name: path, path };
}

function createRecording(directory) {
  return {
    filePath: `${directory}film.ts`,
    directory,
    title: 'Film',
    channelName: null,
    shortDescription: '',
    longDescription: '',
    startedAtMs: null,
    durationSec: null,
    sizeBytes: null,
    watchedPercent: null,
  };
}

/** Caches one recording in each directory of `subdirectoriesByPath`. */
async function listCachedDirectories(locationPaths, subdirectoriesByPath) {
  const database = await openMigratedDatabase();
  await database.exec(`
    INSERT INTO receivers
      (id, name, host, web_port, stream_port, use_https, stream_uses_https, stream_auth)
    VALUES ('home', 'Home', 'home', 80, 8001, 0, 0, 0)`);
  const writeList = (query, data) => query.cache.write(database, 'home', { data, fetchedAtMs: 1 });
  await writeList(LOCATIONS_QUERY, locationPaths.map(createDirectory));
  for (const [path, subdirectories] of Object.entries(subdirectoriesByPath)) {
    await writeList(buildListingQuery(path), {
      directories: subdirectories.map(createDirectory),
      recordings: [createRecording(path)],
    });
  }
  return (await readCachedRecordings(database, 'home')).map(({ directory }) => directory);
}

describe('readCachedRecordings', () => {
  it('omits a location that the receiver no longer reports', async () => {
    const directories = await listCachedDirectories(['/nas/'], { '/nas/': [], '/usb/': [] });

    expect(directories).toEqual(['/nas/']);
  });

  it('visits directories that list each other once', async () => {
    const directories = await listCachedDirectories(['/nas/'], {
      '/nas/': ['/nas/series/'],
      '/nas/series/': ['/nas/'],
    });

    expect(directories).toEqual(['/nas/', '/nas/series/']);
  });
});

it('ends the cache fill of an endless tree after 300 directories', async () => {
  const loadList = jest
    .fn()
    .mockResolvedValue({ directories: [createDirectory('/nas/link/')] })
    .mockResolvedValueOnce([createDirectory('/nas/')]);

  await RECORDING_CACHE_FILL.loadLists(loadList);

  expect(loadList).toHaveBeenCalledTimes(301);
});
