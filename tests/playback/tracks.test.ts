import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMovieSource } from '../support/playback/receiver-sources';
import { waitUntil } from '../support/playback/wait-until';
import { getToneHz, hasSubtitle, waitForTimecodeSec } from './output-analysis';
import { setUpPlayback, TEST_CARD_PATH } from './set-up-playback';

test('picking an audio track changes the sound', async (context) => {
  const { receiver, session, playSource, output } = await setUpPlayback(context);
  await playSource(createMovieSource(receiver, TEST_CARD_PATH));
  await waitUntil(() => getToneHz(output) === 500);
  const { audioTracks } = session.getState().tracks;
  assert.deepEqual(
    audioTracks.map(({ language }) => language),
    ['en', 'de'],
  );

  session.selectAudioTrack(audioTracks[1].id);

  await waitUntil(() => getToneHz(output) === 1000);
});

test('picking a subtitle track changes the picture', async (context) => {
  const { receiver, session, playSource, output } = await setUpPlayback(context);
  await playSource(createMovieSource(receiver, TEST_CARD_PATH));
  await waitForTimecodeSec(output, 3);
  assert.equal(output.frames.some(hasSubtitle), false);

  session.selectSubtitleTrack(session.getState().tracks.subtitleTracks[0].id);

  await waitUntil(() => output.frames.some(hasSubtitle));
});

test('shows subtitles in the preferred language', async (context) => {
  const { receiver, session, playSource, output } = await setUpPlayback(context);
  session.setPreferredLanguages({ audio: null, subtitle: 'de' });

  await playSource(createMovieSource(receiver, TEST_CARD_PATH, { startPositionMs: 100_000 }));

  await waitUntil(() => output.frames.some(hasSubtitle));
});
