import { once } from 'node:events';
import https from 'node:https';

import { fetchPath, fetchText, startReceiver } from './test-support';

const LOGIN = { username: 'root', password: 'secret' };
const AUTHORIZED = { headers: { Authorization: 'Basic cm9vdDpzZWNyZXQ=' } };

async function createSession(receiver) {
  const xml = await fetchText(receiver, '/web/session', {}, { method: 'POST' });
  return /<e2sessionid>(.+)<\/e2sessionid>/.exec(xml)[1];
}

describe('web login', () => {
  it.each([
    ['openwebif', 'Basic realm="OpenWebif"'],
    ['dreambox', 'Basic realm="Enigma2 WebInterface"'],
  ])('challenges in %s mode', async (mode, challenge) => {
    const response = await fetchPath(await startReceiver({ mode, webLogin: LOGIN }), '/web/about');

    expect([response.status, response.headers.get('www-authenticate')]).toEqual([401, challenge]);
  });

  it('accepts the cookie of an earlier login with a wrong password', async () => {
    const receiver = await startReceiver({ webLogin: LOGIN });
    const login = await fetchPath(receiver, '/web/about', {}, AUTHORIZED);
    const headers = { Cookie: login.headers.get('set-cookie'), Authorization: 'Basic eDp5' };

    expect((await fetchPath(receiver, '/web/about', {}, { headers })).status).toBe(200);
  });

  it('rejects another subnet in spite of the right password', async () => {
    const receiver = await startReceiver({ webLogin: LOGIN, rejectsSubnet: true });

    expect((await fetchPath(receiver, '/web/about', {}, AUTHORIZED)).status).toBe(403);
  });
});

describe('Dreambox', () => {
  it.each([
    ['/web/about', 412],
    ['/api/about', 404],
    ['/picon/1_0_19_1001_3E9_1_C00000_0_0_0.png', 404],
    ['/web/stream.m3u', 200],
  ])('answers %s without a session with %i', async (path, status) => {
    expect((await fetchPath(await startReceiver({ mode: 'dreambox' }), path)).status).toBe(status);
  });

  it('binds a session to the User-Agent', async () => {
    const receiver = await startReceiver({ mode: 'dreambox' });
    const sessionid = await createSession(receiver);
    const otherAgent = { headers: { 'User-Agent': 'other' } };

    expect((await fetchPath(receiver, '/web/about', { sessionid })).status).toBe(200);
    expect((await fetchPath(receiver, '/web/about', { sessionid }, otherAgent)).status).toBe(412);
  });

  it('takes a control call only by POST', async () => {
    const receiver = await startReceiver({ mode: 'dreambox' });
    const sRef = '1:0:19:1001:3E9:1:C00000:0:0:0:';
    const parameters = { sRef, sessionid: await createSession(receiver) };
    const body = new URLSearchParams(parameters);

    expect((await fetchPath(receiver, '/web/zap', parameters)).status).toBe(405);
    await fetchPath(receiver, '/web/zap', {}, { method: 'POST', body });
    expect(receiver.getOptions().tvReference).toBe(sRef);
  });
});

describe('HTTPS', () => {
  it('fails verification for a client that does not trust the certificate', async () => {
    const receiver = await startReceiver({ webUsesHttps: true });

    await expect(fetchPath(receiver, '/web/about')).rejects.toMatchObject({
      cause: { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' },
    });
  });

  it('answers a client that trusts the certificate', async () => {
    const receiver = await startReceiver({ webUsesHttps: true });
    const request = https.get(`${receiver.webUrl}/web/about`, { ca: receiver.getCertificate() });

    const [response] = await once(request, 'response');

    expect(response.resume().statusCode).toBe(200);
  });
});

it.each(['webUrl', 'streamUrl'])('answers a preflight on %s without a login', async (urlName) => {
  const receiver = await startReceiver({ allowsCors: true, webLogin: LOGIN, streamLogin: LOGIN });

  const { status, headers } = await fetch(receiver[urlName], { method: 'OPTIONS' });

  expect(status).toBe(204);
  expect(headers.get('access-control-allow-headers')).toBe('Authorization, Range');
});

it('refuses connections while stopped and returns on the same port', async () => {
  const receiver = await startReceiver();

  await receiver.stop();
  await expect(fetchPath(receiver, '/web/about')).rejects.toMatchObject({
    cause: { code: 'ECONNREFUSED' },
  });
  await receiver.start();
  expect(await fetchText(receiver, '/web/about')).toContain('<e2model>Orbis S2 4K</e2model>');
});
