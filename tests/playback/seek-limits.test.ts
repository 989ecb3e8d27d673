import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMovieSource } from '../support/playback/receiver-sources';
import { assertWithin, waitForTimecodeSec } from './output-analysis';
import { setUpPlayback, TEST_CARD_PATH } from './set-up-playback';

for (const [description, durationMs] of [
  ['its real duration', 300_000],
  ['a longer duration than its file has', 360_000],
] as const) {
  test(`a seek to the end finishes a recording listed with ${description}`, async (context) => {
    const { receiver, session, playSource, waitForStatus } = await setUpPlayback(context);
    await playSource(createMovieSource(receiver, TEST_CARD_PATH, { durationMs }));

    session.seekTo(durationMs);

    await waitForStatus('ended');
    assertWithin(session.getProgress().positionMs / 1000, durationMs / 1000, 1);
  });
}

test('a seek during a pause applies when playback resumes', async (context) => {
  const { receiver, session, playSource, output } = await setUpPlayback(context);
  await playSource(createMovieSource(receiver, TEST_CARD_PATH));
  session.pause();

  session.seekTo(150_000);
  assert.equal(session.getState().status, 'paused');
  session.play();

  assertWithin(await waitForTimecodeSec(output, 30), 150, 2);
});
