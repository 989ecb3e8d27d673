import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { savePosition } from '@/features/now-playing/saved-positions';

import { createRecording } from '../../../dev/receiver/recordings/recording';
import { pressAndroidBack } from '../../../tests/support/android-back';
import { findCard, pullToRefresh, RECEIVER_MODES } from '../../../tests/support/channel-list';
import { advanceClock } from '../../../tests/support/clock';
import { describeOnPlatform } from '../../../tests/support/platform';
import {
  launchAndPlay,
  pressButton,
  pressCard,
  selectOption,
  waitForPlayback,
} from '../../../tests/support/player';
import { pressByRole } from '../../../tests/support/press';
import { createAppWithReceiver, launchWithReceiver } from '../../../tests/support/receivers';

const url = '/movies';
const ROOT = '/media/hdd/movie/';
const START_SEC = Date.parse('2020-03-14T20:15:00+01:00') / 1000;

function createFilm(title, overrides = {}) {
  return createRecording({ path: `${ROOT}${title}.ts`, startSec: START_SEC, ...overrides });
}

function launchWithRecordings(recordings, mode = 'openwebif') {
  return launchWithReceiver({ url, receiver: { mode, recordings } });
}

function listTitles() {
  return screen
    .getAllByLabelText(/^More about /)
    .map((button) => button.props.accessibilityLabel.replace('More about ', ''));
}

async function launchWithPosition(positionMs) {
  const setup = await createAppWithReceiver({ receiver: { recordings: [createFilm('Dunes')] } });
  const sourceId = `${setup.receiverId}:${ROOT}Dunes.ts`;
  await savePosition(setup.app.database, { sourceId, positionMs, durationMs: 3_600_000 });
  await setup.app.launch(url);
  await findCard(/^Dunes,/);
  return setup;
}

describe.each(RECEIVER_MODES)('the Movies tab of a receiver in %s mode', (mode) => {
  it('shows the title, channel, duration, date and size', async () => {
    await launchWithRecordings(
      [createFilm('Dunes', { durationSec: 5400, listedSizeBytes: 4.1e9 })],
      mode,
    );

    expect(
      await findCard(/^Dunes, Aurora One HD · 1 h 30, 14 Mar 2020 · 4\.1 GB$/),
    ).toBeOnTheScreen();
  });

  it('leaves out unknown values', async () => {
    await launchWithRecordings(
      [createFilm('Dunes', { durationSec: null, listedSizeBytes: 0, startSec: 0 })],
      mode,
    );

    expect(await findCard(/^Dunes, Aurora One HD$/)).toBeOnTheScreen();
  });

  it("lists a subdirectory's own recordings", async () => {
    await launchWithRecordings([createFilm('Dunes'), createFilm('Komödien/Café')], mode);

    await pressButton('Open Komödien');

    await findCard(/^Café,/);
    expect(listTitles()).toEqual(['Café']);
  });

  it('opens another location', async () => {
    await launchWithReceiver({ url, receiver: { mode } });

    await pressButton('Open USB drive');

    expect(await findCard(/^Slow Rails,/)).toBeOnTheScreen();
  });

  it.each(['50% Grün + Co #2', 'Q&A: Ask the Gardener'])(
    'plays the file "%s.ts"',
    async (title) => {
      const { app } = await launchWithRecordings([createFilm(title)], mode);

      await pressButton(new RegExp(`^${title.slice(0, 3)}`));

      await waitForPlayback();
      expect(app.services.engines.libVlc.engine.state.status).toBe('playing');
    },
  );
});

it('returns to an ancestor through the breadcrumb', async () => {
  await launchWithRecordings([createFilm('Dunes'), createFilm('Series/Comedy/Pilot')]);
  await pressButton('Open Series');
  await pressButton('Open Comedy');

  await pressByRole('link', 'Hard disk');

  expect(await findCard(/^Dunes,/)).toBeOnTheScreen();
});

