import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openNodeDatabase } from '../../../dev/fakes/node-database';
import { findCard } from '../../../tests/support/channel-list';
import { createTestApp, startReceiver } from '../../../tests/support/test-app';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../tests/fixtures');
const DOWNLOAD_FILE_NAME = 'dc66d305-320d-4fa6-8a35-c8f8ff6bf79a.0.ts';

/** The receiver and the store are unreachable, so all that shows comes from the database. */
async function launchOnDatabase(version, url) {
  const [app, receiver] = await Promise.all([createTestApp(), startReceiver()]);
  receiver.injectFault('*', { kind: 'timeout' });
  await app.services.billing.setMode('timeout');

  const database = await openNodeDatabase(':memory:');
  await database.exec(
    readFileSync(path.join(FIXTURE_DIRECTORY, `database-${version}.sql`), 'utf8'),
  );
  await database.run('UPDATE receivers SET web_port = ?, stream_port = ?', [
    receiver.webPort,
    receiver.streamPort,
  ]);
  app.services.openDatabase = async () => database;
  await app.services.downloadStorage.writeTextFile(DOWNLOAD_FILE_NAME, 'data');
  await app.launch(url);
}

describe.each(['1.0.0'])('the database of release %s', (version) => {
  it.each([
    ['the receiver', '/', /^Living room, /],
    ['the cached channels', '/', /^Alpha, channel 1/],
    ['the resume position', '/movies', /^Continue Dunes · 45 min left/],
    ['the download', '/movies', /^Dunes, .*Downloaded/],
    ['the settings', '/settings', /^Seek step.*60 s/],
  ])('keeps %s', async (_content, url, labelPattern) => {
    await launchOnDatabase(version, url);

    expect(await findCard(labelPattern)).toBeOnTheScreen();
  });

  it('keeps Premium', async () => {
    await launchOnDatabase(version, '/settings');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });
});
