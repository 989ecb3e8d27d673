import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { setAppState } from '../support/app-state';
import { launchAndPlay, pressButton, waitForStreams } from '../support/player';

const STATION = 'Blue Hour Lounge';

afterEach(() => jest.restoreAllMocks());

it('keeps playing on the lock screen, which shows the station and its logo', async () => {
  jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue('/cache/picon.png');
  const { app, receiver, engine } = await launchAndPlay(STATION, { url: '/radio' });

  await setAppState('background');

  await waitFor(() =>
    expect(app.services.mediaControls.state).toEqual({
      title: STATION,
      subtitle: 'Evening Standards',
      artworkUri: 'file:///cache/picon.png',
      isPlaying: true,
      timeline: null,
    }),
  );
  expect(engine.state.status).toBe('playing');
  await waitForStreams(receiver, [STATION]);
});

it('pauses and plays from the lock screen', async () => {
  const { app, receiver } = await launchAndPlay(STATION, { url: '/radio' });
  const { mediaControls } = app.services;
  await setAppState('background');

  act(() => mediaControls.sendCommand({ type: 'pause' }));
  await waitForStreams(receiver, []);
  expect(mediaControls.state?.isPlaying).toBe(false);

  act(() => mediaControls.sendCommand({ type: 'play' }));
  await waitForStreams(receiver, [STATION]);
});

it('stays silent in the background when background audio is off', async () => {
  const preferences = { backgroundAudio: false };
  const { app, receiver } = await launchAndPlay(STATION, { url: '/radio', preferences });

  await setAppState('background');
  act(() => app.services.mediaControls.sendCommand({ type: 'play' }));

  await waitForStreams(receiver, []);
  expect(app.services.mediaControls.state?.isPlaying).toBe(false);
});

it('continues in the mini player without reopening the stream', async () => {
  const { engine } = await launchAndPlay(STATION, { url: '/radio' });

  await pressButton('Back');
  await pressButton(`Open player: ${STATION}`);

  expect(await screen.findByRole('heading', { name: 'Evening Standards' })).toBeOnTheScreen();
  expect(engine.state.status).toBe('playing');
  expect(engine.requests).toHaveLength(1);
});

it('ends the stream and the lock-screen controls when the mini player is closed', async () => {
  const { app, receiver } = await launchAndPlay(STATION, { url: '/radio' });
  await pressButton('Back');

  await pressButton('Stop playback');

  await waitForStreams(receiver, []);
  expect(app.services.mediaControls.state).toBeNull();
});

it('offers Retry in the mini player after the stream has failed', async () => {
  const { receiver } = await launchAndPlay(STATION, { url: '/radio' });
  await pressButton('Back');
  const removeFault = receiver.injectFault('stream', { kind: 'status', status: 503 });
  receiver.dropStreams();
  await screen.findByText('Stream stopped');
  removeFault();

  await pressButton('Retry');

  await waitForStreams(receiver, [STATION]);
});
