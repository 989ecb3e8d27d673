import fc from 'fast-check';

import {
  createContent,
  getPartPath,
  hashContent,
  launchQueue,
} from '../../../../tests/support/download-queue';
import { flushPromises } from '../../../../tests/support/platform';

const RUN_OPTIONS = { seed: 20270110, numRuns: 200, endOnFailure: true };
const MAX_RETRY_DELAY_MS = 15_000;

// `noBias` avoids the preference for small numbers: only a file above 256 KiB is resumed.
const sizeArbitrary = fc.noBias(fc.integer({ min: 1, max: 900_000 }));

/** What happens to one transfer. */
const stepArbitrary = fc.record({
  response: fc.constantFrom('normal', 'normal', 'normal', 'ignore-range', 'html'),
  interruption: fc.constantFrom('none', 'drop', 'drop', 'kill', 'kill', 'pause', 'offline'),
  atBytes: fc.noBias(fc.integer({ min: 1, max: 700_000 })),
  change: fc.constantFrom('none', 'none', 'none', 'beforeRequest', 'duringTransfer'),
  // Null keeps the size, so that only Last-Modified tells.
  changedSizeBytes: fc.option(sizeArbitrary, { freq: 2 }),
});

const scheduleArbitrary = fc.record({
  recordings: fc.array(fc.array(sizeArbitrary, { minLength: 1, maxLength: 2 }), {
    minLength: 1,
    maxLength: 2,
  }),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 5 }),
});

/** Applies the steps of a schedule to the transfers of the real queue, one step each. */
function createScheduleRunner(harness) {
  const { receiver, receivers, services } = harness;
  const { downloadFile } = services.fileTransfer;
  const { request: sendRequest } = receivers;
  let steps = [];
  let contentSeed = 0;
  let isKilled = false;
  let openRequests = new Set();

  const interruptions = {
    kill() {
      harness.kill();
      isKilled = true;
    },
    pause(downloadId) {
      harness.queue.pause(downloadId);
      harness.queue.resume(downloadId);
    },
    offline() {
      services.network.setNetworkType('none');
      services.network.setNetworkType('wifi');
    },
  };

  function injectFault({ response, interruption, atBytes }) {
    if (response !== 'normal') receiver.injectFault('file', { kind: response }, { count: 1 });
    else if (interruption === 'drop') {
      receiver.injectFault('file', { kind: 'drop', afterBytes: atBytes }, { count: 1 });
    }
  }

  services.fileTransfer.downloadFile = (request) => {
    const step = steps.shift();
    if (!step) return downloadFile(request);
    const path = new URL(request.url).searchParams.get('file');
    const changeSource = () => {
      const sizeBytes = step.changedSizeBytes ?? receiver.readFile(path).length;
      receiver.writeFile(path, createContent(sizeBytes, ++contentSeed));
    };
    let hasTriggered = false;
    const onProgress = (receivedBytes) => {
      request.onProgress(receivedBytes);
      if (hasTriggered || receivedBytes < step.atBytes) return;
      hasTriggered = true;
      if (step.change === 'duringTransfer') changeSource();
      interruptions[step.interruption]?.(request.fileName.split('.')[0]);
    };
    if (step.change === 'beforeRequest') changeSource();
    injectFault(step);
    return downloadFile({ ...request, onProgress });
  };

  receivers.request = (receiverId, send) => {
    const request = sendRequest(receiverId, send);
    openRequests.add(request);
    return request.finally(() => openRequests.delete(request));
  };

  /** Relaunches a killed app, retries as a user would, and skips the waits between attempts. */
  async function runUntilDone() {
    while (harness.queue.getDownloads().some(({ state }) => state !== 'done')) {
      await flushPromises();
      if (isKilled) {
        isKilled = false;
        openRequests = new Set();
        await harness.launch();
      } else if (openRequests.size === 0) {
        const failed = harness.queue.getDownloads().filter(({ state }) => state === 'failed');
        failed.forEach(({ id }) => harness.queue.resume(id));
        jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
      }
    }
  }

  return async function runSchedule(schedule) {
    steps = [...schedule.steps];
    const recordings = schedule.recordings.map((sizes) =>
      harness.addRecording(
        `Film ${++contentSeed}`,
        sizes.map((size) => createContent(size, ++contentSeed)),
      ),
    );
    const ids = await Promise.all(recordings.map(harness.enqueue));
    await runUntilDone();
    return ids.map((id, index) => ({
      id,
      sourcePaths: schedule.recordings[index].map((_size, partIndex) =>
        getPartPath(recordings[index].filePath, partIndex),
      ),
    }));
  };
}

it('ends every schedule with files identical to their source, and no other file', async () => {
  const harness = await launchQueue();
  const { receiver, services } = harness;
  const runSchedule = createScheduleRunner(harness);
  const freeBytes = await services.downloadStorage.getFreeSpaceBytes();

  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const downloads = await runSchedule(schedule);

    expect(downloads.map(({ id }) => harness.hashStoredParts(id))).toEqual(
      downloads.map(({ sourcePaths }) =>
        sourcePaths.map((path) => hashContent(receiver.readFile(path))),
      ),
    );
    const expectedNames = downloads.flatMap(({ id, sourcePaths }) => [
      `${id}.json`,
      ...sourcePaths.map((_path, index) => `${id}.${index}.ts`),
    ]);
    expect((await services.downloadStorage.listFileNames()).sort()).toEqual(expectedNames.sort());

    // The free space also counts the partial data that iOS keeps outside the directory.
    await Promise.all(downloads.map(({ id }) => harness.queue.remove(id)));
    expect(await services.downloadStorage.getFreeSpaceBytes()).toBe(freeBytes);
    downloads
      .flatMap(({ sourcePaths }) => sourcePaths)
      .forEach((path) => receiver.deleteFile(path));
  });

  await fc.assert(property, RUN_OPTIONS);

  const resumedRequests = receiver.getRequests('file').filter(({ headers }) => headers.range);
  expect(resumedRequests.length).toBeGreaterThan(20);
});
