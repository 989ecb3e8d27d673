import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SPECIAL_CHARACTER_LOGIN } from '../../dev/test-logins';
import { createLiveSource, getLiveLocation } from '../support/playback/receiver-sources';
import { waitUntil } from '../support/playback/wait-until';
import { getToneHz } from './output-analysis';
import { setUpPlayback } from './set-up-playback';

const MOTION_FRAME_COUNT = 10;

for (const [codecs, channelName, toneHz] of [
  ['MPEG-2 with MP2 as its only audio', 'Farline News', 500],
  ['H.264 with AC-3 as its only audio', 'Aurora One HD', 625],
  ['interlaced H.264', 'Terra Wild HD', 500],
] as const) {
  test(`decodes ${codecs}`, async (context) => {
    const { receiver, playSource, output } = await setUpPlayback(context);

    await playSource(createLiveSource(receiver, channelName));

    await waitUntil(() => output.frames.length >= MOTION_FRAME_COUNT);
    await waitUntil(() => getToneHz(output) === toneHz);
  });
}

test('decodes H.264 with AAC', async (context) => {
  const { receiver, playSource, output } = await setUpPlayback(context, {
    servesBrowserMedia: true,
  });

  await playSource(createLiveSource(receiver, 'Aurora One HD'));

  await waitUntil(() => output.frames.length >= MOTION_FRAME_COUNT);
  await waitUntil(() => output.audioBlocks.length > 0);
});

test('decodes MP2 radio', async (context) => {
  const { receiver, playSource, output } = await setUpPlayback(context);

  await playSource(createLiveSource(receiver, 'Pulse FM'));

  await waitUntil(() => getToneHz(output) === 750);
});

test('plays the one programme with data of three in the PAT', async (context) => {
  const { receiver, playSource, output } = await setUpPlayback(context, {
    otherProgramNumbers: [10, 30],
  });

  await playSource(createLiveSource(receiver, 'Aurora One HD'));

  await waitUntil(() => output.frames.length >= MOTION_FRAME_COUNT);
});

test('logs in to the stream port with special characters', async (context) => {
  const { receiver, playSource, output } = await setUpPlayback(context, {
    streamLogin: SPECIAL_CHARACTER_LOGIN,
  });

  await playSource(createLiveSource(receiver, 'Pulse FM'));

  await waitUntil(() => output.audioBlocks.length > 0);
});

test('starts in the preferred audio language', async (context) => {
  const { receiver, session, playSource, output } = await setUpPlayback(context);
  session.setPreferredLanguages({ audio: 'de', subtitle: null });

  await playSource(createLiveSource(receiver, 'Terra Wild HD'));

  await waitUntil(() => getToneHz(output) === 1000);
});

test('has sound when the preferred audio language is absent', async (context) => {
  const { receiver, session, playSource, output } = await setUpPlayback(context);
  session.setPreferredLanguages({ audio: 'fr', subtitle: null });

  await playSource(createLiveSource(receiver, 'Aurora One HD'));

  await waitUntil(() => getToneHz(output) === 625);
});

test('plays the first alternative that works', async (context) => {
  const { receiver, playSource, getOpenChannelNames } = await setUpPlayback(context, {
    signals: { 'Aurora One HD': 'no-signal' },
  });
  const members = ['Aurora One HD', 'Farline News'].map((name) => getLiveLocation(receiver, name));

  await playSource({ id: 'group', mode: 'live', resolveLocations: async () => members });

  assert.deepEqual(getOpenChannelNames(), ['Farline News']);
});

test('swaps to a preloaded channel, which was silent until then', async (context) => {
  const { receiver, session, preloader, playSource, standbyOutput, getOpenChannelNames } =
    await setUpPlayback(context);
  // With the caching for away, a loaded machine causes no stall, which would drop the preload.
  const [playing, next] = ['Pulse FM', 'Farline News'].map((name) => ({
    ...createLiveSource(receiver, name),
    resolveLocations: async () => [{ ...getLiveLocation(receiver, name), isRemote: true }],
  }));
  await playSource(playing);
  preloader.preload(next);
  await waitUntil(() => standbyOutput.frames.length >= MOTION_FRAME_COUNT);
  assert.equal(standbyOutput.audioBlocks.length, 0);

  session.load(next);

  await waitUntil(() => getToneHz(standbyOutput) === 500 && getOpenChannelNames().length === 1);
  assert.equal(receiver.getRequests('stream').length, 2);
});
