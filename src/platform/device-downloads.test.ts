import { Platform } from 'react-native';

import { describeOnPlatform } from '../../tests/support/platform';

// Only the native task is replaced, so the library's own DownloadTask state machine runs.
const requireModule = jest.spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule');
const { Directory, File, Paths } = jest.requireActual('expo-file-system');
const nativeModule = requireModule.mock.results.find(({ value }) => value.FileSystemFile).value;
const { createDeviceDownloads } = jest.requireActual('./device-downloads');

const GIGABYTE = 1024 ** 3;
const SOURCE_URL = 'http://127.0.0.1/file?file=%2Fmedia%2Fhdd%2Fmovie%2FFilm.ts';
const HEADERS = { Authorization: 'Basic cm9vdDpzZWNyZXQ=' };
const FILE_URI = 'file:///mock/document/downloads/a.ts';
const IOS_RESUME_DATA = 'YnBsaXN0MDA=';
const isAndroid = Platform.OS === 'android';

let nativeTask: NativeTask;
let fileSizeBytes = 0;

// The in-memory file system cannot hold gigabytes, so the size is tracked apart.
function writeFile(sizeBytes: number) {
  new File(FILE_URI).create({ overwrite: true, intermediates: true });
  fileSizeBytes = sizeBytes;
}

/** Android writes into the destination; iOS creates it on completion. */
class NativeTask {
  request;
  isStarted = true;
  private listener;
  private resolve;
  private reject;

  constructor() {
    nativeTask = this;
  }
  addListener(_eventName, listener) {
    this.listener = listener;
    return { remove: () => (this.listener = undefined) };
  }
  start(url, file, options) {
    return this.resume(url, file, undefined, options);
  }
  resume(url, file, resumeData, { headers }) {
    this.request = { url, fileUri: file.uri, resumeData, headers };
    return new Promise((resolve, reject) => Object.assign(this, { resolve, reject }));
  }
  pause() {
    if (this.isStarted) this.resolve(null);
    return { resumeData: isAndroid ? String(fileSizeBytes) : IOS_RESUME_DATA };
  }
  receiveBytes(bytesWritten: number) {
    this.isStarted = true;
    if (isAndroid) writeFile(bytesWritten);
    this.listener({ bytesWritten, totalBytes: 6 * GIGABYTE });
  }
  complete() {
    writeFile(6 * GIGABYTE);
    this.resolve(FILE_URI);
  }
  fail(reason: string) {
    this.reject(new Error(`Unable to download a file: ${reason}`));
  }
}

function startTransfer(downloads = createDeviceDownloads(), changes = {}) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = downloads.fileTransfer.downloadFile({
    url: SOURCE_URL,
    headers: HEADERS,
    fileName: 'a.ts',
    onProgress,
    signal: controller.signal,
    ...changes,
  });
  return { downloads, result, onProgress, pause: () => controller.abort() };
}

async function pauseAfterFiveGigabytes() {
  const { downloads, result, pause } = startTransfer();
  nativeTask.receiveBytes(5 * GIGABYTE);
  pause();
  return { downloads, result: await result };
}

async function failAfterFiveGigabytes(reason: string) {
  const { downloads, result } = startTransfer();
  nativeTask.receiveBytes(5 * GIGABYTE);
  nativeTask.fail(reason);
  return { downloads, result: await result };
}

function setFreeSpace(freeSpaceBytes: number) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeSpaceBytes);
}

beforeEach(() => {
  nativeModule.FileSystemDownloadTask = NativeTask;
  jest
    .spyOn(nativeModule.FileSystemFile.prototype, 'size', 'get')
    .mockImplementation(() => fileSizeBytes);
  setFreeSpace(64 * GIGABYTE);
  const directory = new Directory(Paths.document, 'downloads');
  directory.create({ idempotent: true });
  directory.delete();
  fileSizeBytes = 0;
});

it('downloads into the documents directory with the given headers', () => {
  startTransfer();

  expect(nativeTask.request).toEqual({ url: SOURCE_URL, fileUri: FILE_URI, headers: HEADERS });
});

it('reports progress and the final size above 4 GB', async () => {
  const { result, onProgress } = startTransfer();

  nativeTask.receiveBytes(5 * GIGABYTE);
  nativeTask.complete();

  await expect(result).resolves.toEqual({ outcome: 'completed', sizeBytes: 6_442_450_944 });
  expect(onProgress).toHaveBeenCalledWith(5_368_709_120);
});

