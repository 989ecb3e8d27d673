import { act, renderHook, waitFor } from '@testing-library/react-native';

import { TEST_LOGIN } from '../../../dev/test-logins';
import { advanceClock } from '../../../tests/support/clock';
import { startOtherDevice } from '../../../tests/support/other-device';
import { createManager } from '../../../tests/support/receiver-manager';
import { getPlainAddress } from '../../../tests/support/receivers';
import { startReceiver } from '../../../tests/support/test-app';
import { trustCertificate } from '../../../tests/support/trust-certificate';
import { usePiconSource } from './use-picon-source';

describe('address selection', () => {
  it('sends credentials only after an anonymous about request', async () => {
    const { manager, receiver, receiverId } = await createManager({
      receiver: { webLogin: TEST_LOGIN },
    });

    await manager.request(receiverId, (client) => client.getBouquets('tv'));

    const [firstRequest, secondRequest] = receiver.requests;
    expect(firstRequest.endpoint).toBe('about');
    expect(firstRequest.headers.authorization).toBeUndefined();
    expect(secondRequest.headers.authorization).toMatch(/^Basic /);
  });

  it('hands out no client for another device at the home address', async () => {
    const { manager, receiver, receiverId } = await createManager({
      receiver: { webLogin: TEST_LOGIN },
    });
    await manager.getClient(receiverId);
    await receiver.stop();
    const { requestHeaders } = await startOtherDevice(receiver.webPort);

    manager.handleNetworkChange();

    await expect(manager.getClient(receiverId)).rejects.toMatchObject({ name: 'OtherDeviceError' });
    expect(requestHeaders.map(({ authorization }) => authorization)).toEqual([undefined]);
  });

  it('discards a verification that began before a network change', async () => {
    const { manager, receiver, receiverId } = await createManager({
      receiver: { webLogin: TEST_LOGIN },
    });
    const releaseResponse = receiver.injectFault('about', { kind: 'hold' }, { count: 1 });
    const pendingClient = manager.getClient(receiverId);
    await waitFor(() => expect(receiver.requests).toHaveLength(1));
    receiver.injectFault('about', { kind: 'html' });

    manager.handleNetworkChange();
    releaseResponse();

    await expect(pendingClient).rejects.toMatchObject({ name: 'OtherDeviceError' });
  });

  it('keeps the client when the same address answers after a network change', async () => {
    const { manager, receiverId } = await createManager({ receiver: { webLogin: TEST_LOGIN } });
    const client = await manager.getClient(receiverId);

    manager.handleNetworkChange();

    expect(await manager.getClient(receiverId)).toBe(client);
  });

  it('uses the away address while home is silent, and returns home after a network change', async () => {
    const away = await startReceiver();
    const { manager, receiver, receiverId } = await createManager({
      settings: { remoteAddress: getPlainAddress(away) },
    });
    const removeFault = receiver.injectFault('*', { kind: 'timeout' });
    expect((await manager.getClient(receiverId)).connection.streamPort).toBe(away.streamPort);
    removeFault();

    manager.handleNetworkChange();

    expect((await manager.getClient(receiverId)).connection.streamPort).toBe(receiver.streamPort);
    expect(manager.getConnectionState(receiverId).location).toBe('home');
  });

  it('gives a picon its credentials only once the address is verified, under one cache key', async () => {
    const { manager, receiverId, wrapper } = await createManager({
      receiver: { webLogin: TEST_LOGIN },
    });
    const { result } = renderHook(() => usePiconSource(receiverId, '/picon/news.png'), { wrapper });
    const unverifiedSource = result.current.source;

    await act(() => manager.getClient(receiverId));

    expect(unverifiedSource.headers).toEqual({});
    expect(result.current.source.headers.Authorization).toMatch(/^Basic /);
    expect(result.current.source.cacheKey).toBe(unverifiedSource.cacheKey);
  });
});

describe('an operation that began before a network change', () => {
  it.each([
    ['getChannels', ['1:7:1:0:0:0:0:0:0:0:']],
    ['getFileParts', ['/media/hdd/movie/Film.ts']],
    ['findPiconPath', [{ serviceRef: '1:0:1:1:1:1:0:0:0:0:', name: 'One' }]],
    ['getHlsResource', ['1:0:1:1:1:1:0:0:0:0:', 'low']],
  ])('sends no credentials to another device through %s', async (method, args) => {
    const { manager, receiver, receiverId } = await createManager({
      receiver: { webLogin: TEST_LOGIN },
    });
    const client = await manager.getClient(receiverId);
    await client.getAbout();
    await receiver.stop();
    const { requestHeaders } = await startOtherDevice(receiver.webPort);

    manager.handleNetworkChange();

    await expect(client[method](...args)).rejects.toMatchObject({ kind: 'unreachable' });
    expect(requestHeaders.filter(({ authorization }) => authorization)).toEqual([]);
  });

  it('continues once the same address is verified again', async () => {
    const { manager, receiverId } = await createManager({ receiver: { webLogin: TEST_LOGIN } });
    const client = await manager.getClient(receiverId);

    manager.handleNetworkChange();

    expect(await client.getBouquets('radio')).toHaveLength(2);
  });
});

describe('in the background', () => {
  it('verifies the address again after a suspension, which hides a network change', async () => {
    const { manager, receiver, receiverId } = await createManager({
      receiver: { webLogin: TEST_LOGIN },
    });
    await manager.getClient(receiverId);
    manager.setInBackground(true);
    await receiver.stop();
    await startOtherDevice(receiver.webPort);

    await advanceClock(60_000);

    await expect(manager.getClient(receiverId)).rejects.toMatchObject({ name: 'OtherDeviceError' });
  });

  it('selects the away address although timers are paused', async () => {
    const away = await startReceiver();
    const { manager, receiver, receiverId } = await createManager({
      settings: { remoteAddress: getPlainAddress(away) },
    });
    receiver.injectFault('*', { kind: 'timeout' });
    manager.setInBackground(true);
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    });

    const client = await manager.getClient(receiverId);

    expect(client.connection.webPort).toBe(away.webPort);
  });
});

it('accepts any realm from an address with a trusted certificate', async () => {
  const { manager, receiver, receiverId } = await createManager({
    receiver: { webUsesHttps: true, webLogin: TEST_LOGIN },
    settings: { useHttps: true },
  });
  trustCertificate(receiver.getCertificate());
  const headers = { 'WWW-Authenticate': 'Basic realm="Proxy"' };
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(new Response('', { status: 401, headers }));

  const bouquets = await manager
    .request(receiverId, (client) => client.getBouquets('radio'))
    .finally(() => fetchSpy.mockRestore());

  expect(bouquets).toHaveLength(2);
});

it('withdraws HLS, which has no TLS, at an address that encrypts its streams', async () => {
  const away = await startReceiver({ hasHls: true });
  const { manager, receiver, receiverId } = await createManager({
    receiver: { hasHls: true },
    settings: { remoteAddress: { ...getPlainAddress(away), streamUsesHttps: true } },
  });
  const getHasHls = () => manager.findReceiver(receiverId).capabilities?.hasHls;
  await manager.checkReceiver(receiverId);
  await waitFor(() => expect(getHasHls()).toBe(true));
  await receiver.stop();

  manager.handleNetworkChange();

  await waitFor(() => expect(getHasHls()).toBe(false));
});
