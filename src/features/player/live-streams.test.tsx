import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createAlternatives,
  createBouquet,
  createChannel,
  createIptvChannel,
} from '../../../dev/receiver/lineup/entries';
import { TEST_LOGIN } from '../../../dev/test-logins';
import { RECEIVER_MODES } from '../../../tests/support/channel-list';
import { advanceClock } from '../../../tests/support/clock';
import {
  launchAndPlay,
  launchPlayerApp,
  pressButton,
  pressCard,
  selectOption,
  waitForPlayback,
  waitForStreams,
} from '../../../tests/support/player';
import { startReceiver } from '../../../tests/support/test-app';

const CHANNEL = 'Aurora One HD';
const UNAVAILABLE = 'Channel unavailable (receiver may be tuned elsewhere or encrypted)';

function createLineup(entries) {
  return { tv: [createBouquet('Favourites', entries)], radio: [] };
}

describe('kinds of entries', () => {
  it('plays an IPTV entry directly, without the login of the receiver', async () => {
    const provider = await startReceiver();
    const lineup = createLineup([createIptvChannel('Web News', provider.iptvUrl, 1)]);

    const { engine } = await launchAndPlay('Web News', {
      receiver: { lineup, webLogin: TEST_LOGIN, streamLogin: TEST_LOGIN },
    });

    expect(engine.requests[0].url).toBe(provider.iptvUrl);
    expect(provider.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  });

  it('plays the first member of an alternatives group that works', async () => {
    const members = [
      createChannel({ name: 'Satellite', sid: 1 }),
      createChannel({ name: 'Cable', sid: 2 }),
    ];
    const lineup = createLineup([createAlternatives('News', members)]);
    const { receiver } = await launchPlayerApp({
      receiver: { lineup, signals: { Satellite: 'no-signal' } },
    });

    await pressCard('News');

    await waitForStreams(receiver, ['Cable']);
  });
});

describe('failures', () => {
  it('shows the specified error when nothing decodes for 10 s, and Next moves on', async () => {
    const { receiver } = await launchPlayerApp({
      receiver: { signals: { [CHANNEL]: 'undecodable' } },
    });
    await pressCard(CHANNEL);
    await waitForStreams(receiver, [CHANNEL]);

    await advanceClock(10_000);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    await pressButton('Next');

    await waitForStreams(receiver, ['Terra Wild HD']);
  });

  it('names stream authentication, and not the password, after a 401 from the stream port', async () => {
    await launchPlayerApp({
      receiver: { webLogin: TEST_LOGIN, streamLogin: TEST_LOGIN },
      settings: { streamAuth: false },
    });

    await pressCard(CHANNEL);

    expect(await screen.findByText('Stream authentication failed')).toBeOnTheScreen();
    expect(screen.queryByText(new RegExp(TEST_LOGIN.password))).toBeNull();
  });

  it.each(['phone', 'tablet'])(
    'opens the receiver editor from a refused stream login on a %s',
    async (windowSize) => {
      await launchPlayerApp({
        receiver: { webLogin: TEST_LOGIN, streamLogin: TEST_LOGIN },
        settings: { streamAuth: false },
        windowSize,
      });
      await pressCard(CHANNEL);

      await pressButton('Edit receiver');

      expect(await screen.findByLabelText('Use stream authentication')).toBeOnTheScreen();
      expect(screen.queryByText('Stream authentication failed')).not.toBeOnTheScreen();
      expect(screen.queryByLabelText('Return to the player')).not.toBeOnTheScreen();
    },
  );

  it('disables the video tools after a failure', async () => {
    const { receiver } = await launchPlayerApp();
    receiver.injectFault('stream', { kind: 'status', status: 503 });

    await pressCard(CHANNEL);
    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.getByRole('button', { name: 'Window' })).toBeDisabled();
  });

  it('retries a refused stream only on Retry', async () => {
    const { receiver, engine } = await launchPlayerApp();
    const removeFault = receiver.injectFault('stream', { kind: 'status', status: 503 });
    await pressCard(CHANNEL);
    await screen.findByRole('button', { name: 'Retry' });
    removeFault();

    await advanceClock(30_000);
    expect(engine.requests).toHaveLength(1);
    await pressButton('Retry');

    await waitForPlayback();
  });

  it('shows Back again while it reconnects', async () => {
    const { receiver } = await launchAndPlay(CHANNEL);
    await advanceClock(4000);
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
    receiver.injectFault('stream', { kind: 'hold' });

    receiver.dropStreams();

    await screen.findByText('Reconnecting…');
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  it('reconnects a stream that was lost', async () => {
    const { receiver } = await launchAndPlay(CHANNEL);

    const releaseStream = receiver.injectFault('stream', { kind: 'hold' });
    receiver.dropStreams();
    await screen.findByText('Reconnecting…');
    releaseStream();

    await waitFor(() => expect(screen.queryByText('Reconnecting…')).not.toBeOnTheScreen());
    await waitForStreams(receiver, [CHANNEL]);
  });
});

describe.each(RECEIVER_MODES)('a single tuner held by a recording in %s mode', (mode) => {
  async function launchWhileRecording() {
    const setup = await launchPlayerApp({ receiver: { mode, tunerCount: 1 } });
    setup.receiver.startRecording('Terra Wild HD');
    return setup;
  }

  it('plays a channel on the same transponder', async () => {
    const { receiver } = await launchWhileRecording();

    await pressCard(CHANNEL);

    await waitForPlayback();
    await waitForStreams(receiver, [CHANNEL]);
  });

  it('names the recording and offers the channels that work', async () => {
    const { receiver } = await launchWhileRecording();

    await pressCard('Farline News');
    expect(await screen.findByText(/Recording: Lakes of the High North/)).toBeOnTheScreen();
    await pressButton('Channels that work now');
    fireEvent.press(screen.getByLabelText('Terra Wild HD'));

    await waitForStreams(receiver, ['Terra Wild HD']);
    expect(receiver.getRequests('zap')).toEqual([]);
  });
});

describe('quality', () => {
  it('offers no choice without an encoder', async () => {
    await launchAndPlay(CHANNEL);

    await pressButton('More options');

    expect(screen.getByRole('button', { name: 'Sleep timer' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Quality' })).toBeNull();
  });

  it.each([
    ['in-process', 'stream'],
    ['proxy', 'transcoding'],
  ])(
    'reopens the channel in the picked quality through the %s encoder',
    async (transcoding, server) => {
      const { receiver } = await launchAndPlay(CHANNEL, { receiver: { transcoding } });

      await pressButton('More options');
      await pressButton('Quality');
      await selectOption('Low');

      await waitFor(() =>
        expect(receiver.getOpenStreams()).toMatchObject([
          { server, parameters: { bitrate: '800000' } },
        ]),
      );
    },
  );

  it('starts in the away quality with larger caching on mobile data', async () => {
    const { app, engine } = await launchPlayerApp({ receiver: { transcoding: 'in-process' } });
    act(() => app.services.network.setNetworkType('cellular'));

    await pressCard(CHANNEL);
    await waitForPlayback();

    expect(engine.requests[0].url).toContain('bitrate=2000000');
    expect(engine.requests[0].libVlcOptions).toContain('--network-caching=1500');
  });

  it('explains a busy encoder and offers the original quality', async () => {
    const { engine } = await launchPlayerApp({
      receiver: { transcoding: 'in-process', encoderCount: 0 },
      preferences: { homeQuality: 'high' },
    });
    await pressCard(CHANNEL);
    await screen.findByText('The receiver’s encoder is busy');

    await pressButton('Play in original quality');

    await waitForPlayback();
    expect(engine.requests.at(-1).url).not.toContain('bitrate');
  });

  it('moves a playing stream to the away address and its quality', async () => {
    const away = await startReceiver({ transcoding: 'in-process' });
    const { host, webPort, streamPort } = away;
    const remoteAddress = { host, webPort, streamPort, useHttps: false, streamUsesHttps: false };
    const { app, receiver: home } = await launchAndPlay(CHANNEL, {
      receiver: { transcoding: 'in-process' },
      settings: { remoteAddress },
    });

    await home.stop();
    act(() => app.services.network.setNetworkType('cellular'));

    await waitFor(() =>
      expect(away.getOpenStreams()).toMatchObject([
        { channelName: CHANNEL, parameters: { bitrate: '2000000' } },
      ]),
    );
  });
});
