import { screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { RECEIVER_MODES } from '../support/channel-list';
import { advanceClock } from '../support/clock';
import {
  launchAndPlay,
  launchPlayerApp,
  pressCard,
  waitForPlayback,
  waitForStreams,
} from '../support/player';

it.each(RECEIVER_MODES)('plays an HD channel under its name and picon in %s mode', async (mode) => {
  const { receiver } = await launchPlayerApp({ receiver: { mode } });
  // The overlay's 3 s start with the picture, so holding the stream keeps it on a slow machine.
  const releaseStream = receiver.injectFault('stream', { kind: 'hold' });

  await pressCard('Aurora One HD');

  const overlay = within(screen.getByLabelText('Now playing: Aurora One HD'));
  expect(overlay.getByText('Aurora One HD')).toBeOnTheScreen();
  await waitFor(() =>
    expect(overlay.UNSAFE_getByType(Image).props.source.uri).toMatch(/picon.*\.png/),
  );
  releaseStream();
  await waitForPlayback();
  await waitForStreams(receiver, ['Aurora One HD']);
});

it('hides the overlay after 3 s', async () => {
  await launchAndPlay('Aurora One HD');
  expect(screen.getByLabelText('Now playing: Aurora One HD')).toBeOnTheScreen();

  await advanceClock(3000);

  expect(screen.queryByLabelText('Now playing: Aurora One HD')).toBeNull();
});
