import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeReceiver } from '../../dev/receiver/fake-receiver';
import { readClip } from '../../dev/receiver/media/clips';
import { createPacket, NULL_PID, PACKET_BYTES } from '../../dev/receiver/media/packets';
import {
  createLiveSource,
  createMovieSource,
  getLiveLocation,
} from '../support/playback/receiver-sources';
import { waitUntil } from '../support/playback/wait-until';
import { assertWithin, waitForTimecodeSec } from './output-analysis';
import { setUpPlayback, TEST_CARD_PATH } from './set-up-playback';

/** The Test Card at a broadcast bit rate, so that it does not fit into libVLC's 16 MB buffer. */
function createPaddedTestCard() {
  const clip = readClip('timecode');
  const blockBytes = 128 * PACKET_BYTES;
  const nullPacket = createPacket(NULL_PID);
  return {
    getSizeBytes: () => (clip.length / PACKET_BYTES) * blockBytes,
    read(offset, length) {
      const block = Buffer.alloc(blockBytes, nullPacket);
      const clipOffset = Math.floor(offset / blockBytes) * PACKET_BYTES;
      clip.copy(block, 0, clipOffset, clipOffset + PACKET_BYTES);
      return block.subarray(offset % blockBytes).subarray(0, length);
    },
  };
}

test('a live stream resumes after a dropped connection', async (context) => {
  const { receiver, playSource, output, getOpenChannelNames } = await setUpPlayback(context);
  await playSource(createLiveSource(receiver, 'Aurora One HD'));

  receiver.dropStreams();
  await waitUntil(() => getOpenChannelNames().length === 1);
  output.clear();

  await waitUntil(() => output.frames.length >= 10 && output.audioBlocks.length > 0);
});

test('a live stream resumes at the away address when the home address is gone', async (context) => {
  const { receiver, playSource, waitForStatus } = await setUpPlayback(context);
  const awayReceiver = await createFakeReceiver();
  context.after(() => awayReceiver.stop());
  let location = getLiveLocation(receiver, 'Pulse FM');
  await playSource({ id: 'Pulse FM', mode: 'live', resolveLocations: async () => [location] });

  location = { ...getLiveLocation(awayReceiver, 'Pulse FM'), isRemote: true };
  await receiver.stop();

  await waitUntil(() => awayReceiver.getOpenStreams().length === 1);
  await waitForStatus('playing');
});

test('a stream whose tuner a recording takes ends with that cause', async (context) => {
  const { receiver, playSource, waitForDiagnosis } = await setUpPlayback(context, {
    tunerCount: 1,
  });
  await playSource(createLiveSource(receiver, 'Farline News'));

  receiver.startRecording('Terra Wild HD');
  receiver.dropStreams();

  assert.equal((await waitForDiagnosis()).kind, 'tunerBusy');
});

test('a channel that becomes scrambled ends with that cause', async (context) => {
  const { receiver, playSource, waitForDiagnosis } = await setUpPlayback(context);
  await playSource(createLiveSource(receiver, 'Farline News'));

  receiver.setOptions({ signals: { 'Farline News': 'scrambled' } });

  assert.equal((await waitForDiagnosis()).kind, 'scrambled');
});

test('a channel that is scrambled only briefly plays on', async (context) => {
  const { receiver, playSource, waitForStatus, output } = await setUpPlayback(context);
  await playSource(createLiveSource(receiver, 'Aurora One HD'));
  receiver.setOptions({ signals: { 'Aurora One HD': 'scrambled' } });
  await waitForStatus('buffering');
  output.clear();

  receiver.setOptions({ signals: {} });

  await waitForStatus('playing');
  await waitUntil(() => output.frames.length >= 10 && output.audioBlocks.length > 0);
});

test('a recording continues from its position after the receiver was unreachable', async (context) => {
  const { receiver, session, playSource, waitForStatus, output } = await setUpPlayback(context);
  receiver.writeFile(TEST_CARD_PATH, createPaddedTestCard());
  await playSource(createMovieSource(receiver, TEST_CARD_PATH, { startPositionMs: 30_000 }));
  await waitForTimecodeSec(output, 30);

  await receiver.stop();
  await waitForStatus('reconnecting');
  const lostAtSec = session.getProgress().positionMs / 1000;
  await receiver.start();
  await waitForStatus('playing');

  assertWithin(await waitForTimecodeSec(output, 20), lostAtSec, 2);
});
