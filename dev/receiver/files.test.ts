import { Buffer } from 'node:buffer';

import { waitUntil } from '../../tests/support/playback/wait-until';
import {
  createBufferContent,
  createGrowingContent,
  createPatternContent,
} from './recordings/file-content';
import { createRecording } from './recordings/recording';
import { fetchJson, fetchPath, fetchText, startReceiver } from './test-support';

const file = '/media/hdd/movie/digits.ts';

function startWithFile(options = {}, spec = {}) {
  const content = createBufferContent(Buffer.from('0123456789'));
  return startReceiver({
    recordings: [createRecording({ path: file, content, ...spec })],
    ...options,
  });
}

function fetchRange(receiver, range, method = 'GET') {
  return fetchPath(receiver, '/file', { file }, { method, headers: { Range: range } });
}

describe('movielist', () => {
  it('lists subdirectories by bare name, trash included', async () => {
    const { bookmarks } = await fetchJson(await startReceiver(), '/api/movielist');

    expect(bookmarks).toEqual(['Series', 'Films', 'Concerts', '.Trash']);
  });

  it('reports a colon as %3a with size 0', async () => {
    const receiver = await startWithFile({}, { path: '/media/hdd/movie/a:b.ts' });

    expect((await fetchJson(receiver, '/api/movielist')).movies).toMatchObject([
      { filename: '/media/hdd/movie/a%3ab.ts', filesize: 0, length: '60:00' },
    ]);
  });

  it.each([
    ['Komödien', 0],
    ['Kom%u00F6dien', 1],
  ])('finds in %s on OpenWebif 1.5 %i recordings', async (name, count) => {
    const receiver = await startReceiver({ mode: 'openwebif-old' });
    const dirname = `/media/hdd/movie/Films/${name}/`;

    expect((await fetchJson(receiver, '/api/movielist', { dirname })).movies).toHaveLength(count);
  });
});

describe('/file', () => {
  it.each([
    ['bytes=7-', 206, 'bytes 7-9/10', '789'],
    ['bytes=2-3', 206, 'bytes 2-3/10', '23'],
    ['bytes=-2', 206, 'bytes 8-9/10', '89'],
    ['bytes=10-', 416, 'bytes */10', ''],
  ])('answers Range %s', async (range, status, contentRange, body) => {
    const response = await fetchRange(await startWithFile(), range);

    expect(response.status).toBe(status);
    expect(response.headers.get('content-range')).toBe(contentRange);
    expect(await response.text()).toBe(body);
  });

  it('ignores Range in a HEAD request', async () => {
    const { status, headers } = await fetchRange(await startWithFile(), 'bytes=7-', 'HEAD');

    expect([status, headers.get('content-length')]).toEqual([200, '10']);
  });

  it.each([
    ['openwebif', 200],
    ['openwebif-old', 500],
    ['dreambox', 404],
  ])('answers a missing file in %s mode with %i', async (mode, status) => {
    const response = await fetchPath(await startReceiver({ mode }), '/file', { file });

    expect([response.status, response.headers.get('accept-ranges')]).toEqual([status, null]);
  });

  it('decodes the path twice on a Dreambox', async () => {
    const receiver = await startWithFile({ mode: 'dreambox' }, { path: '/hdd/%41.ts' });

    expect((await fetchPath(receiver, '/file', { file: '/hdd/%41.ts' })).status).toBe(404);
    expect(await fetchText(receiver, '/file', { file: '/hdd/%2541.ts' })).toBe('0123456789');
  });

  it('serves the end of a file above 4 GB', async () => {
    const receiver = await startWithFile({}, { content: createPatternContent(5_000_000_000) });

    const response = await fetchRange(receiver, 'bytes=4999999990-');

    expect(response.headers.get('content-range')).toBe('bytes 4999999990-4999999999/5000000000');
    expect((await response.arrayBuffer()).byteLength).toBe(10);
  });

  it('serves later parts, and the total size in the sidecar', async () => {
    const receiver = await startWithFile(
      {},
      { laterParts: [createBufferContent(Buffer.from('ab'))] },
    );

    const meta = await fetchText(receiver, '/file', { file: `${file}.meta` });

    expect(await fetchText(receiver, '/file', { file: `${file}.001` })).toBe('ab');
    expect(meta.split('\n').slice(5, 7)).toEqual(['324000000', '12']);
  });

  it('changes Last-Modified when a file is replaced', async () => {
    const receiver = await startWithFile();
    receiver.writeFile(file, Buffer.from('first'));
    const before = await fetchPath(receiver, '/file', { file });

    receiver.writeFile(file, Buffer.from('other'));

    const after = await fetchPath(receiver, '/file', { file });
    expect(after.headers.get('last-modified')).not.toBe(before.headers.get('last-modified'));
  });

  it('grows a running recording up to its final size', async () => {
    const content = createGrowingContent(createPatternContent(100), 10, 1000);
    const receiver = await startWithFile({}, { content });

    await waitUntil(() => !content.isGrowing());

    expect(receiver.readFile(file)).toHaveLength(100);
  });
});

describe('faults', () => {
  it('applies a fault only as often as its count says', async () => {
    const receiver = await startWithFile();
    receiver.injectFault('file', { kind: 'status', status: 503 }, { count: 1 });

    expect((await fetchPath(receiver, '/file', { file })).status).toBe(503);
    expect((await fetchPath(receiver, '/file', { file })).status).toBe(200);
  });

  it.each([{ kind: 'cut-off' }, { kind: 'drop', afterBytes: 3 }])(
    'breaks the body for $kind',
    async (fault) => {
      const receiver = await startWithFile();
      receiver.injectFault('*', fault);

      await expect(fetchText(receiver, '/file', { file })).rejects.toMatchObject({
        message: 'terminated',
      });
    },
  );

  it.each([
    [{ kind: 'ignore-range' }, '0123456789'],
    [{ kind: 'trickle', bytesPerSecond: 40 }, '789'],
    [{ kind: 'delay', delayMs: 5 }, '789'],
    [{ kind: 'oversized', sizeBytes: 4, hasContentLength: false }, '    '],
  ])('completes the body for %j', async (fault, body) => {
    const receiver = await startWithFile();
    receiver.injectFault('file', fault);

    expect(await (await fetchRange(receiver, 'bytes=7-')).text()).toBe(body);
  });

  it('holds a request until the fault is removed', async () => {
    const receiver = await startWithFile();
    const removeFault = receiver.injectFault('file', { kind: 'hold' });
    const body = fetchText(receiver, '/file', { file });
    await waitUntil(() => receiver.getRequests('file').length === 1);

    receiver.writeFile(file, Buffer.from('later'));
    removeFault();

    expect(await body).toBe('later');
  });
});
