import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../support/app-state';
import { launchAndPlay, pressButton, swipeUp, waitForStreams } from '../support/player';

// The window is 800 high, so 160 points are 20%. Volume starts at 40% and brightness at 50%.
const DISTANCE = 160;

it('raises volume on the right and brightness on the left, and restores both on leaving', async () => {
  const { volume, brightness } = (await launchAndPlay('Aurora One HD')).app.services;

  await swipeUp('right', DISTANCE);
  await waitFor(() => expect([volume.level, brightness.level]).toEqual([0.6, 0.5]));
  await swipeUp('left', DISTANCE);
  await waitFor(() => expect([volume.level, brightness.level]).toEqual([0.6, 0.7]));
  await pressButton('Back');

  await waitFor(() => expect([volume.level, brightness.level]).toEqual([0.4, 0.5]));
});

it('shows the level on a meter that ends at 100%, without zapping', async () => {
  const { receiver } = await launchAndPlay('Aurora One HD');

  await swipeUp('right', 700);

  expect(await screen.findByRole('progressbar', { name: 'Volume' })).toHaveTextContent(/100%/);
  await waitForStreams(receiver, ['Aurora One HD']);
});

it('restores only the brightness when the app leaves the foreground', async () => {
  const { volume, brightness } = (await launchAndPlay('Aurora One HD')).app.services;
  await swipeUp('right', DISTANCE);
  await swipeUp('left', DISTANCE);
  await waitFor(() => expect(brightness.level).toBe(0.7));

  await setAppState('inactive');

  expect([volume.level, brightness.level]).toEqual([0.6, 0.5]);
});

it('changes the brightness through a screen reader action', async () => {
  const { brightness } = (await launchAndPlay('Aurora One HD')).app.services;

  fireEvent(screen.getByRole('button', { name: 'Hide controls' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decreaseBrightness' },
  });

  await waitFor(() => expect(brightness.level).toBe(0.4));
});
