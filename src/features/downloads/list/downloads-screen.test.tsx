import { screen, waitFor } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { ScrollView } from 'react-native';

import { openNodeDatabase } from '../../../../dev/fakes/node-database';
import { findCard, selectTab } from '../../../../tests/support/channel-list';
import { FILM, launchQueue, STALL_BYTES } from '../../../../tests/support/download-queue';
import { pressButton, setWindowSize, waitForPlayback } from '../../../../tests/support/player';
import { pressByRole, pressElement } from '../../../../tests/support/press';
import { recordRenderedComponents } from '../../../../tests/support/rendered-components';
import { createTestApp } from '../../../../tests/support/test-app';

beforeEach(() => setWindowSize('phone'));
afterEach(() => jest.restoreAllMocks());

/** An app, not launched yet, with the finished download "Kept". */
async function createAppWithDownload() {
  const harness = await launchQueue();
  const id = await harness.enqueue(harness.addRecording('Kept', [FILM]));
  await harness.waitForDownload(id, { state: 'done' });
  return harness;
}

/** Opens the tab with "Film" stalled at 40%, "Second" waiting and "Kept" finished. */
async function launchWithQueue(prepare = async (_harness) => undefined) {
  const harness = await createAppWithDownload();
  await prepare(harness);
  harness.kill();
  await harness.enqueue(harness.addRecording('Film', [FILM]));
  await harness.enqueue(harness.addRecording('Second', [FILM]));
  harness.failNextTransfer({ kind: 'stall', afterBytes: STALL_BYTES });
  await harness.app.launch('/downloads');
  await screen.findByText('400 kB of 1.0 MB · 40%');
  return harness;
}

describe('without downloads', () => {
  it('says so', async () => {
    await (await createTestApp()).launch('/downloads');

    expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
  });

  it('plays a local file without a receiver', async () => {
    const app = await createTestApp();
    const { uri } = app.services.filePicker.selectFile('Holiday.mp4');
    await app.launch('/downloads');

    await pressButton('Local files');

    await waitFor(() =>
      expect(app.services.engines.system.engine.requests).toMatchObject([{ url: uri }]),
    );
  });

  it('offers Retry when the downloads cannot be read', async () => {
    const app = await createTestApp();
    const listing = jest
      .spyOn(app.services.downloadStorage, 'listFileNames')
      .mockRejectedValue(new Error('EIO'));
    await app.launch('/downloads');
    await screen.findByText('Your downloads could not be read');
    listing.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
  });
});

describe('a running download', () => {
  it('rerenders only its own progress lines', async () => {
    const { services } = await launchWithQueue();
    const { onProgress } = services.fileTransfer.requests.at(-1);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);

    const componentNames = recordRenderedComponents(() => onProgress(500_000));

    expect(componentNames).toEqual(['TransferDetails']);
    expect(screen.getByText('500 kB of 1.0 MB · 50%')).toBeOnTheScreen();
  });

  it('counts in the storage bar', async () => {
    await launchWithQueue();

    expect(await screen.findByText('1.4 MB downloaded')).toBeOnTheScreen();
  });

  it('pauses and resumes', async () => {
    await launchWithQueue();

    await pressButton('Pause: Film');
    await screen.findByText('Paused · 400 kB of 1.0 MB');
    await pressButton('Resume: Film');

    expect(await findCard(/^Film, .*Downloaded/)).toBeOnTheScreen();
  });

  it('says that it waits for Wi-Fi', async () => {
    const { services } = await launchWithQueue();

    services.network.setNetworkType('cellular');

    expect(await findCard(/^Film, Waiting for Wi-Fi$/)).toHaveTextContent(/400 kB of 1.0 MB/);
  });

  it('keeps the screen awake only while the tab is in view', async () => {
    const { services } = await launchWithQueue();
    expect(services.display.isKeptAwake()).toBe(true);

    await selectTab('Settings');

    await waitFor(() => expect(services.display.isKeptAwake()).toBe(false));
  });

  it('lets the screen sleep once the queue has finished', async () => {
    const { services, receiver } = await launchWithQueue();

    receiver.dropConnections();

    await findCard(/^Second, .*Downloaded/);
    await waitFor(() => expect(services.display.isKeptAwake()).toBe(false));
  });

  it('shows a notification until the setting is turned off', async () => {
    const { services } = await launchWithQueue(({ services }) =>
      services.notifications.requestPermission(),
    );
    await waitFor(() =>
      expect(services.notifications.visibleNotification).toMatchObject({
        title: 'Film',
        body: '400\u00a0kB of 1.0\u00a0MB · 40%',
      }),
    );

    await selectTab('Settings');
    await pressByRole('switch', /notification/i);

    await waitFor(() => expect(services.notifications.visibleNotification).toBeNull());
  });

  it('shows its error, and finishes on Retry', async () => {
    const harness = await launchWithQueue();
    harness.failNextTransfer({ kind: 'html' });
    harness.receiver.dropConnections();
    await screen.findByText('The file arrived incomplete');

    await pressButton('Retry: Film');

    expect(await findCard(/^Film, .*Downloaded/)).toBeOnTheScreen();
  });
});

it('cancels a waiting download', async () => {
  await launchWithQueue();

  await pressButton('Cancel download: Second');

  await waitFor(() => expect(screen.queryByText('Second')).not.toBeOnTheScreen());
});

it('scrolls to the top when its selected tab is pressed', async () => {
  await launchWithQueue();
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await selectTab('Downloads');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
});

describe('a finished download', () => {
  it('counts in the storage bar', async () => {
    const harness = await createAppWithDownload();
    harness.kill();
    harness.services.downloadStorage.setFreeSpaceBytes(41e9);

    await harness.app.launch('/downloads');

    expect(await screen.findByText('41 GB free')).toBeOnTheScreen();
    expect(screen.getByText('1.0 MB downloaded')).toBeOnTheScreen();
  });

  it('is deleted with its files after a confirmation', async () => {
    const harness = await createAppWithDownload();
    harness.kill();
    await harness.app.launch('/downloads');

    await pressButton('More options: Kept');
    await pressButton('Delete');
    await screen.findByText('Delete “Kept”?');
    await pressButton('Delete');

    await screen.findByText('No downloads yet');
    await waitFor(async () =>
      expect(await harness.services.downloadStorage.listFileNames()).toEqual([]),
    );
  });

  it('is labelled and plays after its receiver is deleted', async () => {
    const harness = await createAppWithDownload();
    await harness.receivers.deleteReceiver(harness.receiverId);
    harness.kill();
    await harness.app.launch('/downloads');

    await pressElement(() => findCard(/^Kept, .*1.0 MB · receiver removed$/));

    await waitForPlayback();
    expect(harness.services.engines.libVlc.engine.state.status).toBe('playing');
  });

  it('is listed again after a damaged database is reset', async () => {
    const { app, services, kill } = await createAppWithDownload();
    kill();
    await app.database.close();
    services.openDatabase = () => openNodeDatabase(services.databasePath);
    writeFileSync(services.databasePath, 'Not an SQLite file. '.repeat(100));
    await app.launch('/downloads');

    await pressButton('Reset app data');
    await pressButton('Reset');
    await selectTab('Downloads');

    expect(await findCard(/^Kept, Aurora One HD · 1 h, Downloaded/)).toBeOnTheScreen();
  });
});
