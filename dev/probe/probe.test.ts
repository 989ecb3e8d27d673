import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { startClient } from '../../tests/support/receiver-client';
import { createRecording } from '../receiver/recordings/recording';
import { TEST_LOGIN } from '../test-logins';
import { runProbe } from './run-probe';

const LOGIN_ARGUMENTS = ['--username', TEST_LOGIN.username, '--password', TEST_LOGIN.password];
const buildAddressArguments = ({ host, webPort }) => [
  '--host',
  host,
  '--web-port',
  String(webPort),
];

describe.each(['openwebif', 'dreambox'] as const)('%s', (mode) => {
  async function startProbe(options = {}) {
    const { receiver } = await startClient({ mode, webLogin: TEST_LOGIN, ...options });
    const readOutput = async (...command: string[]) =>
      (await runProbe([...buildAddressArguments(receiver), ...LOGIN_ARGUMENTS, ...command])).output;
    return { receiver, readOutput };
  }

  it('prints the model and image version', async () => {
    const { readOutput } = await startProbe();
    expect(await readOutput('get-about')).toMatchObject({
      model: 'Orbis S2 4K',
      imageVersion: '7.4.2',
    });
  });

  it('prints bouquets', async () => {
    const { readOutput } = await startProbe();
    expect(await readOutput('list-bouquets', 'radio')).toMatchObject([
      { name: 'Music stations' },
      { name: 'Talk radio' },
    ]);
  });

  it('prints channels with their number and current title', async () => {
    const { receiver, readOutput } = await startProbe();
    const channels = await readOutput('list-channels', receiver.getBouquet('Favourites').reference);
    expect(channels[0]).toMatchObject({
      name: 'Aurora One HD',
      channelNumber: 1,
      isMarker: false,
      nowTitle: 'The Harbour Inspector',
    });
    expect(channels[4]).toMatchObject({
      name: 'Regional and sport',
      channelNumber: null,
      isMarker: true,
      nowTitle: null,
    });
  });

  it('prints recordings and directories', async () => {
    const recordings = ['Film.ts', 'Series/Pilot.ts'].map((name) =>
      createRecording({ path: `/media/hdd/movie/${name}` }),
    );
    const { readOutput } = await startProbe({ recordings });
    expect(await readOutput('list-recordings', '/media/hdd/movie/')).toMatchObject({
      recordings: [
        {
          filePath: '/media/hdd/movie/Film.ts',
          startedAt: '2026-12-20T19:15:00.000Z',
          durationSec: 3600,
        },
      ],
      directories: ['/media/hdd/movie/Series/'],
    });
  });
});

it('reads a pasted URL as the editor does', async () => {
  const { receiver } = await startClient();
  expect(await runProbe(['--host', `${receiver.webUrl}/web/about`, 'get-about'])).toMatchObject({
    exitCode: 0,
    output: { model: 'Orbis S2 4K' },
  });
});

it.each([
  [['get-about'], '--host'],
  [['--host', 'living room', 'get-about'], '--host'],
  [['--host', '127.0.0.1', '--password', 'secret', 'get-about'], '--password'],
  [['--host', '127.0.0.1', '--verbose', 'get-about'], 'Unknown option'],
  [['--host', '127.0.0.1'], 'The command'],
  [['--host', '127.0.0.1', '--web-port', '0', 'get-about'], '--web-port'],
  [['--host', '127.0.0.1', 'list-bouquets', 'movies'], 'The command'],
])('rejects the arguments %j', async (args, start) => {
  expect(await runProbe(args)).toEqual({
    exitCode: 1,
    output: { error: { kind: 'usage', message: expect.stringMatching(`^${start}`) } },
  });
});

it('exits with status 1 and a JSON error when the login is missing', async () => {
  const { receiver } = await startClient({ webLogin: TEST_LOGIN });
  const args = ['run', '--silent', 'probe', '--', ...buildAddressArguments(receiver), 'get-about'];
  const { code, stdout } = await promisify(execFile)('npm', args).catch((error) => error);
  expect([code, JSON.parse(stdout).error.kind]).toEqual([1, 'unauthorized']);
});
