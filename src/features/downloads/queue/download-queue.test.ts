import { Platform } from 'react-native';

import {
  createContent,
  FILM,
  hashContent,
  launchQueue,
  launchStalledDownload,
  listTransferRanges,
} from '../../../../tests/support/download-queue';

const DONE = { state: 'done' };
// iOS keeps the partial data of a paused transfer only.
const RANGE_AFTER_FAILURE = Platform.select({ android: 'bytes=400000-', ios: undefined });

describe('order', () => {
  it('runs one transfer at a time', async () => {
    const { harness } = await launchStalledDownload();

    const secondId = await harness.enqueue(harness.addRecording('Second', [FILM]));

    await harness.waitForDownload(secondId, { state: 'queued' });
    expect(harness.services.fileTransfer.requests).toHaveLength(1);
  });

  it('starts the next download when the running one is paused', async () => {
    const { harness, id } = await launchStalledDownload();
    const secondId = await harness.enqueue(harness.addRecording('Second', [FILM]));

    harness.queue.pause(id);

    await harness.waitForDownload(secondId, DONE);
    await harness.waitForDownload(id, { state: 'paused', receivedBytes: 400_000 });
  });

  it('continues a paused download by Range', async () => {
    const { harness, id } = await launchStalledDownload();

    harness.queue.pause(id);
    harness.queue.resume(id);

    await harness.waitForDownload(id, DONE);
    expect(listTransferRanges(harness.receiver)).toEqual([undefined, 'bytes=400000-']);
    expect(harness.hashStoredParts(id)).toEqual([hashContent(FILM)]);
  });

  it('leaves no file when a running download is removed', async () => {
    const { harness, id } = await launchStalledDownload();

    await harness.queue.remove(id);

    expect(harness.queue.getDownloads()).toEqual([]);
    expect(await harness.services.downloadStorage.listFileNames()).toEqual([]);
  });

  it('adds a recording once when it is requested twice at the same moment', async () => {
    const { queue, receiverId, addRecording } = await launchQueue();
    const recording = addRecording('Film', [FILM]);

    const results = await Promise.all([
      queue.enqueue(receiverId, recording),
      queue.enqueue(receiverId, { ...recording, filePath: '/hdd/movie/Film.ts' }),
    ]);

    expect(results.map(({ outcome }) => outcome)).toEqual(['added', 'duplicate']);
  });
});

describe('free space', () => {
  it.each([
    [1_099_999, 'notEnoughStorage'],
    [1_100_000, 'added'],
  ])('of %i bytes gives %s for 1,000,000 bytes', async (freeBytes, outcome) => {
    const { queue, services, receiverId, addRecording } = await launchQueue();
    services.downloadStorage.setFreeSpaceBytes(freeBytes);

    const result = await queue.enqueue(receiverId, addRecording('Film', [FILM]));

    expect(result.outcome).toBe(outcome);
  });

  it('counts what the queue has yet to write', async () => {
    const { harness } = await launchStalledDownload();
    harness.services.downloadStorage.setFreeSpaceBytes(1_500_000);

    const result = await harness.queue.enqueue(
      harness.receiverId,
      harness.addRecording('Second', [FILM]),
    );

    expect(result).toEqual({
      outcome: 'notEnoughStorage',
      requiredBytes: 1_760_000,
      freeBytes: 1_500_000,
    });
  });

  it('asks the receiver for a size that is not listed', async () => {
    const { queue, services, receiverId, addRecording } = await launchQueue();
    services.downloadStorage.setFreeSpaceBytes(500_000);

    const result = await queue.enqueue(receiverId, {
      ...addRecording('Film', [FILM]),
      sizeBytes: null,
    });

    expect(result).toMatchObject({ outcome: 'notEnoughStorage', requiredBytes: 1_100_000 });
  });

  it('is checked again with the real size before the transfer', async () => {
    const harness = await launchQueue();
    harness.services.downloadStorage.setFreeSpaceBytes(500_000);

    const id = await harness.enqueue({ ...harness.addRecording('Film', [FILM]), sizeBytes: 1000 });

    await harness.waitForDownload(id, { failure: { title: 'Not enough storage' } });
    expect(harness.services.fileTransfer.requests).toEqual([]);
  });

  it('fails a download on a full disk, frees its space and keeps the others', async () => {
    const harness = await launchQueue();
    const keptId = await harness.enqueue(harness.addRecording('Kept', [FILM]));
    await harness.waitForDownload(keptId, DONE);
    harness.failNextTransfer({ kind: 'hold' });
    const id = await harness.enqueue(harness.addRecording('Film', [FILM]));
    await harness.waitForDownload(id, { state: 'downloading' });

    harness.services.downloadStorage.setFreeSpaceBytes(300_000);
    harness.receiver.clearFaults();

    await harness.waitForDownload(id, { failure: { title: 'This device’s storage is full' } });
    expect(await harness.services.downloadStorage.getFreeSpaceBytes()).toBe(300_000);
    expect(harness.hashStoredParts(keptId)).toEqual([hashContent(FILM)]);
  });
});

