import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { TEST_LOGIN } from '../../../../dev/test-logins';
import {
  createContent,
  FILM,
  hashContent,
  launchQueue,
  launchStalledDownload,
} from '../../../../tests/support/download-queue';
import { describeOnPlatform } from '../../../../tests/support/platform';

const DONE = { state: 'done' };

async function launchFinishedDownload(options?) {
  const harness = await launchQueue(options);
  const id = await harness.enqueue(harness.addRecording('Film', [FILM]));
  await harness.waitForDownload(id, DONE);
  return { harness, id, storage: harness.services.downloadStorage };
}

describe.each(['openwebif', 'openwebif-old', 'dreambox'])('on %s', (mode) => {
  it('downloads a path with reserved characters and no listed size under a generated name', async () => {
    const harness = await launchQueue({ receiver: { mode } });
    const recording = { ...harness.addRecording('50% Grün + Co #2', [FILM]), sizeBytes: null };

    const id = await harness.enqueue(recording);

    await harness.waitForDownload(id, { state: 'done', totalBytes: 1_000_000 });
    expect(harness.hashStoredParts(id)).toEqual([hashContent(FILM)]);
    expect(await harness.services.downloadStorage.listFileNames()).toEqual([
      `${id}.0.ts`,
      `${id}.json`,
    ]);
  });

  it('fails for a missing file', async () => {
    const harness = await launchQueue({ receiver: { mode } });
    const recording = harness.addRecording('Film', [FILM]);
    harness.receiver.deleteFile(recording.filePath);

    const id = await harness.enqueue(recording);

    await harness.waitForDownload(id, { state: 'failed' });
    expect(await harness.services.downloadStorage.listFileNames()).toEqual([]);
  });
});

describe('a wrong response', () => {
  it.each([
    ['an error page', { kind: 'html' }, 'The file arrived incomplete'],
    [
      'a short file',
      { kind: 'body', body: 'G'.repeat(999_999), contentType: 'video/mp2t' },
      'The file arrived incomplete',
    ],
    ['a server error', { kind: 'status', status: 503 }, expect.stringContaining('503')],
  ])('such as %s fails, and succeeds on retry', async (_name, fault, title) => {
    const harness = await launchQueue();
    harness.failNextTransfer(fault);
    const id = await harness.enqueue(harness.addRecording('Film', [FILM]));
    await harness.waitForDownload(id, { state: 'failed', failure: { title } });

    harness.queue.resume(id);

    await harness.waitForDownload(id, DONE);
    expect(harness.hashStoredParts(id)).toEqual([hashContent(FILM)]);
  });

  describeOnPlatform('android', () => {
    it('that a kill left behind is not continued', async () => {
      const { harness, id } = await launchStalledDownload();
      harness.kill();
      writeFileSync(harness.services.downloadStorage.getFilePath(`${id}.0.ts`), '<h1>Login</h1>');

      await harness.launch();

      await harness.waitForDownload(id, DONE);
      expect(harness.hashStoredParts(id)).toEqual([hashContent(FILM)]);
    });
  });

  it('keeps its error text after a restart', async () => {
    const harness = await launchQueue();
    const id = await harness.enqueue(harness.addRecording('Empty', [Buffer.alloc(0)]));
    await harness.waitForDownload(id, { state: 'failed' });

    harness.kill();
    await harness.launch();

    await harness.waitForDownload(id, {
      failure: { title: 'The recording is empty or unreadable' },
    });
  });
});

describe('a source that changes', () => {
  it.each([1_000_000, 300_000, 1_200_000])(
    'to %i bytes during a pause is not spliced',
    async (sizeBytes) => {
      const { harness, recording, id } = await launchStalledDownload();
      const replacement = createContent(sizeBytes, 1);
      harness.queue.pause(id);
      harness.receiver.writeFile(recording.filePath, replacement);

      harness.queue.resume(id);

      await harness.waitForDownload(id, DONE);
      expect(harness.hashStoredParts(id)).toEqual([hashContent(replacement)]);
    },
  );

  it('by gaining a part during the transfer is downloaded with that part', async () => {
    const harness = await launchQueue();
    const recording = harness.addRecording('Film', [FILM]);
    const laterPart = createContent(5000, 1);
    harness.failNextTransfer({ kind: 'hold' });
    const id = await harness.enqueue(recording);
    await harness.waitForDownload(id, { state: 'downloading' });

    harness.receiver.writeFile(`${recording.filePath}.001`, laterPart);
    harness.receiver.clearFaults();

    await harness.waitForDownload(id, DONE);
    expect(harness.hashStoredParts(id)).toEqual([FILM, laterPart].map(hashContent));
  });

  it('is downloaded only after the timer that records it has ended', async () => {
    const harness = await launchQueue();
    const recording = harness.addRecording('Film', [FILM.subarray(0, 1000)]);
    harness.receiver.startRecording('Terra Wild HD', recording.filePath);
    const id = await harness.enqueue(recording);
    await harness.waitForDownload(id, { state: 'paused', pauseReason: 'stillRecording' });

    harness.receiver.writeFile(recording.filePath, FILM);
    const client = await harness.receivers.getClient(harness.receiverId);
    await client.deleteTimer((await client.getTimers()).find(({ state }) => state === 'running'));

    await harness.waitForDownload(id, DONE);
    expect(harness.services.fileTransfer.requests).toHaveLength(1);
    expect(harness.hashStoredParts(id)).toEqual([hashContent(FILM)]);
  });
});

