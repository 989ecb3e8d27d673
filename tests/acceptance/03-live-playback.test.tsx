import { screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { RECEIVER_MODES } from '../support/channel-list';
import { advanceClock, installSkippableClock } from '../support/clock';
import { launchAndPlay, waitForStreams } from '../support/player';

it.each(RECEIVER_MODES)('plays an HD channel under its name and picon in %s mode', async (mode) => {
  const { receiver, engine } = await launchAndPlay('Aurora One HD', { receiver: { mode } });

  const overlay = within(screen.getByLabelText('Now playing: Aurora One HD'));
  expect(overlay.getByText('Aurora One HD')).toBeOnTheScreen();
  await waitFor(() =>
    expect(overlay.UNSAFE_getByType(Image).props.source.uri).toMatch(/picon.*\.png/),
  );
  expect(engine.state.status).toBe('playing');
  await waitForStreams(receiver, ['Aurora One HD']);
});

it('hides the overlay after 3 s', async () => {
  installSkippableClock();
  await launchAndPlay('Aurora One HD');

  await advanceClock(3000);

  expect(screen.queryByLabelText('Now playing: Aurora One HD')).toBeNull();
});
