import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { setAppState } from '../../../tests/support/app-state';
import { RECEIVER_MODES } from '../../../tests/support/channel-list';
import { advanceClock } from '../../../tests/support/clock';
import { describeOnPlatform } from '../../../tests/support/platform';
import {
  launchAndPlay,
  pressButton,
  pressCard,
  setWindowSize,
  swipeHorizontally,
  waitForPlayback,
  waitForStreams,
} from '../../../tests/support/player';

const CHANNEL = 'Aurora One HD';

describe('leaving', () => {
  it.each([
    ['the Back button', () => pressButton('Back')],
    ['the system Back action', () => act(async () => router.back())],
  ])('releases the tuner and the display after %s', async (_description, leavePlayer) => {
    const { app, receiver } = await launchAndPlay(CHANNEL);
    const { display } = app.services;
    expect([display.orientationLock, display.isKeptAwake()]).toEqual(['unlocked', true]);

    await leavePlayer();

    await waitForStreams(receiver, []);
    expect([display.orientationLock, display.isKeptAwake()]).toEqual(['default', false]);
    expect(router.canGoBack()).toBe(false);
  });

  it('hides the screen beneath the Player from screen readers', async () => {
    await launchAndPlay(CHANNEL);

    expect(screen.queryByRole('tab', { name: 'Settings' })).toBeNull();
    expect(screen.getByText('Settings', { hidden: true })).toBeOnTheScreen();
  });

  it('stops the radio when its receiver is deleted', async () => {
    const { receiver } = await launchAndPlay('Pulse FM', { url: '/radio' });
    await pressButton('Back');
    act(() => router.push('/receivers'));

    await pressButton('Options for Living room');
    await pressButton('Delete');
    await pressButton('Delete');

    await waitForStreams(receiver, []);
  });
});

describe('controls', () => {
  it('hides them after 4 s and shows them on a tap', async () => {
    await launchAndPlay(CHANNEL);

    await advanceClock(4000);
    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: 'Show controls' }));

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('keeps them under a screen reader', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    await launchAndPlay(CHANNEL);

    await advanceClock(5000);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('frees the tuner while paused, keeps the controls, and rejoins on Play', async () => {
    const { receiver } = await launchAndPlay(CHANNEL);

    await pressButton('Pause');
    await waitForStreams(receiver, []);
    await advanceClock(5000);
    fireEvent.press(screen.getByRole('button', { name: 'Play' }));

    await waitForStreams(receiver, [CHANNEL]);
  });

  it('keeps the stream and the view through rotation', async () => {
    const { app, engine } = await launchAndPlay(CHANNEL);

    await setWindowSize('landscapePhone');

    expect(screen.getByRole('button', { name: 'Channels' })).toBeOnTheScreen();
    expect(app.services.display.areSystemBarsHidden).toBe(true);
    expect(app.services.engines.libVlc.viewState.mountCount).toBe(1);
    expect(engine.requests).toHaveLength(1);
  });

  it('holds landscape between Full screen and Exit full screen', async () => {
    const { display } = (await launchAndPlay(CHANNEL)).app.services;

    await pressButton('Full screen');
    expect(display.orientationLock).toBe('landscape');
    await pressButton('Exit full screen');

    expect(display.orientationLock).toBe('unlocked');
  });
});

describe.each(RECEIVER_MODES)('everyday controls in %s mode', (mode) => {
  const options = { receiver: { mode } };

  it('zaps from the list below the video', async () => {
    const { receiver } = await launchAndPlay(CHANNEL, options);

    await pressCard('Farline News');

    await waitForStreams(receiver, ['Farline News']);
  });

  it('zaps from the channel panel in landscape', async () => {
    const { receiver } = await launchAndPlay(CHANNEL, options);
    await setWindowSize('landscapePhone');

    await pressButton('Channels');
    await pressCard('Farline News');

    await waitForStreams(receiver, ['Farline News']);
  });

  it('returns to the previous channel', async () => {
    const { receiver } = await launchAndPlay(CHANNEL, options);
    await pressCard('Farline News');

    await pressButton(`Return to ${CHANNEL}`);

    await waitForStreams(receiver, [CHANNEL]);
    expect(screen.getByRole('button', { name: 'Return to Farline News' })).toBeOnTheScreen();
  });

  it('zaps the TV on Play on TV and at no other time', async () => {
    const { receiver } = await launchAndPlay(CHANNEL, options);
    await swipeHorizontally('left');
    await waitForPlayback();
    expect(receiver.getRequests('zap')).toEqual([]);

    await pressButton('More options');
    await pressButton('Play on TV');

    expect(await screen.findByText('The TV now shows Terra Wild HD')).toBeOnTheScreen();
    expect(receiver.getOptions().tvReference).toBe(receiver.getChannel('Terra Wild HD').reference);
  });

  it('records the programme from its details', async () => {
    const { receiver } = await launchAndPlay(CHANNEL, options);

    await pressButton('More options');
    await pressButton('Programme details');
    await pressButton('Record');

    await waitFor(() =>
      expect(receiver.getTimers()).toMatchObject([{ name: 'The Harbour Inspector' }]),
    );
  });

  it('stops on the sleep timer while timers are suspended with the screen off', async () => {
    const { receiver, engine } = await launchAndPlay(CHANNEL, options);
    await pressButton('More options');
    await pressButton('Sleep timer');
    await pressButton('15 min');
    await setAppState('background');

    jest.setSystemTime(Date.now() + 15 * 60_000);
    act(() => engine.advanceTime(1000));

    await waitForStreams(receiver, []);
  });

  it('lists a channel that played as recently watched', async () => {
    await launchAndPlay(CHANNEL, options);

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: `Back to ${CHANNEL}` })).toBeOnTheScreen();
  });

  it('plays beside the list on a tablet and expands without reopening the stream', async () => {
    const { engine } = await launchAndPlay(CHANNEL, { ...options, windowSize: 'tablet' });
    expect(screen.getByRole('tab', { name: 'Favourites' })).toBeOnTheScreen();
    expect(await screen.findByText('Up next')).toBeOnTheScreen();

    await pressButton('Full screen');
    await pressButton('Back');

    expect(await screen.findByText('Up next')).toBeOnTheScreen();
    expect(engine.state.status).toBe('playing');
    expect(engine.requests).toHaveLength(1);
  });
});

describeOnPlatform('ios', () => {
  it('takes the video back from the in-app window into the tablet pane', async () => {
    const { engine } = await launchAndPlay(CHANNEL, { windowSize: 'tablet' });
    await pressButton('Window');

    await pressButton('Play here');

    expect(await screen.findByRole('button', { name: 'Full screen' })).toBeOnTheScreen();
    expect(engine.requests).toHaveLength(1);
  });
});

it('floats the video when a tablet becomes too narrow for the pane, and docks it again', async () => {
  const { engine } = await launchAndPlay(CHANNEL, { windowSize: 'tablet' });

  await setWindowSize('portraitTablet');
  expect(screen.getByRole('button', { name: 'Return to the player' })).toBeOnTheScreen();
  await setWindowSize('tablet');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Full screen' })).toBeOnTheScreen(),
  );
  expect(engine.requests).toHaveLength(1);
});
