import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLiveSource } from '../support/playback/receiver-sources';
import { waitUntil } from '../support/playback/wait-until';
import { setUpPlayback } from './set-up-playback';

// Each is on another transponder than its neighbours.
const TWENTY_CHANNELS = Array(10).fill(['Aurora One HD', 'Farline News']).flat();

async function runInSequence(items, runItem) {
  for (const item of items) await runItem(item);
}

test('twenty zaps on one tuner leave exactly one stream open', async (context) => {
  const { receiver, playSource, getOpenChannelNames } = await setUpPlayback(context, {
    tunerCount: 1,
  });

  await runInSequence(TWENTY_CHANNELS, (name) => playSource(createLiveSource(receiver, name)));

  assert.deepEqual(getOpenChannelNames(), ['Farline News']);
  assert.equal(receiver.getRequests('stream').length, 20);
});

test('twenty zaps that interrupt the opening leave exactly one stream open', async (context) => {
  const { receiver, session, waitForStatus, getOpenChannelNames } = await setUpPlayback(context, {
    tunerCount: 1,
  });

  await runInSequence(TWENTY_CHANNELS, (name) => {
    session.load(createLiveSource(receiver, name));
    return waitUntil(() => getOpenChannelNames().includes(name));
  });
  await waitForStatus('playing');

  assert.deepEqual(getOpenChannelNames(), ['Farline News']);
});

test('twenty zaps at once request only the last channel', async (context) => {
  const { receiver, session, waitForStatus, getOpenChannelNames } = await setUpPlayback(context);

  TWENTY_CHANNELS.forEach((name) => session.load(createLiveSource(receiver, name)));
  await waitForStatus('playing');

  assert.deepEqual(getOpenChannelNames(), ['Farline News']);
  assert.equal(receiver.getRequests('stream').length, 1);
});

test('stopping leaves no stream open', async (context) => {
  const { receiver, session, playSource, getOpenChannelNames } = await setUpPlayback(context);
  await playSource(createLiveSource(receiver, 'Aurora One HD'));

  await session.stop();

  await waitUntil(() => getOpenChannelNames().length === 0);
});

test('stopping closes a stream that sends nothing', async (context) => {
  const { receiver, session, getOpenChannelNames } = await setUpPlayback(context, {
    signals: { 'Aurora One HD': 'silent' },
  });
  session.load(createLiveSource(receiver, 'Aurora One HD'));
  await waitUntil(() => getOpenChannelNames().length === 1);

  await session.stop();

  await waitUntil(() => getOpenChannelNames().length === 0);
});

test('pausing releases the tuner, and play rejoins', async (context) => {
  const { receiver, session, playSource, output, getOpenChannelNames } =
    await setUpPlayback(context);
  await playSource(createLiveSource(receiver, 'Pulse FM'));

  session.pause();
  await waitUntil(() => getOpenChannelNames().length === 0 && output.audioBlocks.length === 0);
  session.play();

  await waitUntil(() => output.audioBlocks.length > 0);
});
