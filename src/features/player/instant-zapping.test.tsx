import { act, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../tests/support/app-state';
import {
  launchAndPlay,
  launchPlayerApp,
  pressCard,
  swipeHorizontally,
  waitForPlayback,
  waitForStreams,
} from '../../../tests/support/player';
import { getPlainAddress } from '../../../tests/support/receivers';
import { startReceiver } from '../../../tests/support/test-app';

const CHANNEL = 'Aurora One HD';
const preferences = { instantZapping: true };

/** The next channel is on another transponder. Returns the requests of the standby engine. */
async function playAndListPreloads(app) {
  await pressCard('Terra Wild HD');
  await waitForPlayback();
  // The overlay outlasts the decision to preload.
  await waitFor(() =>
    expect(screen.queryByLabelText('Now playing: Terra Wild HD')).not.toBeOnTheScreen(),
  );
  return app.services.engines.standbyLibVlc.engine.requests;
}

it('swaps to the muted preload on a swipe, without a new request', async () => {
  const { app, receiver, engine } = await launchAndPlay(CHANNEL, { preferences });
  const standby = app.services.engines.standbyLibVlc.engine;
  await waitFor(() => expect(standby.state).toMatchObject({ status: 'playing', isMuted: true }));

  await swipeHorizontally('left');

  await waitForStreams(receiver, ['Terra Wild HD', 'Farline News']);
  expect(standby.state.isMuted).toBe(false);
  expect([standby.requests.length, engine.state.isMuted]).toEqual([1, true]);
});

it('preloads in the direction of the last swipe', async () => {
  const { receiver } = await launchAndPlay('Farline News', { preferences });

  await swipeHorizontally('right');

  await waitForStreams(receiver, ['Terra Wild HD', CHANNEL]);
});

it('drops the preload in the background', async () => {
  const { receiver } = await launchAndPlay(CHANNEL, { preferences });
  await waitForStreams(receiver, [CHANNEL, 'Terra Wild HD']);

  await setAppState('background');

  await waitForStreams(receiver, [CHANNEL]);
});

it('preloads a channel of the same transponder with a single tuner', async () => {
  const { receiver } = await launchAndPlay(CHANNEL, { preferences, receiver: { tunerCount: 1 } });

  await waitForStreams(receiver, [CHANNEL, 'Terra Wild HD']);
});

describe('opens no second stream', () => {
  it.each([
    ['the setting is off', { preferences: { instantZapping: false } }],
    ['only one tuner is idle', { receiver: { tunerCount: 2 } }],
    [
      'the stream is transcoded',
      {
        preferences: { ...preferences, homeQuality: 'low' },
        receiver: { tunerCount: 4, transcoding: 'in-process' },
      },
    ],
  ])('when %s', async (_description, options) => {
    const { app } = await launchPlayerApp({ preferences, receiver: { tunerCount: 4 }, ...options });

    expect(await playAndListPreloads(app)).toEqual([]);
  });

  it('on mobile data', async () => {
    const { app } = await launchPlayerApp({ preferences, receiver: { tunerCount: 4 } });
    act(() => app.services.network.setNetworkType('cellular'));

    expect(await playAndListPreloads(app)).toEqual([]);
  });

  it('at the away address on Wi-Fi', async () => {
    const away = await startReceiver({ tunerCount: 4 });
    const home = await startReceiver();
    await home.stop();
    const { app } = await launchPlayerApp({
      preferences,
      settings: { ...getPlainAddress(home), remoteAddress: getPlainAddress(away) },
    });

    expect(await playAndListPreloads(app)).toEqual([]);
    await waitForStreams(away, ['Terra Wild HD']);
  });
});
