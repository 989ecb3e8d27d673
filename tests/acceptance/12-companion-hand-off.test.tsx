import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { redirectSystemPath } from '@/app/+native-intent';

import { findCard, selectTab } from '../support/channel-list';
import {
  launchAndPlay,
  launchPlayerApp,
  pressButton,
  swipeHorizontally,
  waitForPlayback,
  waitForStreams,
} from '../support/player';
import { fillAddress, fillFields } from '../support/receiver-editor';
import { createAppWithReceiver, storeFakeReceiver } from '../support/receivers';
import { createTestApp, startReceiver } from '../support/test-app';

function buildLink(reference, receiverName) {
  const query = new URLSearchParams({
    ref: reference,
    ...(receiverName && { receiver: receiverName }),
  });
  return redirectSystemPath({ path: `app://play?${query}` });
}

async function launchByLink(channelName, receiverName) {
  const setup = await createAppWithReceiver();
  await setup.app.launch(buildLink(setup.receiver.getChannel(channelName).reference, receiverName));
  return setup;
}

it.each(['app://play', 'sidetuner://play', 'app:///play/'])(
  'routes %s with its query unchanged',
  (base) => {
    expect(redirectSystemPath({ path: `${base}?ref=a%253ab&receiver=B%26C` })).toBe(
      '/play?ref=a%253ab&receiver=B%26C',
    );
  },
);

it('opens the Player on the linked channel on a cold start', async () => {
  const { receiver } = await launchByLink('Terra Wild HD');

  await waitForStreams(receiver, ['Terra Wild HD']);
  expect(await screen.findByRole('heading', { name: 'Lakes of the High North' })).toBeOnTheScreen();
});

it('zaps in the bouquet of a linked channel that was not cached', async () => {
  const { receiver } = await launchByLink('Terra Wild HD');
  await screen.findByRole('button', { name: 'Next channel' });

  await swipeHorizontally('left');

  await waitForStreams(receiver, ['Farline News']);
});

it('returns to the TV tab from a cold start', async () => {
  await launchByLink('Terra Wild HD');

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Favourites' })).toBeOnTheScreen();
});

it('replaces the playing channel on a warm start, and Back leaves the Player', async () => {
  const { receiver } = await launchAndPlay('Aurora One HD');

  act(() => router.navigate(buildLink(receiver.getChannel('Farline News').reference)));
  await waitForStreams(receiver, ['Farline News']);
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Favourites' })).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

it('lists a linked channel that was not cached as recently watched', async () => {
  await launchByLink('Terra Wild HD');
  await screen.findByRole('button', { name: 'Next channel' });
  await waitForPlayback();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Back to Terra Wild HD' })).toBeOnTheScreen();
});

describe('over an editor with unsaved changes', () => {
  async function openLinkOverEditor() {
    const setup = await launchPlayerApp({ url: '/receiver-editor' });
    await screen.findByLabelText('Host');
    fillFields({ Name: 'Cabin' });
    act(() => router.navigate(buildLink(setup.receiver.getChannel('Farline News').reference)));
    return setup;
  }

  it('keeps the typed text and plays nothing on Cancel', async () => {
    const { engine } = await openLinkOverEditor();

    await pressButton('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cabin');
    expect(engine.requests).toEqual([]);
  });

  it('plays on Discard, and Back returns to the tabs', async () => {
    const { receiver } = await openLinkOverEditor();

    await pressButton('Discard');
    await waitForStreams(receiver, ['Farline News']);
    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Favourites' })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });
});

it('plays on the named receiver, ignoring case', async () => {
  const { app, receiver: activeReceiver } = await createAppWithReceiver();
  const namedReceiver = await startReceiver();
  await storeFakeReceiver(app, namedReceiver, { name: 'Büro & Co' });

  await app.launch(buildLink(namedReceiver.getChannel('Farline News').reference, 'büro & co'));

  await waitForStreams(namedReceiver, ['Farline News']);
  expect(activeReceiver.getOpenStreams()).toEqual([]);
});

it('explains an unknown receiver name and offers the active receiver', async () => {
  const { receiver } = await launchByLink('Terra Wild HD', 'Cabin');
  await screen.findByText('No receiver is named “Cabin”');

  await pressButton('Play on Living room');

  await waitForStreams(receiver, ['Terra Wild HD']);
});

it('asks for a receiver when there is none', async () => {
  const app = await createTestApp();

  await app.launch(buildLink('1:0:19:283D:3FB:1:C00000:0:0:0:'));

  expect(await screen.findByText('Add your receiver first')).toBeOnTheScreen();
});

it('plays once the missing receiver has been added', async () => {
  const [app, receiver] = await Promise.all([createTestApp(), startReceiver()]);
  await app.launch(buildLink(receiver.getChannel('Farline News').reference, 'Cabin'));
  await pressButton('Add receiver');
  await screen.findByLabelText('Host');
  fillFields({ Name: 'Living room' });
  fillAddress(receiver);

  await pressButton('Save');

  await waitForStreams(receiver, ['Farline News']);
});

it.each([
  ['no reference', '/play'],
  ['text', buildLink('Das Erste')],
  ['a marker', buildLink('1:64:0:0:0:0:0:0:0:0::News')],
  ['a file', buildLink('1:0:0:0:0:0:0:0:0:0:/etc/passwd')],
  ['a URL outside the bouquets', buildLink('4097:0:1:0:0:0:0:0:0:0:http%3a//127.0.0.1%3a9/a.ts')],
])('refuses a link with %s', async (_description, url) => {
  const { engine } = await launchPlayerApp({ url });

  expect(await screen.findByText('This channel link is not valid')).toBeOnTheScreen();
  expect(engine.requests).toEqual([]);
});

it('plays a linked IPTV channel that is in a cached bouquet', async () => {
  const { receiver } = await launchPlayerApp();
  await selectTab('News');
  await findCard(/^Harbour Webcam/);

  act(() => router.navigate(buildLink(receiver.getChannel('Harbour Webcam').reference)));

  await waitForStreams(receiver, ['IPTV']);
});
