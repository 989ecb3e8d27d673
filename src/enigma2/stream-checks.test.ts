import { TEST_LOGIN } from '../../dev/test-logins';
import { startClient } from '../../tests/support/receiver-client';
import { checkStreamPort } from './check-stream-port';
import { inspectStream } from './inspect-stream';
import { buildLiveResource } from './stream-urls';

const STREAM_LOGIN = { ...TEST_LOGIN, streamAuth: true };

function inspectChannel({ receiver, connection }, name: string, encoding?, timeoutMs = 20_000) {
  const channel = { serviceRef: receiver.getChannel(name).reference, kind: 'service' } as const;
  return inspectStream(buildLiveResource(connection, channel, encoding), { timeoutMs });
}

describe.each(['openwebif', 'dreambox'] as const)('%s', (mode) => {
  it.each([
    ['ok', { streamLogin: TEST_LOGIN }, STREAM_LOGIN],
    ['unauthorized', { streamLogin: TEST_LOGIN }, TEST_LOGIN],
    ['scrambled', { signals: { 'Farline News': 'scrambled' } }, {}],
    ['untrustedCertificate', { streamUsesHttps: true }, { streamUsesHttps: true }],
  ])('classifies a stream as %s', async (kind, options, overrides) => {
    const setup = await startClient({ mode, ...options }, overrides);
    expect(await inspectChannel(setup, 'Farline News')).toMatchObject({ kind });
  });

  it.each([
    ['Aurora One HD', 'ok'],
    ['Farline News', 'tunerBusy'],
  ])('classifies %s as %s while a recording holds the one tuner', async (name, kind) => {
    const setup = await startClient({ mode, tunerCount: 1 });
    setup.receiver.startRecording('Terra Wild HD');
    expect(await inspectChannel(setup, name)).toMatchObject({ kind });
  });

  it.each([
    ['Test Card.ts', 'ok'],
    ['Gone.ts', 'fileMissing'],
  ])('classifies the file %s as %s', async (name, kind) => {
    const { client } = await startClient({ mode });
    expect(
      await inspectStream(await client.getFileResource(`/media/hdd/movie/${name}`)),
    ).toMatchObject({ kind });
  });

  it.each([
    ['ok', { tunerCount: 0 }, {}],
    ['ok', { streamLogin: TEST_LOGIN }, STREAM_LOGIN],
    ['unauthorized', { streamLogin: TEST_LOGIN }, TEST_LOGIN],
    ['untrustedCertificate', { streamUsesHttps: true }, { streamUsesHttps: true }],
  ])('reports the stream port as %s with %j', async (status, options, overrides) => {
    const { connection } = await startClient({ mode, ...options }, overrides);
    expect(await checkStreamPort(connection)).toBe(status);
  });

  it('detects a stream port without TLS and sends it no password', async () => {
    const { connection, receiver } = await startClient(
      { mode, streamLogin: TEST_LOGIN },
      { ...STREAM_LOGIN, streamUsesHttps: true },
    );
    expect(await checkStreamPort(connection)).toBe('plainHttpOnly');
    expect(receiver.requests.filter(({ headers }) => headers.authorization)).toEqual([]);
  });
});

it.each(['silent', 'no-signal'])('classifies a %s channel as noData', async (signal) => {
  const setup = await startClient({ signals: { 'Farline News': signal } });
  expect(await inspectChannel(setup, 'Farline News', undefined, 2000)).toMatchObject({
    kind: 'noData',
  });
});

it.each([
  [1, 'ok'],
  [0, 'encoderBusy'],
])('with %i encoders classifies a transcoded stream as %s', async (encoderCount, kind) => {
  const setup = await startClient({ transcoding: 'in-process', encoderCount });
  const encoding = { quality: 'low', transcoding: { variant: 'streamPort' } };
  expect(await inspectChannel(setup, 'Farline News', encoding)).toMatchObject({ kind });
});

it('reports any other status with its code', async () => {
  const setup = await startClient();
  setup.receiver.injectFault('stream', { kind: 'status', status: 503 });
  expect(await inspectChannel(setup, 'Farline News')).toMatchObject({
    kind: 'httpStatus',
    status: 503,
  });
});

it.each([false, true])(
  'reports a stopped receiver as unreachable (HTTPS: %s)',
  async (streamUsesHttps) => {
    const setup = await startClient({}, { streamUsesHttps });
    await setup.receiver.stop();
    expect(await checkStreamPort(setup.connection)).toBe('unreachable');
    expect(await inspectChannel(setup, 'Farline News')).toMatchObject({ kind: 'unreachable' });
  },
);
