import { screen, waitFor } from '@testing-library/react-native';

import {
  createAlternatives,
  createBouquet,
  createChannel,
  createIptvChannel,
  createMarker,
  createSpacer,
  type LineupEntry,
} from '../../../dev/receiver/lineup/entries';
import {
  findCard,
  listChannelCards,
  pullToRefresh,
  RECEIVER_MODES,
  selectTab,
} from '../../../tests/support/channel-list';
import { advanceClock } from '../../../tests/support/clock';
import { launchAndPlay } from '../../../tests/support/player';
import { pressByRole, pressElement } from '../../../tests/support/press';
import { createAppWithReceiver, launchWithReceiver } from '../../../tests/support/receivers';

const alpha = createChannel({ name: 'Alpha', sid: 1 });
const beta = createChannel({ name: 'Beta', sid: 2 });

function createLineup(...entries: LineupEntry[]) {
  return { tv: [createBouquet('Favourites', entries)], radio: [] };
}

/** "News" ends `remainingSec` after `nowSec`; "Film" and "Talk" follow, an hour each. */
function createScheduledChannel(nowSec: number, remainingSec: number) {
  const endSec = Math.floor(nowSec) + remainingSec;
  const events = ['News', 'Film', 'Talk'].map((title, index) => ({
    id: index + 1,
    title,
    startSec: endSec + (index - 1) * 3600,
    durationSec: 3600,
  }));
  return createChannel({ name: 'Alpha', sid: 1, events });
}

describe.each(RECEIVER_MODES)('the channel list of a receiver in %s mode', (mode) => {
  it('shows the number, current event, time left and next event', async () => {
    await launchWithReceiver({ receiver: { mode } });

    expect(
      await findCard(
        /^Aurora One HD, channel 1, The Harbour Inspector, \d+ min left, next at \d\d:\d\d: The Night Desk$/,
      ),
    ).toBeOnTheScreen();
  });

  it('lists radio stations from the radio root', async () => {
    await launchWithReceiver({ receiver: { mode }, url: '/radio' });

    expect(await findCard(/^Pulse FM, channel 1/)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Music stations' })).toBeSelected();
  });

  it('hides spacers, which use numbers, and shows a marker as a header', async () => {
    const spacers = [createSpacer(), createSpacer(), createSpacer()];
    const lineup = createLineup(alpha, ...spacers, createMarker('Regional'), beta);
    await launchWithReceiver({ receiver: { mode, lineup } });
    await findCard(/^Beta/);

    expect(listChannelCards()).toEqual(['Alpha, channel 1', 'Beta, channel 5']);
    expect(screen.getByRole('heading', { name: 'Regional' })).toBeOnTheScreen();
  });

  it('shows an alternatives group as one row', async () => {
    const lineup = createLineup(createAlternatives('Gamma', [alpha, beta]));
    await launchWithReceiver({ receiver: { mode, lineup } });
    await findCard(/^Gamma/);

    expect(listChannelCards()).toEqual(['Gamma, channel 1']);
  });

  it('lists a channel twice when the bouquet repeats it', async () => {
    await launchWithReceiver({ receiver: { mode, lineup: createLineup(alpha, alpha) } });
    await findCard(/^Alpha, channel 2/);

    expect(listChannelCards()).toEqual(['Alpha, channel 1', 'Alpha, channel 2']);
  });

  it('opens a sub-bouquet', async () => {
    const lineup = createLineup(alpha, createBouquet('100% Sport & "More"', [beta]));
    await launchWithReceiver({ receiver: { mode, lineup } });

    await pressElement(() => findCard(/^100% Sport & "More", Bouquet$/));

    expect(await findCard(/^Beta, channel 1/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '100% Sport & "More"' })).toBeOnTheScreen();
  });

  it('explains an entry that needs a receiver plugin', async () => {
    const lineup = createLineup(createIptvChannel('Clips', 'yt://abc', 8193));
    await launchWithReceiver({ receiver: { mode, lineup } });

    await pressElement(() => findCard(/^Clips, channel 1, TV only$/));

    expect(await screen.findByText(/needs a plugin that runs on the receiver/)).toBeOnTheScreen();
  });

  it('shows channels while the EPG request is pending', async () => {
    const { app, receiver } = await createAppWithReceiver({ receiver: { mode } });
    receiver.injectFault('epgnownext', { kind: 'hold' });

    await app.launch();

    expect(await findCard(/^Aurora One HD, channel 1$/)).toBeOnTheScreen();
  });

  it('measures the time left on the receiver clock', async () => {
    const clockOffsetSec = -2 * 3600;
    const channel = createScheduledChannel(Date.now() / 1000 + clockOffsetSec, 30 * 60 - 10);

    await launchWithReceiver({ receiver: { mode, clockOffsetSec, lineup: createLineup(channel) } });

    expect(await findCard(/^Alpha, channel 1, News, 30 min left/)).toBeOnTheScreen();
  });

  it('moves to the next event when the current one ends, without the receiver', async () => {
    const lineup = createLineup(createScheduledChannel(Date.now() / 1000, 90));
    const { receiver } = await launchWithReceiver({ receiver: { mode, lineup } });
    await findCard(/^Alpha, channel 1, News/);
    receiver.injectFault('epgnownext', { kind: 'status', status: 500 });

    await advanceClock(110_000);

    expect(await findCard(/^Alpha, channel 1, Film, 60 min left$/)).toBeOnTheScreen();
  });

  it('loads the following event after the current one has ended', async () => {
    const lineup = createLineup(createScheduledChannel(Date.now() / 1000, 90));
    await launchWithReceiver({ receiver: { mode, lineup } });
    await findCard(/^Alpha, channel 1, News/);

    await advanceClock(97_000);

    expect(await findCard(/^Alpha, channel 1, Film, .*: Talk$/)).toBeOnTheScreen();
  });

  it('marks only the channels on another transponder while the single tuner records', async () => {
    const { app, receiver } = await createAppWithReceiver({ receiver: { mode, tunerCount: 1 } });
    receiver.startRecording('Terra Wild HD');

    await app.launch();

    expect(await findCard(/^Farline News, .*Tuner busy/)).toBeEnabled();
    expect(await findCard(/^Aurora One HD, .*min left/)).toBeOnTheScreen();
  });

  it('marks the playing channel', async () => {
    await launchAndPlay('Terra Wild HD', { receiver: { mode } });

    expect(await findCard(/^Terra Wild HD, channel 2, .*, Playing/)).toBeOnTheScreen();
  });

  it('shows new channels and bouquets after pull to refresh', async () => {
    const { receiver } = await launchWithReceiver({
      receiver: { mode, lineup: createLineup(alpha) },
    });
    await findCard(/^Alpha/);
    const tv = [createBouquet('Favourites', [beta]), createBouquet('Kids', [])];
    receiver.setOptions({ lineup: { tv, radio: [] } });

    await pullToRefresh();

    expect(await screen.findByRole('tab', { name: 'Kids' })).toBeOnTheScreen();
    expect(listChannelCards()).toEqual(['Beta, channel 1']);
  });

  it('shows cached channels without progress under the offline banner', async () => {
    const { app, receiver } = await launchWithReceiver({ receiver: { mode } });
    await findCard(/^Aurora One HD, .*min left/);
    await app.terminate();
    await receiver.stop();

    await app.launch();

    expect(await screen.findByText('Receiver not reachable')).toBeOnTheScreen();
    expect(await findCard(/^Aurora One HD, channel 1, The Harbour Inspector, next/)).toBeEnabled();
  });

  it('keeps the rows and shows the error when a refresh is refused', async () => {
    const { receiver } = await launchWithReceiver({ receiver: { mode } });
    await findCard(/^Aurora One HD/);
    receiver.injectFault('getservices', { kind: 'status', status: 500 });

    await pullToRefresh();

    expect(await screen.findByText(/500/)).toBeOnTheScreen();
    expect(listChannelCards()).toContain('Aurora One HD, channel 1');
  });

  it('loads the list on Retry after an error without a cache', async () => {
    const { app, receiver } = await createAppWithReceiver({ receiver: { mode } });
    receiver.injectFault('getservices', { kind: 'status', status: 500 }, { count: 1 });
    await app.launch();

    await pressByRole('button', 'Retry');

    expect(await findCard(/^Aurora One HD/)).toBeOnTheScreen();
  });

  it.each([
    ['/', createLineup(createMarker('Regional')), 'No channels in this bouquet'],
    ['/', { tv: [], radio: [] }, 'No TV bouquets'],
    ['/radio', createLineup(alpha), 'No radio stations'],
  ])('explains an empty list at %s (%#)', async (url, lineup, expectedTitle) => {
    await launchWithReceiver({ receiver: { mode, lineup }, url });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Refresh' })).toBeOnTheScreen();
  });
});

