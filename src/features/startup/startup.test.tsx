import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';

import { openNodeDatabase } from '../../../dev/fakes/node-database';
import { TEST_LOGIN } from '../../../dev/test-logins';
import { findCard } from '../../../tests/support/channel-list';
import { pressByRole } from '../../../tests/support/press';
import { createAppWithReceiver } from '../../../tests/support/receivers';
import { createTestApp } from '../../../tests/support/test-app';

const DAMAGED_CONTENT =
  'This is not an SQLite file, although it is long enough for a header.'.repeat(9);

/** Lets the app open its database file itself, as on a phone. */
async function releaseDatabase(app) {
  await app.database.close();
  app.services.openDatabase = () => openNodeDatabase(app.services.databasePath);
}

async function launchWithDamagedDatabase() {
  const app = await createTestApp();
  await releaseDatabase(app);
  const intactContent = readFileSync(app.services.databasePath);
  writeFileSync(app.services.databasePath, DAMAGED_CONTENT);
  await app.launch();
  return { app, intactContent };
}

describe('a database that fails to open', () => {
  it('is explained', async () => {
    await launchWithDamagedDatabase();

    expect(await screen.findByText('Your data could not be opened')).toBeOnTheScreen();
  });

  it('opens on Retry once the cause is gone', async () => {
    const { app, intactContent } = await launchWithDamagedDatabase();
    writeFileSync(app.services.databasePath, intactContent);

    await pressByRole('button', 'Retry');

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('is replaced after a confirmed reset', async () => {
    await launchWithDamagedDatabase();

    await pressByRole('button', 'Reset app data');
    await pressByRole('button', 'Reset');

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('leaves no password in the keychain after a reset', async () => {
    const { app } = await createAppWithReceiver({ receiver: { webLogin: TEST_LOGIN } });
    await releaseDatabase(app);
    writeFileSync(app.services.databasePath, DAMAGED_CONTENT);
    await app.launch();

    await pressByRole('button', 'Reset app data');
    await pressByRole('button', 'Reset');

    await screen.findByRole('heading', { name: 'Add your receiver' });
    expect([...app.services.secretStorage.secrets.values()]).toEqual([]);
  });

  it('asks for an update when a later release wrote it', async () => {
    const app = await createTestApp();
    await app.database.exec('PRAGMA user_version = 999');

    await app.launch();

    expect(await screen.findByText(/newer version of Sidetuner/)).toBeOnTheScreen();
  });
});

it('offers the channels when a link has no screen', async () => {
  const app = await createTestApp();

  await app.launch('/no-such-screen');

  expect(await screen.findByRole('button', { name: 'Show channels' })).toBeOnTheScreen();
});

describe('a render error', () => {
  async function launchWithBrokenVideoView() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const setup = await createAppWithReceiver();
    const { libVlc } = setup.app.services.engines;
    const WorkingView = libVlc.View;
    libVlc.View = () => {
      throw new Error('Native view is missing');
    };
    await setup.app.launch();
    await screen.findByText('Something went wrong');
    libVlc.View = WorkingView;
    return setup;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('offers to start again', async () => {
    await launchWithBrokenVideoView();

    fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

    expect(await findCard(/^Aurora One HD, channel 1/)).toBeOnTheScreen();
  });

  it('is written to the diagnostics log', async () => {
    const { app } = await launchWithBrokenVideoView();

    await waitFor(async () =>
      expect(await app.database.all('SELECT message FROM diagnostics_entries')).toContainEqual({
        message: expect.stringContaining('Native view is missing'),
      }),
    );
  });
});

it('applies the default orientation lock on each launch', async () => {
  const app = await createTestApp();
  app.services.display.orientationLock = 'unlocked';

  await app.launch();

  expect(app.services.display.orientationLock).toBe('default');
});
