import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TEST_LOGIN } from '../../dev/test-logins';
import {
  createLiveSource,
  createMovieSource,
  getConnection,
} from '../support/playback/receiver-sources';
import { waitUntil } from '../support/playback/wait-until';
import { setUpPlayback, TEST_CARD_PATH } from './set-up-playback';

// Each of these waits for the 10 s timeout without decoding anything.
describe('a channel whose stream opens but never plays', { concurrency: true }, () => {
  test('fails when its bytes do not decode', async (context) => {
    const { receiver, session, waitForStatus, getOpenChannelNames } = await setUpPlayback(context, {
      signals: { 'Farline News': 'undecodable' },
    });

    session.load(createLiveSource(receiver, 'Farline News'));
    await waitForStatus('failed');

    assert.equal(session.getState().failure.kind, 'unavailable');
    await waitUntil(() => getOpenChannelNames().length === 0);
  });

  for (const [signal, kind] of [
    ['scrambled', 'scrambled'],
    ['silent', 'noData'],
  ] as const) {
    test(`is diagnosed as ${kind} when it is ${signal}`, async (context) => {
      const { receiver, session, waitForDiagnosis } = await setUpPlayback(context, {
        signals: { 'Farline News': signal },
      });

      session.load(createLiveSource(receiver, 'Farline News'));

      assert.equal((await waitForDiagnosis()).kind, kind);
    });
  }
});

for (const mode of ['openwebif', 'dreambox'] as const) {
  test(`names a tuner that a recording holds on ${mode}`, async (context) => {
    const { receiver, session, waitForDiagnosis } = await setUpPlayback(context, {
      mode,
      tunerCount: 1,
    });
    receiver.startRecording('Terra Wild HD');

    session.load(createLiveSource(receiver, 'Farline News'));

    assert.equal((await waitForDiagnosis()).kind, 'tunerBusy');
  });
}

test('names a wrong stream login, without the password', async (context) => {
  const { receiver, session, waitForDiagnosis } = await setUpPlayback(context, {
    streamLogin: TEST_LOGIN,
  });
  const connection = { ...getConnection(receiver), password: 'mistyped' };

  session.load(createLiveSource(receiver, 'Farline News', connection));

  assert.equal((await waitForDiagnosis()).kind, 'unauthorized');
  assert.doesNotMatch(JSON.stringify(session.getState()), /mistyped/);
});

test('names a receiver that is switched off', async (context) => {
  const { receiver, session, waitForDiagnosis } = await setUpPlayback(context);
  await receiver.stop();

  session.load(createLiveSource(receiver, 'Farline News'));

  assert.equal((await waitForDiagnosis()).kind, 'unreachable');
});

test('names a recording that was deleted after it was resolved', async (context) => {
  const { receiver, session, waitForDiagnosis } = await setUpPlayback(context);
  const source = createMovieSource(receiver, TEST_CARD_PATH);
  const locations = await source.resolveLocations(new AbortController().signal);
  receiver.deleteFile(TEST_CARD_PATH);

  session.load({ ...source, resolveLocations: async () => locations });

  assert.equal((await waitForDiagnosis()).kind, 'missingFile');
});

test('names a recording that is no media file', async (context) => {
  const { receiver, session, waitForDiagnosis } = await setUpPlayback(context);
  receiver.writeFile('/media/hdd/movie/Broken.mkv', Buffer.alloc(100_000, 'no media'));

  session.load(createMovieSource(receiver, '/media/hdd/movie/Broken.mkv'));

  assert.equal((await waitForDiagnosis()).kind, 'unsupportedFormat');
});
