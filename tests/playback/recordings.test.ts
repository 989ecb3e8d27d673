import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';

import { getClipPath, readClip } from '../../dev/receiver/media/clips';
import { PACKET_BYTES } from '../../dev/receiver/media/packets';
import { createLoopedContent } from '../../dev/receiver/recordings/file-content';
import { SPECIAL_CHARACTER_LOGIN } from '../../dev/test-logins';
import { createMovieSource } from '../support/playback/receiver-sources';
import { waitUntil } from '../support/playback/wait-until';
import { assertWithin, waitForTimecodeSec } from './output-analysis';
import { setUpPlayback, TEST_CARD_PATH } from './set-up-playback';

const TEST_CARD = readClip('timecode');
const HALF_SIZE_BYTES = Math.floor(TEST_CARD.length / PACKET_BYTES / 2) * PACKET_BYTES;

function createLocalSource(filePath, startPositionMs = 0) {
  const locations = [{ url: pathToFileURL(filePath).href }];
  return { id: 'file', mode: 'local', startPositionMs, resolveLocations: async () => locations };
}

test('+30 s twice lands within 1 s in a variable-bitrate recording', async (context) => {
  const { receiver, session, playSource, output } = await setUpPlayback(context);
  await playSource(createMovieSource(receiver, TEST_CARD_PATH));
  // The picture returns at the next keyframe, one a second, so the seek starts between two of them.
  await waitUntil(() => Math.abs((session.getProgress().positionMs % 1000) - 600) < 200);
  const startSec = session.getProgress().positionMs / 1000;

  session.seekBy(30_000);
  session.seekBy(30_000);

  assertWithin(await waitForTimecodeSec(output, startSec + 45), startSec + 60, 1);
});

test('resume lands within 2 s', async (context) => {
  const { receiver, playSource, output } = await setUpPlayback(context);

  await playSource(createMovieSource(receiver, TEST_CARD_PATH, { startPositionMs: 215_000 }));

  assertWithin(await waitForTimecodeSec(output, 30), 215, 2);
});

test('stopping saves the position and the length that the engine found', async (context) => {
  const { receiver, session, playSource, output, savedPositions } = await setUpPlayback(context);
  await playSource(createMovieSource(receiver, TEST_CARD_PATH, { startPositionMs: 100_000 }));
  const shownSec = await waitForTimecodeSec(output, 101);

  await session.stop();

  assertWithin(savedPositions.at(-1).positionMs / 1000, shownSec, 2);
  assertWithin(savedPositions.at(-1).durationMs / 1000, 300, 1);
});

test('ends at the end, and play starts again', async (context) => {
  const { receiver, session, playSource, waitForStatus, output } = await setUpPlayback(context);
  await playSource(createMovieSource(receiver, TEST_CARD_PATH, { startPositionMs: 298_000 }));
  await waitForStatus('ended');

  session.play();
  await waitForStatus('playing');

  assertWithin(await waitForTimecodeSec(output, 0), 0, 2);
});

for (const mode of ['openwebif', 'dreambox'] as const) {
  test(`plays a path and a login with special characters on ${mode}`, async (context) => {
    const { receiver, playSource, output } = await setUpPlayback(context, {
      mode,
      webLogin: SPECIAL_CHARACTER_LOGIN,
    });

    await playSource(createMovieSource(receiver, receiver.getRecording('50% Grün + Co #2').path));

    await waitUntil(() => output.frames.length >= 10);
  });
}

test('a running recording plays past its initial length', async (context) => {
  const { receiver, session, playSource, output } = await setUpPlayback(context);
  const path = '/media/hdd/movie/Running.ts';
  receiver.writeFile(path, TEST_CARD.subarray(0, HALF_SIZE_BYTES));
  await playSource(createMovieSource(receiver, path));
  const initialLengthMs = session.getProgress().durationMs;
  session.seekTo(initialLengthMs - 4000);
  await waitForTimecodeSec(output, initialLengthMs / 1000 - 5);

  receiver.writeFile(path, TEST_CARD);

  await waitForTimecodeSec(output, initialLengthMs / 1000 + 2);
  assertWithin(session.getProgress().durationMs / 1000, 300, 1);
});

test("uses the receiver's duration when the engine reports hours, and still seeks", async (context) => {
  const { receiver, session, playSource, output } = await setUpPlayback(context);
  const path = '/media/hdd/movie/Discontinuity.ts';
  // The last second has timestamps from three hours later.
  const laterContent = createLoopedContent('lake', 10_800);
  const laterBytes = laterContent.read(
    laterContent.getSizeBytes() - 200 * PACKET_BYTES,
    200 * PACKET_BYTES,
  );
  receiver.writeFile(path, Buffer.concat([TEST_CARD, laterBytes]));
  await playSource(createMovieSource(receiver, path, { durationMs: 300_000 }));
  const startSec = session.getProgress().positionMs / 1000;

  session.seekBy(30_000);

  assertWithin(await waitForTimecodeSec(output, startSec + 20), startSec + 30, 2);
  await waitForTimecodeSec(output, startSec + 32);
  assert.equal(session.getProgress().durationMs, 300_000);
});

function createSplitSource(receiver) {
  const path = '/media/hdd/movie/Split.ts';
  receiver.writeFile(path, TEST_CARD.subarray(0, HALF_SIZE_BYTES));
  receiver.writeFile(`${path}.001`, TEST_CARD.subarray(HALF_SIZE_BYTES));
  return createMovieSource(receiver, path, { durationMs: 300_000 });
}

test('a seek reaches the second part of a split recording', async (context) => {
  const { receiver, session, playSource, output } = await setUpPlayback(context);
  await playSource(createSplitSource(receiver));

  session.seekTo(250_000);

  assertWithin(await waitForTimecodeSec(output, 200), 250, 2);
  assertWithin(session.getProgress().durationMs / 1000, 300, 2);
});

test('a split recording plays on into its second part', async (context) => {
  const { receiver, session, playSource, output } = await setUpPlayback(context);
  receiver.writeFile(TEST_CARD_PATH, TEST_CARD.subarray(0, HALF_SIZE_BYTES));
  await playSource(createMovieSource(receiver, TEST_CARD_PATH));
  const firstPartMs = session.getProgress().durationMs;

  await playSource({ ...createSplitSource(receiver), startPositionMs: firstPartMs - 3000 });

  const shownSec = await waitForTimecodeSec(output, firstPartMs / 1000 + 3);
  assertWithin(session.getProgress().positionMs / 1000, shownSec, 2);
});

test('a download resumes within 2 s', async (context) => {
  const { playSource, output } = await setUpPlayback(context);

  await playSource(createLocalSource(getClipPath('timecode'), 215_000));

  assertWithin(await waitForTimecodeSec(output, 30), 215, 2);
});

test('a local file that is no media file is an unsupported format', async (context) => {
  const { session, waitForDiagnosis } = await setUpPlayback(context);

  session.load(createLocalSource(__filename));

  assert.equal((await waitForDiagnosis()).kind, 'unsupportedFormat');
});