describe('network', () => {
  it('resumes by itself after a dropped connection', async () => {
    const harness = await launchQueue();
    harness.failNextTransfer({ kind: 'drop', afterBytes: 400_000 });

    const id = await harness.enqueue(harness.addRecording('Film', [FILM]));

    await harness.waitForDownload(id, DONE);
    expect(listTransferRanges(harness.receiver)).toEqual([undefined, RANGE_AFTER_FAILURE]);
    expect(harness.hashStoredParts(id)).toEqual([hashContent(FILM)]);
  });

  it('starts over when the receiver ignores Range', async () => {
    const { harness, id } = await launchStalledDownload();
    harness.queue.pause(id);
    harness.failNextTransfer({ kind: 'ignore-range' });

    harness.queue.resume(id);

    await harness.waitForDownload(id, DONE);
    expect(harness.hashStoredParts(id)).toEqual([hashContent(FILM)]);
  });

  it.each([
    ['none', 'noNetwork'],
    ['cellular', 'noWifi'],
  ])('pauses on the network type %s and resumes on Wi-Fi', async (networkType, pauseReason) => {
    const { harness, id } = await launchStalledDownload();

    harness.services.network.setNetworkType(networkType);
    await harness.waitForDownload(id, { state: 'paused', pauseReason });
    harness.services.network.setNetworkType('wifi');

    await harness.waitForDownload(id, DONE);
    expect(listTransferRanges(harness.receiver)).toEqual([undefined, 'bytes=400000-']);
  });

  it('uses mobile data once Wi-Fi only is turned off', async () => {
    const harness = await launchQueue();
    harness.services.network.setNetworkType('cellular');
    const id = await harness.enqueue(harness.addRecording('Film', [FILM]));
    await harness.waitForDownload(id, { pauseReason: 'noWifi' });

    await harness.preferences.set('downloadsOnWifiOnly', false);

    await harness.waitForDownload(id, DONE);
  });

  it('leaves a download paused by the user when the network returns', async () => {
    const { harness, id } = await launchStalledDownload();
    harness.queue.pause(id);
    const secondId = await harness.enqueue(harness.addRecording('Second', [FILM]));

    harness.services.network.setNetworkType('none');
    harness.services.network.setNetworkType('wifi');

    await harness.waitForDownload(secondId, DONE);
    await harness.waitForDownload(id, { pauseReason: 'user' });
  });

  it('waits for an unreachable receiver, in order', async () => {
    const harness = await launchQueue();
    await harness.receiver.stop();
    const firstId = await harness.enqueue(harness.addRecording('First', [FILM]));
    const secondId = await harness.enqueue(harness.addRecording('Second', [FILM]));
    await harness.waitForDownload(firstId, { state: 'paused', pauseReason: 'unreachable' });

    await harness.receiver.start();

    await harness.waitForDownload(secondId, DONE);
    expect(harness.services.fileTransfer.requests.map(({ fileName }) => fileName)).toEqual([
      `${firstId}.0.ts`,
      `${secondId}.0.ts`,
    ]);
  });
});

describe('deleting the receiver', () => {
  const RECEIVER_REMOVED = { failure: { title: 'Not finished, receiver removed' } };

  it('fails a running download', async () => {
    const { harness, id } = await launchStalledDownload();

    await harness.receivers.deleteReceiver(harness.receiverId);

    await harness.waitForDownload(id, RECEIVER_REMOVED);
  });

  it('fails a paused download', async () => {
    const { harness, id } = await launchStalledDownload();
    harness.queue.pause(id);

    await harness.receivers.deleteReceiver(harness.receiverId);

    await harness.waitForDownload(id, RECEIVER_REMOVED);
  });

  it('replaces an error that asks for a retry', async () => {
    const harness = await launchQueue();
    harness.failNextTransfer({ kind: 'html' });
    const id = await harness.enqueue(harness.addRecording('Film', [FILM]));
    await harness.waitForDownload(id, { state: 'failed' });

    await harness.receivers.deleteReceiver(harness.receiverId);

    await harness.waitForDownload(id, RECEIVER_REMOVED);
  });
});

describe('the next launch', () => {
  it('continues a download that was running', async () => {
    const { harness, id } = await launchStalledDownload();

    harness.kill();
    await harness.launch();

    await harness.waitForDownload(id, DONE);
    expect(listTransferRanges(harness.receiver)).toEqual([undefined, RANGE_AFTER_FAILURE]);
    expect(harness.hashStoredParts(id)).toEqual([hashContent(FILM)]);
  });

  it('keeps a paused download paused', async () => {
    const { harness, id } = await launchStalledDownload();
    harness.queue.pause(id);

    harness.kill();
    await harness.launch();

    expect(harness.queue.getDownloads()).toMatchObject([{ id, state: 'paused' }]);
  });

  it('does not transfer a finished part again', async () => {
    const harness = await launchQueue();
    const parts = [createContent(1000, 1), FILM];
    harness.failNextTransfer({ kind: 'stall', afterBytes: 1000 });
    harness.failNextTransfer({ kind: 'stall', afterBytes: 400_000 });
    const id = await harness.enqueue(harness.addRecording('Split', parts));
    await harness.waitForBytes(401_000);

    harness.kill();
    await harness.launch();

    await harness.waitForDownload(id, DONE);
    expect(listTransferRanges(harness.receiver)).toEqual([
      undefined,
      undefined,
      RANGE_AFTER_FAILURE,
    ]);
    expect(harness.hashStoredParts(id)).toEqual(parts.map(hashContent));
  });
});
