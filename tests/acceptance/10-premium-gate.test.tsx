import { screen, waitFor } from '@testing-library/react-native';

import { findCard, RECEIVER_MODES, selectTab } from '../support/channel-list';
import {
  launchMoviesWithPremium,
  requestDownload,
  waitUntilDownloaded,
} from '../support/downloads';
import { launchPlayerApp, pressButton } from '../support/player';
import { pressByRole } from '../support/press';

const PAYWALL_HEADING = 'Take your recordings with you';

it.each(RECEIVER_MODES)(
  'opens the Paywall and downloads once after the purchase in %s mode',
  async (mode) => {
    const { app, receiver } = await launchPlayerApp({ url: '/movies', receiver: { mode } });
    receiver.injectFault('file', { kind: 'stall', afterBytes: 1_600_000 });
    await requestDownload('Night of the Lynx');
    await screen.findByRole('heading', { name: PAYWALL_HEADING });
    expect(app.services.fileTransfer.requests).toEqual([]);

    await pressByRole('button', 'Buy');
    await findCard(/^Night of the Lynx, .*Downloading/);
    await selectTab('Downloads');

    expect(await screen.findByText(/^1\.6 of \d\.\d MB · \d\d%$/)).toBeOnTheScreen();
    expect(app.services.fileTransfer.requests).toHaveLength(1);
  },
);

it('downloads nothing when the Paywall is closed', async () => {
  await launchPlayerApp({ url: '/movies' });
  await requestDownload('Night of the Lynx');
  await screen.findByRole('heading', { name: PAYWALL_HEADING });

  await pressButton('Close');
  await selectTab('Downloads');

  expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
});

it('downloads although the notification permission is denied', async () => {
  const { app } = await launchMoviesWithPremium();
  app.services.notifications.grantsPermission = false;
  const requestPermission = jest.spyOn(app.services.notifications, 'requestPermission');

  await requestDownload('Night of the Lynx');

  await waitUntilDownloaded('Night of the Lynx');
  await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
});

it('shows both sizes when there is not enough storage', async () => {
  const { app } = await launchMoviesWithPremium();
  app.services.downloadStorage.setFreeSpaceBytes(1_000_000);

  await requestDownload('Night of the Lynx');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByText(/need \d\.\d MB with this one, and 1\.0 MB is free/)).toBeOnTheScreen();
});

it('says that the download starts on Wi-Fi', async () => {
  const { app } = await launchMoviesWithPremium();
  await findCard(/^Night of the Lynx, /);
  app.services.network.setNetworkType('cellular');

  await requestDownload('Night of the Lynx');

  expect(await screen.findByText('The download starts on Wi-Fi')).toBeOnTheScreen();
});