describeOnPlatform('android', () => {
  const recordings = [createFilm('Dunes'), createFilm('Series/Pilot')];

  it('opens the parent directory on Back', async () => {
    await launchWithRecordings(recordings);
    await pressButton('Open Series');
    await findCard(/^Pilot,/);

    await pressAndroidBack();

    expect(await findCard(/^Dunes,/)).toBeOnTheScreen();
  });

  it('stays in the subdirectory when Back closes the Player', async () => {
    await launchWithRecordings(recordings);
    await pressButton('Open Series');
    await pressCard('Pilot');
    await waitForPlayback();

    await pressAndroidBack();

    expect(await screen.findByRole('heading', { name: 'Series' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pause' })).not.toBeOnTheScreen();
  });
});

it('offers a new location after a refresh', async () => {
  const { receiver } = await launchWithReceiver({ url, receiver: { locations: [ROOT] } });
  await findCard(/^The Harbour Inspector,/);
  receiver.setOptions({ locations: [ROOT, '/media/usb/movie/'] });

  await pullToRefresh();

  expect(await screen.findByRole('button', { name: 'Open USB drive' })).toBeOnTheScreen();
});

it('shows each cached directory while the receiver is offline', async () => {
  const { app, receiver } = await launchWithRecordings([
    createFilm('Dunes'),
    createFilm('Series/Pilot'),
  ]);
  await pressButton('Open Series');
  await findCard(/^Pilot,/);
  await app.terminate();
  await receiver.stop();

  await app.launch(url);
  await pressButton('Open Series');

  expect(await findCard(/^Pilot,/)).toBeOnTheScreen();
  expect(await screen.findByText('Receiver not reachable')).toBeOnTheScreen();
});

it('explains an empty directory', async () => {
  await launchWithRecordings([]);

  expect(await screen.findByText('No recordings in this folder')).toBeOnTheScreen();
});

it('shows a new recording after a refresh', async () => {
  const { receiver } = await launchWithRecordings([createFilm('Dunes')]);
  await findCard(/^Dunes,/);
  receiver.setOptions({ recordings: [createFilm('Dunes'), createFilm('Lakes')] });

  await pullToRefresh();

  expect(await findCard(/^Lakes,/)).toBeOnTheScreen();
});

it("does not poll the list, which would keep the receiver's disk spinning", async () => {
  const { receiver } = await launchWithRecordings([createFilm('Dunes')]);
  await findCard(/^Dunes,/);

  await advanceClock(10 * 60_000);

  expect(receiver.getRequests('movielist')).toHaveLength(1);
});

it('shows the description in the details sheet', async () => {
  await launchWithRecordings([createFilm('Dunes', { longDescription: 'Sand, and more sand.' })]);

  await pressButton('More about Dunes');

  expect(await screen.findByText('Sand, and more sand.')).toBeOnTheScreen();
});

describe('sorting', () => {
  const recordings = [
    createFilm('Part 10', { startSec: START_SEC + 60, listedSizeBytes: 1e9 }),
    createFilm('Ärger', { startSec: START_SEC, listedSizeBytes: 2e9 }),
    createFilm('Part 2', { startSec: START_SEC + 120, listedSizeBytes: 3e9 }),
  ];

  it('starts with the newest', async () => {
    await launchWithRecordings(recordings);

    await waitFor(() => expect(listTitles()).toEqual(['Part 2', 'Part 10', 'Ärger']));
  });

  it.each([
    ['By title', ['Ärger', 'Part 2', 'Part 10']],
    ['Largest first', ['Part 2', 'Ärger', 'Part 10']],
  ])('follows the choice "%s"', async (choice, expected) => {
    await launchWithRecordings(recordings);

    await pressButton('Sort recordings');
    await selectOption(choice);

    await waitFor(() => expect(listTitles()).toEqual(expected));
  });
});

describe('Continue watching', () => {
  it('resumes from the saved position without asking', async () => {
    const { app } = await launchWithPosition(900_000);

    await pressButton('Continue Dunes · 45 min left');

    const { engine } = app.services.engines.libVlc;
    await waitFor(() => expect(Math.round(engine.state.positionMs / 1000)).toBe(900));
  });

  it('leaves out a recording that was watched to its end', async () => {
    await launchWithPosition(3_500_000);

    await findCard(/97% watched$/);

    expect(screen.queryByText('Continue watching')).not.toBeOnTheScreen();
  });

  it('shows a recording after the Player closes', async () => {
    const { engine } = await launchAndPlay('Dunes', {
      url,
      receiver: { recordings: [createFilm('Dunes')] },
    });
    act(() => engine.advanceTime(120_000));

    await pressButton('Back');

    expect(await findCard(/^Continue Dunes · 58 min left/)).toBeOnTheScreen();
  });

  it('drops a recording whose directory was deleted', async () => {
    const recordings = [createFilm('Dunes'), createFilm('Series/Pilot')];
    const { app, receiver, receiverId } = await createAppWithReceiver({ receiver: { recordings } });
    await savePosition(app.database, {
      sourceId: `${receiverId}:${ROOT}Series/Pilot.ts`,
      positionMs: 60_000,
      durationMs: 3_600_000,
    });
    await app.launch(url);
    await pressButton('Open Series');
    await findCard(/^Pilot,/);
    fireEvent.press(screen.getByRole('link', { name: 'Hard disk' }));
    await findCard(/^Continue Pilot/);
    receiver.setOptions({ recordings: [createFilm('Dunes')] });

    await pullToRefresh();

    await waitFor(() => expect(screen.queryByText('Continue watching')).not.toBeOnTheScreen());
  });
});

it('marks the recording that plays beside the list on a tablet', async () => {
  const recordings = [createFilm('Dunes'), createFilm('Fjords')];

  await launchAndPlay('Dunes', { url, receiver: { recordings }, windowSize: 'tablet' });

  expect(await findCard(/, Playing$/)).toHaveAccessibleName(/^Dunes,/);
});
