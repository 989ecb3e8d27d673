import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { setAppState } from '../support/app-state';
import { describeOnPlatform } from '../support/platform';
import {
  firePan,
  launchAndPlay,
  launchPlayerApp,
  pressButton,
  waitForPlayback,
  waitForStreams,
} from '../support/player';

const CHANNEL = 'Aurora One HD';
const preferences = { backgroundAudio: false };

async function playLocalVideo() {
  const { app } = await launchPlayerApp({ url: '/downloads', preferences });
  app.services.filePicker.selectFile('Holiday.mp4');
  await pressButton('Local files');
  await waitForPlayback();
  return app.services.engines.system;
}

async function openSystemWindow({ pictureInPicture }) {
  await pressButton('Window');
  await waitFor(() => expect(pictureInPicture.isActive).toBe(true));
}

function getWindowStyle() {
  return getAnimatedStyle(screen.getByTestId('video-picture'));
}

it('keeps a local video playing in the system window on the home screen', async () => {
  const system = await playLocalVideo();

  await openSystemWindow(system);
  await setAppState('background');

  expect(system.engine.state.status).toBe('playing');
});

it('returns to the Player when the system window is expanded', async () => {
  const system = await playLocalVideo();
  await openSystemWindow(system);

  act(() => system.pictureInPicture.expandWindow());

  expect(await screen.findByRole('heading', { name: 'Holiday.mp4' })).toBeOnTheScreen();
  expect(system.engine.requests).toHaveLength(1);
});

it('points to the system settings when picture-in-picture is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const system = await playLocalVideo();
  system.pictureInPicture.isAllowed = false;

  await pressButton('Window');
  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: 'Holiday.mp4' })).toBeOnTheScreen();
});

describeOnPlatform('android', () => {
  it('keeps a channel playing, without controls, in the system window', async () => {
    const { app, engine } = await launchAndPlay(CHANNEL, { preferences });

    await openSystemWindow(app.services.engines.libVlc);
    await setAppState('background');

    expect(engine.state.status).toBe('playing');
    expect(screen.queryAllByRole('button')).toHaveLength(0);
  });

  it('releases the tuner when the system window is closed', async () => {
    const { app, receiver } = await launchAndPlay(CHANNEL);
    await openSystemWindow(app.services.engines.libVlc);

    act(() => app.services.engines.libVlc.pictureInPicture.closeWindow());

    await waitForStreams(receiver, []);
  });
});

describeOnPlatform('ios', () => {
  it('plays a channel in a window above the tabs without reopening it', async () => {
    const { app, engine } = await launchAndPlay(CHANNEL);

    await pressButton('Window');
    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
    await pressButton('Return to the player');

    expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
    expect(engine.requests).toHaveLength(1);
    expect(app.services.engines.libVlc.viewState.mountCount).toBe(1);
  });

  it('moves the in-app window no further than the margin of the screen', async () => {
    await launchAndPlay(CHANNEL);
    await pressButton('Window');
    await screen.findByRole('button', { name: 'Return to the player' });

    await firePan(
      'window-move-gesture',
      { translationX: 0, translationY: 0 },
      { translationX: -900, translationY: -900 },
    );

    await waitFor(() => expect(getWindowStyle()).toMatchObject({ left: 12, top: 12 }));
  });

  it('resizes the in-app window up to the width of the screen', async () => {
    await launchAndPlay(CHANNEL);
    await pressButton('Window');
    await screen.findByRole('button', { name: 'Return to the player' });

    await firePan('window-resize-gesture', { scale: 1 }, { scale: 4 });

    await waitFor(() => expect(getWindowStyle()).toMatchObject({ left: 12, width: 366 }));
  });

  it('releases the tuner when the in-app window is closed', async () => {
    const { receiver } = await launchAndPlay(CHANNEL);
    await pressButton('Window');

    await pressButton('Stop playback');

    await waitForStreams(receiver, []);
  });

  it('uses HLS for the system window and the original stream after it', async () => {
    const { app, engine } = await launchAndPlay(CHANNEL, { receiver: { hasHls: true } });
    const { system } = app.services.engines;

    await openSystemWindow(system);
    expect(system.engine.requests[0].url).toMatch(/stream\.m3u8/);
    act(() => system.pictureInPicture.expandWindow());

    await waitFor(() => expect(engine.state.status).toBe('playing'));
    expect(system.engine.state.status).toBe('stopped');
  });
});
