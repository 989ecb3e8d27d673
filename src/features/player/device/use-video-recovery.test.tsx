import { act, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../../tests/support/app-state';
import { describeOnPlatform } from '../../../../tests/support/platform';
import { launchAndPlay, waitForPlayback, waitForStreams } from '../../../../tests/support/player';

async function restartOnLockScreen(channelName: string, url?: string) {
  const { app, receiver, engine } = await launchAndPlay(channelName, { url });
  await setAppState('background');
  act(() => app.services.mediaControls.sendCommand({ type: 'pause' }));
  await waitForStreams(receiver, []);
  act(() => app.services.mediaControls.sendCommand({ type: 'play' }));
  await waitForPlayback();
  return engine;
}

it('keeps a radio stream that started on the lock screen', async () => {
  const engine = await restartOnLockScreen('Blue Hour Lounge', '/radio');

  await setAppState('active');
  await waitForPlayback();

  expect(engine.requests).toHaveLength(2);
});

describeOnPlatform('ios', () => {
  it('reopens video that started on the lock screen', async () => {
    const engine = await restartOnLockScreen('Aurora One HD');

    await setAppState('active');

    await waitFor(() => expect(engine.requests).toHaveLength(3));
  });
});
