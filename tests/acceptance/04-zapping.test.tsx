import { screen } from '@testing-library/react-native';

import {
  createBouquet,
  createChannel,
  createMarker,
  createSpacer,
} from '../../dev/receiver/lineup/entries';
import { RECEIVER_MODES } from '../support/channel-list';
import { launchAndPlay, pressButton, swipeHorizontally, waitForStreams } from '../support/player';

const lineup = {
  tv: [
    createBouquet('Favourites', [
      createMarker('Main'),
      createChannel({ name: 'First', sid: 1 }),
      createSpacer(),
      createSpacer(),
      createSpacer(),
      createMarker('Other'),
      createChannel({ name: 'Middle', sid: 2 }),
      createChannel({ name: 'Last', sid: 3 }),
    ]),
  ],
  radio: [],
};

it.each(RECEIVER_MODES)('wraps to the first channel after the last in %s mode', async (mode) => {
  const { receiver } = await launchAndPlay('Last', { receiver: { mode, lineup } });

  await swipeHorizontally('left');

  expect(screen.getByLabelText('Now playing: First')).toBeOnTheScreen();
  await waitForStreams(receiver, ['First']);
});

it('wraps to the last channel on a swipe to the right', async () => {
  const { receiver } = await launchAndPlay('First', { receiver: { lineup } });

  await swipeHorizontally('right');

  await waitForStreams(receiver, ['Last']);
});

it('skips spacers and markers', async () => {
  const { receiver } = await launchAndPlay('First', { receiver: { mode: 'dreambox', lineup } });

  await pressButton('Next channel');

  await waitForStreams(receiver, ['Middle']);
});

it('follows each swipe of a series while the streams are still opening', async () => {
  const { receiver } = await launchAndPlay('First', { receiver: { lineup } });
  const releaseStreams = receiver.injectFault('stream', { kind: 'hold' });

  await swipeHorizontally('left');
  expect(screen.getByLabelText('Now playing: Middle')).toBeOnTheScreen();
  await swipeHorizontally('left');
  expect(screen.getByLabelText('Now playing: Last')).toBeOnTheScreen();
  releaseStreams();

  await waitForStreams(receiver, ['Last']);
});
