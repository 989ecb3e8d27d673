import { act, screen, waitFor } from '@testing-library/react-native';

import { TEST_LOGIN } from '../../../dev/test-logins';
import { setAppState } from '../../../tests/support/app-state';
import { flushPromises } from '../../../tests/support/platform';
import {
  getTimelineText,
  launchAndPlay,
  launchPlayerApp,
  pressButton,
  pressCard,
  waitForPlayback,
} from '../../../tests/support/player';
import { recordRenderedComponents } from '../../../tests/support/rendered-components';
import { createTestApp } from '../../../tests/support/test-app';

const TITLE = 'The Salt Road';
const url = '/movies';

async function watchAndLeave(positionMs: number) {
  const setup = await launchAndPlay(TITLE, { url });
  act(() => setup.engine.advanceTime(positionMs));
  await pressButton('Back');
  return setup;
}

async function pickFile(app, name: string) {
  app.services.filePicker.selectFile(name);
  await pressButton('Play a file on this device');
}

describe('resuming', () => {
  it('continues from the position at which the Player was left', async () => {
    const { engine } = await watchAndLeave(130_000);

    await pressCard(TITLE);
    await pressButton('Resume from 2:10');

    await waitFor(() => expect(Math.round(engine.state.positionMs / 1000)).toBe(130));
  });

  it('starts over on request', async () => {
    await watchAndLeave(130_000);

    await pressCard(TITLE);
    await pressButton('Start over');
    await waitForPlayback();

    expect(getTimelineText()).toBe('0:00 of 1:48:00');
  });

  it('does not ask within the first 30 s', async () => {
    await watchAndLeave(29_000);

    await pressCard(TITLE);
    await waitForPlayback();

    expect(screen.queryByRole('button', { name: 'Start over' })).toBeNull();
  });

  it('saves the position after 10 s in the background, where timers are suspended', async () => {
    const { app, engine } = await launchAndPlay(TITLE, { url });
    await setAppState('background');

    act(() => engine.advanceTime(9000));
    jest.setSystemTime(Date.now() + 10_000);
    act(() => engine.advanceTime(1000));

    await waitFor(async () =>
      expect(
        await app.database.all('SELECT position_ms / 1000 AS sec FROM playback_positions'),
      ).toEqual([{ sec: 10 }]),
    );
  });
});

describe('a recording', () => {
  it('renders only the seekbar on a time event', async () => {
    const { engine } = await launchAndPlay(TITLE, { url });

    const componentNames = recordRenderedComponents(() => engine.advanceTime(1000));

    expect(getTimelineText()).toBe('0:01 of 1:48:00');
    expect(componentNames).toEqual(['Seekbar']);
  });

  it('offers Replay at its end', async () => {
    const { engine } = await launchAndPlay('Test Card', { url });
    act(() => engine.advanceTime(300_000));
    act(() => engine.endPlayback());

    await pressButton('Replay');
    await waitForPlayback();

    expect(getTimelineText()).toBe('0:00 of 5:00');
  });

  it('shows its title and timeline on the lock screen, which can seek', async () => {
    const { mediaControls } = (await launchAndPlay(TITLE, { url })).app.services;

    act(() => mediaControls.sendCommand({ type: 'seek', positionSec: 600 }));

    expect(mediaControls.state).toMatchObject({
      title: TITLE,
      timeline: { positionSec: 600, durationSec: 6480 },
    });
  });

  it('pauses on a phone call', async () => {
    const { engine } = await launchAndPlay(TITLE, { url });

    act(() => engine.interruptPlayback());

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('keeps playing when its row beside the tablet pane is tapped again', async () => {
    const { engine } = await launchAndPlay(TITLE, { url, windowSize: 'tablet' });
    act(() => engine.advanceTime(20_000));

    await pressCard(TITLE);
    await act(flushPromises);

    expect(getTimelineText()).toBe('0:20 of 1:48:00');
    expect(engine.requests).toHaveLength(1);
  });

  it('drops its URL, which holds the password, when another device takes the address', async () => {
    const { app, receiver, engine } = await launchAndPlay(TITLE, {
      url,
      receiver: { webLogin: TEST_LOGIN },
    });
    await pressButton('Pause');
    await screen.findByRole('button', { name: 'Play' });
    receiver.injectFault('about', { kind: 'html' });

    act(() => app.services.network.setNetworkType('wifi'));
    await waitFor(() => expect(engine.state.status).toBe('stopped'));
    await pressButton('Play');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(engine.requests).toHaveLength(1);
  });

  it('says that its file is missing', async () => {
    const { receiver } = await launchPlayerApp({ url });
    await screen.findByText(TITLE);
    receiver.deleteFile(receiver.getRecording(TITLE).path);

    await pressCard(TITLE);

    expect(await screen.findByText('File not found')).toBeOnTheScreen();
  });
});

describe('a local file', () => {
  async function launchWithoutReceiver() {
    const app = await createTestApp();
    await app.launch();
    return app;
  }

  it('plays without a receiver and resumes when it is picked again', async () => {
    const app = await launchWithoutReceiver();
    await pickFile(app, 'Holiday.mp4');
    await waitForPlayback();
    act(() => app.services.engines.system.engine.advanceTime(95_000));
    await pressButton('Back');

    await pickFile(app, 'Holiday.mp4');

    expect(await screen.findByRole('button', { name: 'Resume from 1:35' })).toBeOnTheScreen();
  });

  it('says that an unsupported format cannot be played', async () => {
    const app = await launchWithoutReceiver();
    app.services.engines.system.engine.failNextRequest();
    app.services.engines.libVlc.engine.failNextRequest();

    await pickFile(app, 'Holiday.mp4');

    expect(await screen.findByText('This file format cannot be played')).toBeOnTheScreen();
  });

  it('plays another file that is chosen after an unsupported one', async () => {
    const app = await launchWithoutReceiver();
    app.services.engines.system.engine.failNextRequest();
    app.services.engines.libVlc.engine.failNextRequest();
    await pickFile(app, 'Holiday.mp4');
    await screen.findByText('This file format cannot be played');
    app.services.filePicker.selectFile('Birthday.mp4');

    await pressButton('Choose another file');

    await waitForPlayback();
    expect(screen.getByRole('heading', { name: 'Birthday.mp4' })).toBeOnTheScreen();
  });
});