it('pauses when the signal aborts', async () => {
  expect((await pauseAfterFiveGigabytes()).result).toEqual({ outcome: 'paused' });
});

it('repeats a pause that arrived before the native task had started', async () => {
  const { result, pause } = startTransfer();
  nativeTask.isStarted = false;

  pause();
  nativeTask.receiveBytes(8192);

  await expect(result).resolves.toEqual({ outcome: 'paused' });
});

it('starts from the beginning after the file was deleted', async () => {
  const { downloads } = await pauseAfterFiveGigabytes();

  await downloads.downloadStorage.deleteFile('a.ts');
  startTransfer(downloads);

  expect(nativeTask.request.resumeData).toBeUndefined();
});

it.each([
  ['HTTP 401', { kind: 'http', status: 401 }],
  ['server returned HTTP 404', { kind: 'http', status: 404 }],
  ['unexpected end of stream', { kind: 'network' }],
  ['Die Netzwerkverbindung wurde unterbrochen.', { kind: 'network' }],
  ['write failed: ENOSPC (No space left on device)', { kind: 'diskFull' }],
  ['Failed to move downloaded file: denied', { kind: 'unknown' }],
])('classifies the native error "%s"', async (reason, failure) => {
  expect((await failAfterFiveGigabytes(reason)).result).toMatchObject({
    outcome: 'failed',
    failure,
  });
});

it('recognizes a full disk behind a localized error', async () => {
  setFreeSpace(GIGABYTE / 2);

  const { result } = await failAfterFiveGigabytes('Auf dem Gerät ist kein Speicherplatz frei.');

  expect(result).toEqual({ outcome: 'failed', failure: { kind: 'diskFull' } });
});

it('lists nothing before the first download', async () => {
  const { downloadStorage } = createDeviceDownloads();

  await expect(downloadStorage.listFileNames()).resolves.toEqual([]);
  await expect(downloadStorage.getFileSizeBytes('a.ts')).resolves.toBeNull();
});

it('lists files by relative name', async () => {
  writeFile(10);

  await expect(createDeviceDownloads().downloadStorage.listFileNames()).resolves.toEqual(['a.ts']);
});

it('replaces the content of a text file', async () => {
  const { downloadStorage } = createDeviceDownloads();

  await downloadStorage.writeTextFile('a.json', '{"title":"A longer title"}');
  await downloadStorage.writeTextFile('a.json', '{"title":"Grün"}');

  await expect(downloadStorage.readTextFile('a.json')).resolves.toBe('{"title":"Grün"}');
});

describeOnPlatform('android', () => {
  it('resumes from the file size after a lost connection', async () => {
    const { downloads } = await failAfterFiveGigabytes('timeout');

    startTransfer(downloads);

    expect(nativeTask.request).toMatchObject({ resumeData: '5368709120', headers: HEADERS });
  });

  it('resumes from the file size after the app was killed', () => {
    writeFile(5 * GIGABYTE);

    startTransfer(createDeviceDownloads());

    expect(nativeTask.request.resumeData).toBe('5368709120');
  });
});

describeOnPlatform('ios', () => {
  it('resumes a paused transfer with the resume data of the system', async () => {
    const { downloads } = await pauseAfterFiveGigabytes();

    startTransfer(downloads);

    expect(nativeTask.request.resumeData).toBe(IOS_RESUME_DATA);
  });

  it.each([{ url: 'http://127.0.0.2/file' }, { headers: { Authorization: 'Basic bmV3' } }])(
    'restarts for %j, since resume data embeds the old request',
    async (changes) => {
      const { downloads } = await pauseAfterFiveGigabytes();

      startTransfer(downloads, changes);

      expect(nativeTask.request).toMatchObject({ ...changes, resumeData: undefined });
    },
  );

  it('restarts after a lost connection', async () => {
    const { downloads } = await failAfterFiveGigabytes('The network connection was lost.');

    startTransfer(downloads);

    expect(nativeTask.request.resumeData).toBeUndefined();
  });

  it('restarts after the app was killed', async () => {
    await pauseAfterFiveGigabytes();

    startTransfer(createDeviceDownloads());

    expect(nativeTask.request.resumeData).toBeUndefined();
  });
});
