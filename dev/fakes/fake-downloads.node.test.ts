import { randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeReceiver, type FakeReceiver } from '../receiver/fake-receiver';
import { createFakeDownloads, type FakeDownloads } from './fake-downloads';

const FILE_PATH = '/media/hdd/movie/Film.ts';
const CONTENT = randomBytes(400_000);
let receiver: FakeReceiver;
let directory: string;

function downloadFile({ fileTransfer }: FakeDownloads, { pausesEarly = false } = {}) {
  const controller = new AbortController();
  return fileTransfer.downloadFile({
    url: `${receiver.webUrl}/file?file=${encodeURIComponent(FILE_PATH)}`,
    headers: {},
    fileName: 'a.ts',
    onProgress: () => pausesEarly && controller.abort(),
    signal: controller.signal,
  });
}

function hasSourceContent({ downloadStorage }: FakeDownloads) {
  return readFileSync(downloadStorage.getFilePath('a.ts')).equals(CONTENT);
}

const sentRangeHeader = () => receiver.getRequests('file').at(-1).headers.range !== undefined;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'sidetuner-'));
  receiver = await createFakeReceiver();
  receiver.writeFile(FILE_PATH, CONTENT);
});

afterEach(async () => {
  await receiver.stop();
  rmSync(directory, { recursive: true });
});

describe.each([
  ['android', true],
  ['ios', false],
] as const)('on %s', (platform, keepsPartialData) => {
  it('resumes a paused transfer by Range', async () => {
    const downloads = createFakeDownloads(platform, directory);
    await downloadFile(downloads, { pausesEarly: true });

    await downloadFile(downloads);

    expect([sentRangeHeader(), hasSourceContent(downloads)]).toEqual([true, true]);
  });

  it('starts again when the receiver ignores the Range header', async () => {
    const downloads = createFakeDownloads(platform, directory);
    await downloadFile(downloads, { pausesEarly: true });
    receiver.injectFault('file', { kind: 'ignore-range' });

    await downloadFile(downloads);

    expect(hasSourceContent(downloads)).toBe(true);
  });

  it(`keeps partial data after a lost connection: ${keepsPartialData}`, async () => {
    const downloads = createFakeDownloads(platform, directory);
    receiver.injectFault('file', { kind: 'drop', afterBytes: 200_000 }, { count: 1 });

    const result = await downloadFile(downloads);
    await downloadFile(downloads);

    expect(result).toEqual({ outcome: 'failed', failure: { kind: 'network' } });
    expect([sentRangeHeader(), hasSourceContent(downloads)]).toEqual([keepsPartialData, true]);
  });

  it(`keeps partial data after the app was killed: ${keepsPartialData}`, async () => {
    const downloads = createFakeDownloads(platform, directory);
    await downloadFile(downloads, { pausesEarly: true });

    downloads.fileTransfer.terminateProcess();
    await downloadFile(downloads);

    expect(sentRangeHeader()).toBe(keepsPartialData);
  });

  it('fails when the disk is full', async () => {
    const downloads = createFakeDownloads(platform, directory);
    downloads.downloadStorage.setFreeSpaceBytes(100_000);

    await expect(downloadFile(downloads)).resolves.toEqual({
      outcome: 'failed',
      failure: { kind: 'diskFull' },
    });
  });
});
