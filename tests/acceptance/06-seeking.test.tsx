import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { RECEIVER_MODES } from '../support/channel-list';
import { firePan, getTimelineText, launchAndPlay, pressButton } from '../support/player';

const url = '/movies';

it.each(RECEIVER_MODES)('advances by 60 s after two taps on +30 s in %s mode', async (mode) => {
  const { engine } = await launchAndPlay('The Salt Road', { url, receiver: { mode } });
  act(() => engine.advanceTime(5000));

  await pressButton('Forward 30 seconds');
  await pressButton('Forward 30 seconds');

  expect(getTimelineText()).toBe('1:05 of 1:48:00');
  await waitFor(() => expect(Math.round(engine.state.positionMs / 1000)).toBe(65));
});

it('uses the step from Settings and stops at the start', async () => {
  const { engine } = await launchAndPlay('The Salt Road', {
    url,
    preferences: { seekStepSec: 10 },
  });
  act(() => engine.advanceTime(15_000));

  await pressButton('Rewind 10 seconds');
  expect(getTimelineText()).toBe('0:05 of 1:48:00');
  await pressButton('Rewind 10 seconds');

  expect(getTimelineText()).toBe('0:00 of 1:48:00');
});

it('seeks to where the finger leaves the seekbar', async () => {
  const { engine } = await launchAndPlay('The Salt Road', { url });
  fireEvent(screen.getByRole('adjustable'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  await waitFor(() => expect(getByGestureTestId('scrub-gesture').config.enabled).toBe(true));

  await firePan('scrub-gesture', { x: 10 }, { x: 150 });

  expect(getTimelineText()).toBe('54:00 of 1:48:00');
  await waitFor(() => expect(Math.round(engine.state.positionMs / 1000)).toBe(3240));
});

it('seeks by one step when a screen reader adjusts the seekbar', async () => {
  await launchAndPlay('The Salt Road', { url });

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(getTimelineText()).toBe('0:30 of 1:48:00');
});