describe('the bouquet picker', () => {
  it('selects a bouquet from the sheet', async () => {
    await launchWithReceiver();
    await pressByRole('button', 'All bouquets');

    await pressByRole('radio', 'Kids');

    await waitFor(() => expect(screen.getByRole('tab', { name: 'Kids' })).toBeSelected());
  });

  it('remembers the bouquet across a restart', async () => {
    const { app } = await launchWithReceiver();
    await selectTab('Sport');
    await app.terminate();

    await app.launch();

    expect(await screen.findByRole('tab', { name: 'Sport' })).toBeSelected();
  });

  it('falls back to the first bouquet when the selected one was deleted', async () => {
    const tv = [createBouquet('Favourites', [alpha]), createBouquet('Sport', [beta])];
    const { receiver } = await launchWithReceiver({ receiver: { lineup: { tv, radio: [] } } });
    await selectTab('Sport');
    await findCard(/^Beta/);
    receiver.setOptions({ lineup: createLineup(alpha) });

    await pullToRefresh();

    expect(await findCard(/^Alpha/)).toBeOnTheScreen();
  });

  it('continues the numbers of the preceding bouquets, as the receiver does', async () => {
    const tv = [createBouquet('Favourites', [alpha, alpha]), createBouquet('Sport', [beta])];
    await launchWithReceiver({ receiver: { lineup: { tv, radio: [] } } });

    await selectTab('Sport');

    expect(await findCard(/^Beta, channel 3$/)).toBeOnTheScreen();
  });
});
