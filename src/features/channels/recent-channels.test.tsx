import { screen } from '@testing-library/react-native';

import { findCard, RECEIVER_MODES } from '../../../tests/support/channel-list';
import {
  launchAndPlay,
  launchPlayerApp,
  pressButton,
  waitForStreams,
} from '../../../tests/support/player';

async function watchAndRestart(name: string, options: Parameters<typeof launchAndPlay>[1]) {
  const setup = await launchAndPlay(name, options);
  await screen.findByLabelText(`Back to ${name}`, { includeHiddenElements: true });
  await setup.app.terminate();
  await waitForStreams(setup.receiver, []);
  await setup.app.launch(options?.url);
  return setup;
}

describe.each(RECEIVER_MODES)('recent channels of a receiver in %s mode', (mode) => {
  it('are absent before anything has played', async () => {
    await launchPlayerApp({ receiver: { mode } });
    await findCard(/^Aurora One HD, .*min left/);

    expect(screen.queryByText('Recently watched')).toBeNull();
  });

  it.each([
    ['/', 'Terra Wild HD'],
    ['/radio', 'Pulse FM'],
  ])('at %s play %s again after a restart', async (url, name) => {
    const { receiver } = await watchAndRestart(name, { receiver: { mode }, url });

    await pressButton(`Back to ${name}`);

    await waitForStreams(receiver, [name]);
  });
});

it('keeps a recent channel mounted when the list arrives, so that a press is not lost', async () => {
  const { app, receiver } = await launchAndPlay('Terra Wild HD');
  await screen.findByLabelText('Back to Terra Wild HD', { includeHiddenElements: true });
  await app.terminate();
  await app.database.run("DELETE FROM cached_lists WHERE list_name = 'channels'");
  const releaseResponses = receiver.injectFault('getservices', { kind: 'hold' });
  await app.launch();
  const tile = await screen.findByRole('button', { name: 'Back to Terra Wild HD' });

  releaseResponses();
  await findCard(/^Aurora One HD, channel 1/);

  expect(tile).toBeOnTheScreen();
});
