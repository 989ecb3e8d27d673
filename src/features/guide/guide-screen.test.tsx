import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createChannel } from '../../../dev/receiver/lineup/entries';
import { generateLineup } from '../../../dev/receiver/lineup/generated-lineup';
import { RECEIVER_MODES, selectTab } from '../../../tests/support/channel-list';
import {
  createLineup,
  findCell,
  getClockOffsetSec,
  listRequestedWindows,
  openCell,
  scrollGuide,
} from '../../../tests/support/guide';
import { pressButton } from '../../../tests/support/player';
import { pressByRole } from '../../../tests/support/press';
import { createAppWithReceiver, launchWithReceiver } from '../../../tests/support/receivers';
import { createTestApp } from '../../../tests/support/test-app';

const SUNDAY_EVENING = '2027-01-10T20:42:30+01:00';
const HIDDEN = { includeHiddenElements: true };

function setPhoneWindow(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

beforeEach(() => setPhoneWindow(1));

function launchGuide(receiverOptions, receiverTime = SUNDAY_EVENING) {
  const clockOffsetSec = getClockOffsetSec(receiverTime);
  return launchWithReceiver({ url: '/guide', receiver: { clockOffsetSec, ...receiverOptions } });
}

function createEvent(title, startTime, minutes) {
  return {
    id: title.length,
    title,
    startSec: Date.parse(startTime) / 1000,
    durationSec: minutes * 60,
  };
}

function createAuroraLineup(...events) {
  return createLineup(createChannel({ name: 'Aurora', sid: 1, events }));
}

function listCellLabels() {
  return screen.getAllByLabelText(/\d:\d\d – \d/).map((cell) => cell.props.accessibilityLabel);
}

function listMountedChannelNumbers() {
  return [...new Set(listCellLabels().map((label) => Number(/ (\d+), \d\d:/.exec(label)[1])))];
}

// Compares a number: on each failed attempt Jest would format the elements, which takes seconds.
function waitForNoCell(labelPattern) {
  return waitFor(() => expect(screen.queryAllByLabelText(labelPattern).length).toBe(0));
}

function waitForWindows() {
  return waitForNoCell(/^Loading,/);
}

describe.each(RECEIVER_MODES)('the guide of a receiver in %s mode', (mode) => {
  it('shows the running and the next events by the receiver’s clock', async () => {
    await launchGuide({ mode });

    await findCell(/^The Harbour Inspector, Aurora One HD, .*, on now$/);
    expect(await findCell(/^The Night Desk, Aurora One HD, [\d: –]+$/)).toBeOnTheScreen();
    expect(screen.getByText(/^20:4[23]$/, HIDDEN)).toBeOnTheScreen();
  });

  it('shows a gap between events as “No information”', async () => {
    const lineup = createAuroraLineup(
      createEvent('Film', '2027-01-10T17:00+01:00', 240),
      createEvent('Late film', '2027-01-10T21:30+01:00', 400),
    );
    await launchGuide({ mode, lineup });

    await openCell(/^No information, Aurora$/);

    expect(screen.getByRole('button', { name: 'Watch channel' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record' })).toBeNull();
  });

  it('shows an event’s description and plays its channel', async () => {
    const event = { ...createEvent('Film', '2027-01-10T20:00+01:00', 90), description: 'A & B' };
    await launchGuide({ mode, lineup: createAuroraLineup(event) });
    await openCell(/^Film, Aurora/);
    expect(screen.getByText('A & B')).toBeOnTheScreen();

    await pressButton('Watch channel');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('changes to a radio bouquet', async () => {
    await launchGuide({ mode });

    await pressButton('Favourites, change bouquet');
    await pressByRole('radio', 'Music stations');

    // The event spans two windows, and its cell is replaced when the earlier one loads last.
    await findCell(/^Evening Standards/);
    await waitForWindows();
    expect(await findCell(/^Evening Standards, Blue Hour Lounge, .*on now$/)).toBeOnTheScreen();
  });

  it('shows the cached windows after a restart while the receiver is offline', async () => {
    const lineup = createAuroraLineup(
      createEvent('Monday film', '2027-01-11T20:15+01:00', 90),
      createEvent('Film', '2027-01-10T20:15+01:00', 90),
    );
    const { app, receiver } = await launchGuide({ mode, lineup });
    await selectTab('Mon 11');
    await findCell(/^Monday film/);
    await app.terminate();
    await receiver.stop();

    await app.launch('/guide');
    await selectTab('Mon 11');

    expect(await findCell(/^Monday film/)).toBeOnTheScreen();
    expect(await screen.findByText('Receiver not reachable')).toBeOnTheScreen();
  });

  it('says that a bouquet has no guide data', async () => {
    await launchGuide({ mode, lineup: createAuroraLineup() });

    expect(await screen.findByText('No guide data')).toBeOnTheScreen();
  });

  describe('with 500 channels over 7 days', () => {
    // The test window is as high as 13 rows, and shows 77 minutes.
    it('mounts only the cells near the viewport', async () => {
      await launchGuide({ mode, lineup: generateLineup(500) });
      await findCell(/, Aurora 1, .*on now$/);
      await waitForWindows();

      expect(listMountedChannelNumbers()).toHaveLength(16);
      expect(listCellLabels().length).toBeLessThan(100);

      scrollGuide({ y: 300 * 67 });

      await findCell(/ 301, .*on now$/);
      const numbers = listMountedChannelNumbers();
      expect([numbers[0], numbers.at(-1)]).toEqual([298, 316]);
    });

    it('requests only the windows near the viewport', async () => {
      const { receiver } = await launchGuide({ mode, lineup: generateLineup(500) });
      await findCell(/, Aurora 1, .*on now$/);
      await waitForWindows();

      await selectTab('Sat 16');
      await waitForNoCell(/on now$/);
      await waitForWindows();

      expect(listRequestedWindows(receiver)).toEqual([
        '2027-01-10T18:00:00.000Z',
        '2027-01-10T21:00:00.000Z',
        '2027-01-16T18:00:00.000Z',
        '2027-01-16T21:00:00.000Z',
      ]);
      expect(receiver.getRequests('epgmulti')[0].parameters.endTime).toBe('180');
    });
  });
});

describe('the guide', () => {
  const lineup = createAuroraLineup(
    createEvent('Film', '2027-01-10T20:15+01:00', 90),
    createEvent('Monday film', '2027-01-11T20:15+01:00', 90),
  );

  it('opens on the bouquet of the TV tab', async () => {
    await launchWithReceiver();
    await selectTab('Sport');
    await screen.findByRole('tab', { name: 'Sport', selected: true });

    await pressButton('Guide');

    expect(await screen.findByRole('button', { name: 'Sport, change bouquet' })).toBeOnTheScreen();
  });

  it('selects the day that is scrolled to, and returns with Now', async () => {
    await launchGuide({ lineup });
    await findCell(/^Film/);

    scrollGuide({ x: 27 * 240 });
    await findCell(/^Monday film/);
    expect(screen.getByRole('tab', { name: 'Mon 11' })).toBeSelected();
    expect(screen.queryByLabelText(/^Film/)).toBeNull();

    await pressButton('Now');
    await findCell(/^Film/);
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('moves by an hour with the screen reader’s adjust gesture', async () => {
    await launchGuide({ lineup });
    const ruler = await screen.findByLabelText('Time shown');
    expect(ruler).toHaveAccessibilityValue({ text: '20:00' });

    fireEvent(ruler, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    await waitFor(() => expect(ruler).toHaveAccessibilityValue({ text: '21:00' }));
  });

  it.each([
    ['2027-03-28T01:20+01:00', ['00:30', '01:00', '03:00', '03:30', '04:00']],
    ['2027-10-31T01:20+02:00', ['00:30', '01:00', '02:00', '02:30', '02:00']],
  ])('labels the ruler at %s across the change of the clocks', async (time, expectedLabels) => {
    await launchGuide({ lineup: createAuroraLineup(createEvent('Night', time, 1)) }, time);

    await screen.findByLabelText('Time shown');

    const labels = screen.getAllByText(/^\d\d:[03]0$/, HIDDEN).map((text) => text.props.children);
    // The time pill replaces the label 01:30.
    expect(labels).toEqual(expectedLabels);
  });

  it('shows the cached current events while the windows load', async () => {
    const { app, receiver } = await createAppWithReceiver();
    receiver.injectFault('epgmulti', { kind: 'hold' });

    await app.launch('/guide');

    expect(await findCell(/^The Harbour Inspector, Aurora One HD, .*on now$/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Loading, Aurora One HD/)).not.toHaveLength(0);
  });

  it('marks a window that failed as not loaded, and loads it with Retry', async () => {
    const { receiver } = await launchGuide({ lineup });
    await findCell(/^Film/);
    const removeFault = receiver.injectFault('epgmulti', { kind: 'status', status: 500 });
    await selectTab('Mon 11');
    await findCell(/^Not loaded, Aurora$/);
    await waitForWindows();
    removeFault();

    await pressButton('Retry');

    expect(await findCell(/^Monday film/)).toBeOnTheScreen();
  });

  it('shows a changed schedule after a pull to refresh', async () => {
    const { receiver } = await launchGuide({ lineup });
    await findCell(/^Film/);
    await waitForWindows();
    receiver.setOptions({
      lineup: createAuroraLineup(createEvent('Special', '2027-01-10T20:15+01:00', 90)),
    });

    await act(() =>
      screen.getByTestId('guide-channel-scroll').props.refreshControl.props.onRefresh(),
    );

    expect(await findCell(/^Special/)).toBeOnTheScreen();
  });

  it.each([
    [1, 64],
    [2, 101],
  ])('at font scale %d has rows of %d points', async (fontScale, height) => {
    setPhoneWindow(fontScale);
    await launchGuide({ lineup });

    await findCell(/^Film/);

    expect(screen.getByLabelText('Aurora', HIDDEN)).toHaveStyle({ height });
  });

  it('shows the name of a channel only when it has no picon', async () => {
    await launchGuide();

    await findCell(/, Valley Local, .*on now$/);

    const getTile = (name) => within(screen.getByLabelText(name, HIDDEN));
    expect(getTile('Valley Local').getByText('Valley Local', HIDDEN)).toBeOnTheScreen();
    await waitFor(() =>
      expect(getTile('Aurora One HD').queryByText('Aurora One HD', HIDDEN)).not.toBeOnTheScreen(),
    );
  });

  it('asks for a receiver when there is none', async () => {
    const app = await createTestApp();

    await app.launch('/guide');

    expect(await screen.findByText('Add your receiver')).toBeOnTheScreen();
  });
});
