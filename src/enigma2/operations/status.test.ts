import { TEST_LOGIN } from '../../../dev/test-logins';
import { startClient } from '../../../tests/support/receiver-client';

it.each([
  ['openwebif', 2],
  ['dreambox', null],
])('names what holds the tuners on %s', async (mode, idleTunerCount) => {
  const { client, receiver } = await startClient({ mode });
  const { reference } = receiver.getChannel('Farline News');
  receiver.setOptions({ tvReference: reference });
  receiver.startRecording('Terra Wild HD');
  expect(await client.getTunerStatus()).toEqual({
    idleTunerCount,
    tvServiceRef: reference,
    holders: [
      { activity: 'recording', name: 'Lakes of the High North' },
      { activity: 'tv', name: 'Farline News' },
    ],
  });
});

it.each(['openwebif', 'dreambox'])('reports no holder in standby on %s', async (mode) => {
  const { client } = await startClient({ mode, tvReference: null });
  expect(await client.getTunerStatus()).toMatchObject({ holders: [], tvServiceRef: null });
});

it.each([
  [{ transcoding: 'none' }, null],
  [{ mode: 'dreambox' }, null],
  [{ transcoding: 'in-process' }, { variant: 'streamPort' }],
])('detects the transcoding of %j', async (options, transcoding) => {
  const { client } = await startClient(options);
  expect(await client.getCapabilities()).toEqual({ transcoding, hasHls: false });
});

it('detects the port of the transcoding proxy without zapping the TV', async () => {
  const { client, receiver } = await startClient({
    transcoding: 'proxy',
    zapsBeforeStreaming: true,
  });
  expect((await client.getCapabilities()).transcoding).toEqual({
    variant: 'proxy',
    port: receiver.transcodingPort,
  });
  expect(receiver.getOptions().tvReference).toBeNull();
});

it.each([
  [false, true],
  [true, false],
])('with streamUsesHttps %s offers HLS: %s', async (streamUsesHttps, hasHls) => {
  const { client } = await startClient({ hasHls: true }, { streamUsesHttps });
  expect(await client.getCapabilities()).toMatchObject({ hasHls });
});

it('resolves an HLS URL that serves a playlist', async () => {
  const { client, receiver } = await startClient(
    { hasHls: true, webLogin: TEST_LOGIN },
    TEST_LOGIN,
  );
  const { url, headers } = await client.getHlsResource(
    receiver.getChannel('Aurora One HD').reference,
    'low',
  );
  expect(await (await fetch(url, { headers })).text()).toMatch(/^#EXTM3U/);
});