describe('credentials', () => {
  it('are in neither the database nor the metadata file', async () => {
    const { harness, id, storage } = await launchFinishedDownload({
      receiver: { webLogin: TEST_LOGIN },
    });
    const [{ headers }] = harness.services.fileTransfer.requests;

    const storedText =
      readFileSync(harness.services.databasePath, 'latin1') +
      (await storage.readTextFile(`${id}.json`));

    expect(storedText).not.toContain(TEST_LOGIN.password);
    expect(storedText).not.toContain(headers.Authorization.replace('Basic ', ''));
  });

  it('are not sent to another device that has the address on the next network', async () => {
    const { harness, id } = await launchStalledDownload({ receiver: { webLogin: TEST_LOGIN } });
    harness.receiver.injectFault('*', { kind: 'html' });
    harness.receiver.clearRequests();

    harness.services.network.setNetworkType('wifi');
    harness.receivers.handleNetworkChange();

    await harness.waitForDownload(id, { state: 'paused', pauseReason: 'unreachable' });
    expect(harness.receiver.requests).not.toEqual([]);
    expect(harness.receiver.requests.filter(({ headers }) => headers.authorization)).toEqual([]);
  });
});

describe('stored files', () => {
  it('of an unfinished download are deleted once its row is lost', async () => {
    const { harness } = await launchStalledDownload();
    harness.kill();
    await harness.app.database.exec('DELETE FROM downloads');
    await harness.services.downloadStorage.writeTextFile('unknown.0.ts', 'partial');

    await harness.launch();

    expect(await harness.services.downloadStorage.listFileNames()).toEqual([]);
  });

  it.each([
    ['lost', 'DELETE FROM downloads'],
    ['damaged', `UPDATE downloads SET json = '{'`],
    ['outdated', `UPDATE downloads SET json = json_set(json, '$.state', 'downloading')`],
  ])('restore a finished download whose row is %s', async (_name, statement) => {
    const { harness, id } = await launchFinishedDownload();
    harness.kill();
    await harness.app.database.exec(statement);

    await harness.launch();

    expect(harness.queue.getDownloads()).toMatchObject([
      { id, state: 'done', recording: { title: 'Film' } },
    ]);
    expect(harness.hashStoredParts(id)).toEqual([hashContent(FILM)]);
  });

  it('of a finished download are kept even when its metadata file is damaged too', async () => {
    const { harness, id, storage } = await launchFinishedDownload();
    harness.kill();
    await harness.app.database.exec('DELETE FROM downloads');
    await storage.writeTextFile(`${id}.json`, '{');

    await harness.launch();

    expect(await storage.getFileSizeBytes(`${id}.0.ts`)).toBe(1_000_000);
  });

  it('that are gone make the download fail, and are fetched again on retry', async () => {
    const { harness, id, storage } = await launchFinishedDownload();
    harness.kill();
    rmSync(storage.getFilePath(`${id}.0.ts`));
    await harness.launch();
    await harness.waitForDownload(id, { failure: { title: 'No longer on this device' } });

    harness.queue.resume(id);

    await harness.waitForDownload(id, DONE);
    expect(harness.hashStoredParts(id)).toEqual([hashContent(FILM)]);
  });

  it('of a deleted download do not bring it back', async () => {
    const { harness, id } = await launchFinishedDownload();
    await harness.queue.remove(id);

    harness.kill();
    await harness.launch();

    expect(harness.queue.getDownloads()).toEqual([]);
  });
});
