import { createBufferContent } from '../../../dev/receiver/recordings/file-content';
import { createRecording } from '../../../dev/receiver/recordings/recording';
import { startClient } from '../../../tests/support/receiver-client';

const MOVIES = '/media/hdd/movie/';
const content = createBufferContent(Buffer.from('recording'));

describe.each(['openwebif', 'openwebif-old', 'dreambox'] as const)('%s', (mode) => {
  const startWithRecording = (name: string, fields = {}) =>
    startClient({
      mode,
      recordings: [createRecording({ path: MOVIES + name, content, ...fields })],
    });

  it('lists the recording locations', async () => {
    const { client } = await startClient({ mode });
    expect((await client.getLocations()).map(({ path }) => path)).toEqual([
      MOVIES,
      '/media/usb/movie/',
    ]);
  });

  it('lists a recording whose size is unknown', async () => {
    const { client } = await startWithRecording('Film.ts', {
      listedSizeBytes: 0,
      startSec: 1_800_000_000,
      durationSec: 8107,
    });
    expect((await client.getRecordings('/media/hdd/movie')).recordings).toMatchObject([
      {
        title: 'Film',
        directory: MOVIES,
        channelName: 'Aurora One HD',
        startedAtMs: 1_800_000_000_000,
        durationSec: 8107,
        sizeBytes: null,
      },
    ]);
  });

  it('lists a subdirectory instead of its recordings', async () => {
    const { client } = await startWithRecording('Series/Pilot.ts');
    expect(await client.getRecordings(MOVIES)).toEqual({
      recordings: [],
      directories: [{ name: 'Series', path: `${MOVIES}Series/` }],
    });
  });

  it('lists a directory with a non-ASCII name', async () => {
    const { client } = await startWithRecording('Märchen/Pilot.ts');
    expect((await client.getRecordings(`${MOVIES}Märchen/`)).recordings).toMatchObject([
      { title: 'Pilot' },
    ]);
  });

  it.each(['50% Grün + Co #2.ts', 'Q&A: 100%41.ts', 'Two  spaces.mkv'])(
    'fetches the listed file %s',
    async (name) => {
      const { client } = await startWithRecording(name);
      const [{ filePath }] = (await client.getRecordings(MOVIES)).recordings;
      const [{ path }] = await client.getFileParts(filePath);
      const { url } = await client.getFileResource(path);
      expect(await (await fetch(url)).text()).toBe('recording');
    },
  );

  it('rejects a missing file as fileMissing', async () => {
    const { client } = await startWithRecording('Film.ts');
    await expect(client.getFileParts(`${MOVIES}Gone.ts`)).rejects.toMatchObject({
      kind: 'fileMissing',
    });
  });

  it('reports status 500 for a listed file as it is', async () => {
    const { client, receiver } = await startWithRecording('Q&A: Film.ts');
    receiver.injectFault('file', { kind: 'status', status: 500 });
    await expect(client.getFileParts(`${MOVIES}Q&A: Film.ts`)).rejects.toMatchObject({
      kind: 'httpStatus',
      status: 500,
    });
  });

  it('lists the parts of a split recording in order', async () => {
    const { client } = await startWithRecording('Long.ts', {
      laterParts: [content, createBufferContent(Buffer.from('end'))],
    });
    expect(await client.getFileParts(`${MOVIES}Long.ts`)).toMatchObject([
      {
        path: `${MOVIES}Long.ts`,
        sizeBytes: 9,
        acceptsRanges: true,
        lastModified: expect.stringMatching(/GMT$/),
      },
      { path: `${MOVIES}Long.ts.001`, sizeBytes: 9 },
      { path: `${MOVIES}Long.ts.002`, sizeBytes: 3 },
    ]);
  });

  it.each([
    ['Live.ts', true],
    ['Finished.ts', false],
  ])('reports %s as running: %s', async (name, expected) => {
    const { client, receiver } = await startClient({ mode });
    const body = JSON.stringify({
      timers: [
        {
          serviceref: '1:0:1:1:1:1:0:0:0:0:',
          begin: 1,
          end: 2,
          state: 2,
          filename: '/hdd/movie/Live',
        },
      ],
    });
    receiver.injectFault('timerlist', { kind: 'body', contentType: 'application/json', body });
    expect(await client.isRecordingRunning(MOVIES + name)).toBe(expected);
  });
});
