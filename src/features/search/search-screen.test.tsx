import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBouquet, createChannel } from '../../../dev/receiver/lineup/entries';
import { generateLineup } from '../../../dev/receiver/lineup/generated-lineup';
import {
  findCard,
  listChannelCards,
  RECEIVER_MODES,
  selectTab,
} from '../../../tests/support/channel-list';
import { START_TIME_MS } from '../../../tests/support/clock';
import { pressButton } from '../../../tests/support/player';
import { pressByRole, pressElement } from '../../../tests/support/press';
import { createAppWithReceiver, launchWithReceiver } from '../../../tests/support/receivers';

const url = '/search';

function createEventChannel(name: string, sid: number, title: string, startsInHours: number) {
  const startSec = START_TIME_MS / 1000 + startsInHours * 3600;
  return createChannel({ name, sid, events: [{ id: sid, title, startSec, durationSec: 3600 }] });
}

function findSearchField() {
  return screen.findByRole('searchbox', { name: 'Search' });
}

async function typeQuery(query: string) {
  fireEvent.changeText(await findSearchField(), query);
}

describe.each(RECEIVER_MODES)('search on a receiver in %s mode', (mode) => {
  const alpha = createChannel({ name: 'Alpha 2', sid: 1 });
  const south = createChannel({ name: 'Süd Fußball', sid: 2 });
  const nested = createChannel({ name: 'Nested', sid: 3 });
  const lineup = {
    tv: [
      createBouquet('Favourites', [alpha, south]),
      createBouquet('Regional', [
        createBouquet('Local', [nested]),
        createEventChannel('Gamma', 4, 'Zebra Crossing', 30),
        alpha,
      ]),
    ],
    radio: [],
  };

  it('finds a channel in a sub-bouquet of a bouquet that was never opened', async () => {
    await launchWithReceiver({ receiver: { mode, lineup }, url });

    await typeQuery('nest');

    expect(await findCard(/^Nested, channel/)).toBeOnTheScreen();
  });

  it('lists a channel once when it is in several bouquets', async () => {
    await launchWithReceiver({ receiver: { mode, lineup }, url });
    await typeQuery('nest');
    await findCard(/^Nested/);

    await typeQuery('alpha');

    await waitFor(() => expect(listChannelCards()).toEqual(['Alpha 2, channel 1']));
  });

  it('lists the channel with a number before the names that contain it', async () => {
    const tv = [createBouquet('Favourites', [alpha, south])];
    await launchWithReceiver({ receiver: { mode, lineup: { tv, radio: [] } }, url });

    await typeQuery('2');
    await findCard(/^Alpha 2/);

    expect(listChannelCards()).toEqual(['Süd Fußball, channel 2', 'Alpha 2, channel 1']);
  });

  it('finds cached channels offline, ignoring case and diacritics', async () => {
    const { app, receiver } = await launchWithReceiver({ receiver: { mode, lineup } });
    await findCard(/^Süd Fußball/);
    await app.terminate();
    await receiver.stop();
    await app.launch(url);

    await typeQuery('SUD fussball');

    expect(await findCard(/^Süd Fußball/)).toBeOnTheScreen();
    expect(await screen.findByText('Receiver not reachable')).toBeOnTheScreen();
  });

  it('finds a cached programme title offline', async () => {
    const { app, receiver } = await launchWithReceiver({ receiver: { mode } });
    await findCard(/^Aurora One HD, .*The Night Desk/);
    await app.terminate();
    await receiver.stop();
    await app.launch(url);

    await typeQuery('night desk');

    expect(await findCard(/^The Night Desk, Aurora One HD/)).toBeOnTheScreen();
  });

  it('finds a later programme on the receiver and opens its sheet', async () => {
    await launchWithReceiver({ receiver: { mode, lineup }, url });
    await typeQuery('zebra');

    await pressElement(() => findCard(/^Zebra Crossing, Gamma/));

    expect(await screen.findByRole('heading', { name: 'Zebra Crossing' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
  });

  it('sends one EPG search for a series of keystrokes', async () => {
    const { receiver } = await launchWithReceiver({ receiver: { mode, lineup }, url });
    const field = await findSearchField();

    fireEvent.changeText(field, 'ze');
    fireEvent.changeText(field, 'zeb');
    fireEvent.changeText(field, 'zebr ');
    await findCard(/^Zebra Crossing/);

    const searches = receiver.getRequests('epgsearch').map(({ parameters }) => parameters.search);
    expect(searches).toEqual(['zebr']);
  });

  it('keeps the channels and shows the error when the EPG search fails', async () => {
    const { app, receiver } = await createAppWithReceiver({ receiver: { mode, lineup } });
    receiver.injectFault('epgsearch', { kind: 'status', status: 500 });
    await app.launch(url);

    await typeQuery('alpha');

    expect(await screen.findByText(/500/)).toBeOnTheScreen();
    expect(await findCard(/^Alpha 2/)).toBeOnTheScreen();
  });

  it('finds a radio station under Radio', async () => {
    await launchWithReceiver({ receiver: { mode }, url });
    await typeQuery('cadenza');

    await selectTab('Radio · 1');

    expect(await findCard(/^Cadenza Classic/)).toBeOnTheScreen();
  });

  it('finds the channels of later bouquets when one is refused', async () => {
    const tv = [
      createBouquet('Favourites', [alpha]),
      createBouquet('Regional', [south]),
      createBouquet('Local', [nested]),
    ];
    const { receiver } = await launchWithReceiver({
      receiver: { mode, lineup: { tv, radio: [] } },
    });
    await findCard(/^Alpha 2/);
    // The first request lists the radio bouquets.
    receiver.injectFault('getservices', { kind: 'delay', delayMs: 0 }, { count: 1 });
    receiver.injectFault('getservices', { kind: 'status', status: 500 }, { count: 1 });
    await pressButton('Search');

    await typeQuery('nest');

    expect(await findCard(/^Nested/)).toBeOnTheScreen();
    expect(await screen.findByText('Receiver error 500')).toBeOnTheScreen();
  });

  it.each([
    ['a subdirectory', 'A Winter in Lisbon'],
    ['another location', 'Slow Rails'],
  ])('finds a recording in %s that was never opened', async (_name, title) => {
    await launchWithReceiver({ receiver: { mode }, url: '/search?kind=movies' });

    await typeQuery(title);

    expect(await findCard(new RegExp(`^${title},`))).toBeOnTheScreen();
  });

  it('finds a recording under Movies', async () => {
    await launchWithReceiver({ receiver: { mode }, url: '/search?kind=movies' });

    await typeQuery('50% grun');

    expect(await findCard(/^50% Grün \+ Co #2/)).toBeOnTheScreen();
  });

  it('says that nothing was found', async () => {
    await launchWithReceiver({ receiver: { mode, lineup }, url });

    await typeQuery('100% & more');

    expect(await screen.findByText('Nothing found for “100% & more”')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('returns to its idle state when the field is cleared', async () => {
    await launchWithReceiver({ url });
    await typeQuery('aurora');

    await pressByRole('button', 'Clear search');

    expect(await screen.findByText('Search channels and recordings')).toBeOnTheScreen();
  });

  it('leads from a tab without results to the tab that has some', async () => {
    await launchWithReceiver({ url });
    await typeQuery('cadenza');
    await screen.findByText('There are results under Radio.');

    await pressByRole('button', 'Show results');

    expect(await findCard(/^Cadenza Classic/)).toBeOnTheScreen();
  });

  it('says that there are more results than it lists', async () => {
    await launchWithReceiver({ receiver: { lineup: generateLineup(1000) }, url });

    await typeQuery('aurora');

    expect(await screen.findByText(/There are more results/)).toBeOnTheScreen();
  });

  it('finds the recordings of other directories when one is refused', async () => {
    const { app, receiver } = await createAppWithReceiver();
    receiver.injectFault('movielist', { kind: 'status', status: 500 }, { count: 1 });
    await app.launch('/search?kind=movies');

    await typeQuery('slow rails');

    expect(await findCard(/^Slow Rails,/)).toBeOnTheScreen();
  });

  it('closes with one Cancel after a double tap on Search', async () => {
    await launchWithReceiver();
    const searchButton = await screen.findByRole('button', { name: 'Search' });
    fireEvent.press(searchButton);
    fireEvent.press(searchButton);

    await pressButton('Cancel');

    expect(await findCard(/^Aurora One HD/)).toBeOnTheScreen();
  });

  it('requests no recordings outside the Movies tab', async () => {
    const { receiver } = await launchWithReceiver({ url });

    await typeQuery('harbour');
    await screen.findByText('Programmes');

    expect(receiver.getRequests('movielist')).toEqual([]);
  });
});
