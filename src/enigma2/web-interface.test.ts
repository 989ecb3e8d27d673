import { SPECIAL_CHARACTER_LOGIN, TEST_LOGIN } from '../../dev/test-logins';
import { startClient } from '../../tests/support/receiver-client';
import { identifyReceiver } from './identify-receiver';

afterEach(() => jest.restoreAllMocks());

const listPaths = (receiver) => receiver.requests.map(({ url }) => url.split('?')[0]);

it.each(['openwebif', 'dreambox'])(
  'logs in to %s with a non-ASCII password and reads about',
  async (mode) => {
    const { client } = await startClient(
      { mode, webLogin: SPECIAL_CHARACTER_LOGIN },
      SPECIAL_CHARACTER_LOGIN,
    );
    expect(await client.getAbout()).toMatchObject({
      model: 'Orbis S2 4K',
      imageVersion: '7.4.2',
      family: mode,
    });
  },
);

it('sends no cookies and follows no redirects', async () => {
  const { client } = await startClient();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await client.getAbout();
  expect(fetchSpy).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ credentials: 'omit', redirect: 'manual' }),
  );
});

it('detects the family once for concurrent requests, then reads JSON', async () => {
  const { client, receiver } = await startClient();
  await Promise.all([client.getBouquets('tv'), client.getBouquets('radio')]);
  expect(listPaths(receiver)).toEqual(['/web/about', '/api/getservices', '/api/getservices']);
});

it('skips the detection when the family is known', async () => {
  const { client, receiver } = await startClient({}, { family: 'openwebif' });
  await client.getChannels(receiver.getBouquet('Favourites').reference);
  expect(listPaths(receiver)).toEqual(['/api/getservices']);
});

it('stays on /web once /api has answered 404', async () => {
  const { client, receiver } = await startClient({}, { family: 'openwebif' });
  receiver.injectFault('getservices', { kind: 'status', status: 404 }, { count: 1 });
  await client.getBouquets('tv');
  await client.getBouquets('radio');
  expect(listPaths(receiver)).toEqual(['/api/getservices', '/web/getservices', '/web/getservices']);
});

it('reads JSON under /web', async () => {
  const { client, receiver } = await startClient();
  const body = '{"info":{"brand":"Orbis","model":"One","imagever":"6.0"}}';
  receiver.injectFault('about', { kind: 'body', contentType: 'application/json', body });
  expect(await client.getAbout()).toMatchObject({ model: 'Orbis One', imageVersion: '6.0' });
});

it('cancels one caller without failing another that shares its detection', async () => {
  const { client } = await startClient();
  const controller = new AbortController();
  const results = Promise.allSettled([
    client.getBouquets('tv', controller),
    client.getBouquets('tv'),
  ]);
  controller.abort();
  expect(await results).toMatchObject([{ reason: { kind: 'cancelled' } }, { status: 'fulfilled' }]);
});

describe('Dreambox session', () => {
  it('renews once for concurrent requests', async () => {
    const { client, receiver } = await startClient({ mode: 'dreambox' });
    await client.getAbout();
    receiver.expireSessions();
    receiver.clearRequests();
    await Promise.all([client.getBouquets('tv'), client.getLocations(), client.getTimers()]);
    expect(receiver.getRequests('session')).toHaveLength(1);
  });

  it('gives up when the renewed session is rejected too', async () => {
    const { client, receiver } = await startClient({ mode: 'dreambox' });
    receiver.injectFault('about', { kind: 'status', status: 412 });
    await expect(client.getAbout()).rejects.toMatchObject({ kind: 'sessionRejected' });
    expect(listPaths(receiver)).toEqual(['/web/about', '/web/session', '/web/about']);
  });
});

it.each([
  [
    'a wrong password',
    { webLogin: TEST_LOGIN },
    { username: 'root', password: 'wrong' },
    'unauthorized',
  ],
  ['another subnet', { rejectsSubnet: true }, {}, 'forbidden'],
  ['a self-signed certificate', { webUsesHttps: true }, { useHttps: true }, 'untrustedCertificate'],
  ['HTTPS on a plain port', {}, { useHttps: true }, 'tlsFailure'],
])('reports %s', async (_, receiverOptions, overrides, kind) => {
  const { client } = await startClient(receiverOptions, overrides);
  await expect(client.getAbout()).rejects.toMatchObject({ kind });
});

it('recovers when the receiver boots after a failed request', async () => {
  const { client, receiver } = await startClient();
  await receiver.stop();
  await expect(client.getBouquets('radio')).rejects.toMatchObject({ kind: 'unreachable' });
  await receiver.start();
  expect(await client.getBouquets('radio')).toHaveLength(2);
});

describe('identifyReceiver', () => {
  it.each([
    [{}, { model: 'Orbis S2 4K' }],
    [{ mode: 'dreambox' }, { model: 'Orbis S2 4K' }],
    [{ webLogin: TEST_LOGIN }, null],
    [{ mode: 'dreambox', webLogin: TEST_LOGIN }, null],
    [{ rejectsSubnet: true }, null],
  ])('recognizes %j without credentials', async (options, info) => {
    const { connection, receiver } = await startClient(options, TEST_LOGIN);
    expect(await identifyReceiver(connection)).toMatchObject({ kind: 'receiver', info });
    expect(receiver.requests.filter(({ headers }) => headers.authorization)).toEqual([]);
  });

  it.each([{ kind: 'html' }, { kind: 'status', status: 403 }, { kind: 'status', status: 404 }])(
    'takes the answer %j for another device',
    async (fault) => {
      const { connection, receiver } = await startClient();
      receiver.injectFault('about', fault);
      expect(await identifyReceiver(connection)).toMatchObject({ kind: 'otherDevice' });
    },
  );

  it('takes a 401 with a foreign realm for another device', async () => {
    const { connection } = await startClient();
    const headers = { 'WWW-Authenticate': 'Basic realm="Router"' };
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('', { status: 401, headers }));
    expect(await identifyReceiver(connection)).toMatchObject({ kind: 'otherDevice' });
  });

  it('reports an address that does not answer', async () => {
    const { connection, receiver } = await startClient();
    await receiver.stop();
    expect(await identifyReceiver(connection)).toMatchObject({ kind: 'unreachable' });
  });
});
