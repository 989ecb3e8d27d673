import { screen, waitFor } from '@testing-library/react-native';

import { createChannel, createIptvChannel } from '../../../dev/receiver/lineup/entries';
import { createTimer } from '../../../dev/receiver/web/timers';
import { RECEIVER_MODES } from '../../../tests/support/channel-list';
import { createLineup, findCell, openCell } from '../../../tests/support/guide';
import { pressButton } from '../../../tests/support/player';
import { createAppWithReceiver, launchWithReceiver } from '../../../tests/support/receivers';

const NEXT_EVENT = /^The Night Desk, Aurora One HD/;

function createEvent(title, startOffsetSec, durationSec) {
  return { id: 1, title, startSec: Math.floor(Date.now() / 1000) + startOffsetSec, durationSec };
}

describe.each(RECEIVER_MODES)('recording from the guide in %s mode', (mode) => {
  function launchGuide(options) {
    return launchWithReceiver({ url: '/guide', receiver: { mode, ...options } });
  }

  async function launchWhileRecording(options) {
    const { app, receiver } = await createAppWithReceiver({ receiver: { mode, ...options } });
    receiver.startRecording('Aurora One HD');
    await app.launch('/guide');
    return receiver;
  }

  it('sets a timer and marks only its event', async () => {
    const { receiver } = await launchGuide();
    await openCell(NEXT_EVENT);

    await pressButton('Record');

    await screen.findByText('Will be recorded');
    expect(receiver.getTimers().map(({ name }) => name)).toEqual(['The Night Desk']);
    await pressButton('Dismiss');
    expect(await findCell(/Will be recorded$/)).toHaveAccessibleName(NEXT_EVENT);
  });

  it('cancels a waiting timer without a question', async () => {
    const { receiver } = await launchGuide();
    await openCell(NEXT_EVENT);
    await pressButton('Record');
    await screen.findByRole('button', { name: 'Cancel recording', busy: false });

    await pressButton('Cancel recording');

    await screen.findByRole('button', { name: 'Record' });
    expect(receiver.getTimers()).toEqual([]);
  });

  it('stops a running recording only after a confirmation', async () => {
    const receiver = await launchWhileRecording();
    await openCell(/^The Harbour Inspector, .*Recording now$/);

    await pressButton('Stop recording');
    await screen.findByText('Stop recording “The Harbour Inspector”?');
    expect(receiver.getRequests('timerdelete')).toEqual([]);
    await pressButton('Stop now');

    await waitFor(() => expect(receiver.getTimers()).toEqual([]));
  });

  it.each([
    ['manual', { eventId: 0 }],
    ['repeating', { weekdayMask: 127 }],
  ])('deletes a %s timer only after a confirmation', async (_kind, overrides) => {
    const event = createEvent('Film', 1200, 3600);
    const channel = createChannel({ name: 'Aurora', sid: 1, events: [event] });
    const { app, receiver } = await createAppWithReceiver({
      receiver: { mode, lineup: createLineup(channel) },
    });
    receiver.getTimers().push({ ...createTimer(channel, event), name: 'Evenings', ...overrides });
    await app.launch('/guide');
    await openCell(/^Film, .*Will be recorded$/);

    await pressButton('Cancel recording');
    await screen.findByText('Delete the timer “Evenings”?');
    expect(receiver.getRequests('timerdelete')).toEqual([]);
    await pressButton('Delete timer');

    await waitFor(() => expect(receiver.getTimers()).toEqual([]));
  });

  it('shows the receiver’s conflict message as it is', async () => {
    await launchWhileRecording({ tunerCount: 1 });
    await openCell(/^Evening Briefing, Farline News, .*on now$/);

    await pressButton('Record');

    expect(
      await screen.findByText(
        'Conflicting Timer(s) detected! Evening Briefing / The Harbour Inspector',
      ),
    ).toBeOnTheScreen();
  });

  it('says why no timer was set while the receiver is offline', async () => {
    const { receiver } = await launchGuide();
    await openCell(NEXT_EVENT);
    await receiver.stop();

    await pressButton('Record');

    expect(await screen.findByText('Recording not set')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });

  it('offers no Record for an event that has ended', async () => {
    const events = [createEvent('Earlier', -3600, 3300), createEvent('Film', -300, 7200)];
    await launchGuide({ lineup: createLineup(createChannel({ name: 'Aurora', sid: 1, events })) });

    await openCell(/^Earlier, Aurora/);

    expect(screen.getByText('Ended')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record' })).toBeNull();
  });

  it('offers no Record for an IPTV entry that the receiver only plays', async () => {
    const channel = createIptvChannel('Web TV', 'http://127.0.0.1/web.m3u8');
    await launchGuide({
      lineup: createLineup({ ...channel, events: [createEvent('Talk', 0, 3600)] }),
    });

    await openCell(/^Talk, Web TV/);

    expect(screen.getByText('The receiver cannot record this channel.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record' })).toBeNull();
  });
});
