import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { SPECIAL_CHARACTER_LOGIN, TEST_LOGIN } from '../../../dev/test-logins';
import { startOtherDevice } from '../../../tests/support/other-device';
import { createAppWithReceiver, storeFakeReceiver } from '../../../tests/support/receivers';
import { startReceiver } from '../../../tests/support/test-app';
import { loadReceiverManager } from './receiver-manager';
import { useCachedReceiverQuery } from './use-cached-receiver-query';
import { usePiconSource } from './use-picon-source';
import { ReceiverManagerContext } from './use-receivers';

const queryClients = [];
afterEach(() => queryClients.splice(0).forEach((queryClient) => queryClient.clear()));

async function loadManager({ database, services: { secretStorage } }) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  queryClients.push(queryClient);
  const log = { write: jest.fn() };
  const manager = await loadReceiverManager({ database, secretStorage, queryClient, log });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <ReceiverManagerContext value={manager}>{children}</ReceiverManagerContext>
    </QueryClientProvider>
  );
  const waitUntilIdle = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { manager, wrapper, waitUntilIdle };
}

async function createManager(options) {
  const setup = await createAppWithReceiver(options);
  return { ...setup, ...(await loadManager(setup.app)) };
}

function getRemoteAddress({ host, webPort, streamPort }) {
  return { host, webPort, streamPort, useHttps: false, streamUsesHttps: false };
}

/** A query for the receiver's model, with `cachedData` in its cache. */
function createModelQuery(cachedData) {
  return {
    key: ['model'],
    fetchData: async (client, signal) => ({ model: (await client.getAbout({ signal })).model }),
    cache: {
      read: async () => cachedData && { data: cachedData, fetchedAtMs: 1000 },
      write: jest.fn(),
    },
  };
}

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
      settings: { remoteAddress: getRemoteAddress(away) },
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

describe('storage', () => {
  it('keeps the family and the capabilities for the next start', async () => {
    const { app, manager, receiverId } = await createManager({
      receiver: { transcoding: 'in-process', hasHls: true },
    });
    await manager.checkReceiver(receiverId);
    await waitFor(() => expect(manager.findReceiver(receiverId).capabilities).not.toBeNull());

    const { manager: restartedManager } = await loadManager(app);

    expect(restartedManager.findReceiver(receiverId)).toMatchObject({
      lastStatus: 'online',
      family: 'openwebif',
      capabilities: { transcoding: { variant: 'streamPort' }, hasHls: true },
    });
  });

  it('keeps the password in secret storage only', async () => {
    const { app, manager, receiverId } = await createManager({
      receiver: { webLogin: SPECIAL_CHARACTER_LOGIN },
    });

    await manager.checkReceiver(receiverId);

    expect(manager.findReceiver(receiverId).lastStatus).toBe('online');
    expect(JSON.stringify(await app.database.all('SELECT * FROM receivers'))).not.toContain(
      SPECIAL_CHARACTER_LOGIN.password,
    );
  });
});

describe('useCachedReceiverQuery', () => {
  it('does not rerender when the receiver confirms the cached data', async () => {
    const { receiver, wrapper, waitUntilIdle } = await createManager();
    const releaseResponse = receiver.injectFault('about', { kind: 'hold' });
    const query = createModelQuery({ model: 'Orbis S2 4K' });
    const useQueryResult = jest.fn(() => useCachedReceiverQuery(query));
    const { result } = renderHook(useQueryResult, { wrapper });
    await waitFor(() => expect(result.current.status).toBe('ready'));
    useQueryResult.mockClear();

    releaseResponse();
    await waitUntilIdle();

    expect(query.cache.write).toHaveBeenCalledTimes(1);
    expect(useQueryResult).not.toHaveBeenCalled();
  });

  it('shows fresh data when the cache can be neither read nor written', async () => {
    const { wrapper } = await createManager();
    const fail = () => Promise.reject(new Error('Disk is full'));
    const query = { ...createModelQuery(), cache: { read: fail, write: fail } };

    const { result } = renderHook(() => useCachedReceiverQuery(query), { wrapper });

    await waitFor(() => expect(result.current.data).toEqual({ model: 'Orbis S2 4K' }));
  });

  it('does not repeat a list whose connection fails while the receiver stays online', async () => {
    const { manager, receiver, receiverId, wrapper, waitUntilIdle } = await createManager();
    receiver.injectFault('movielist', { kind: 'hold' });
    const query = {
      key: ['movies'],
      fetchData: (client) => client.getRecordings('/media/hdd/movie/'),
    };
    const { result } = renderHook(() => useCachedReceiverQuery(query), { wrapper });
    await waitFor(() => expect(receiver.getRequests('movielist')).toHaveLength(1));

    receiver.dropConnections();
    await waitFor(() => expect(result.current.status).toBe('failed'));
    await manager.checkReceiver(receiverId);
    await waitUntilIdle();

    expect(manager.findReceiver(receiverId).lastStatus).toBe('online');
    expect(receiver.getRequests('movielist')).toHaveLength(1);
  });
});

describe('a request in flight', () => {
  async function startHeldRequest() {
    const { app, receiver, receiverId } = await createAppWithReceiver({
      receiver: { model: 'First' },
    });
    const second = await startReceiver({ model: 'Second' });
    const secondId = await storeFakeReceiver(app, second);
    const { manager, wrapper, waitUntilIdle } = await loadManager(app);
    const release = receiver.injectFault('about', { kind: 'hold' });
    const query = createModelQuery(null);
    const { result } = renderHook(() => useCachedReceiverQuery(query), { wrapper });
    await waitFor(() => expect(receiver.requests).toHaveLength(1));

    async function finishRequests() {
      release();
      await waitFor(() => expect(result.current.status).toBe('ready'));
      await waitUntilIdle();
      const writes = query.cache.write.mock.calls.map(([, id, { data }]) => [id, data.model]);
      return { model: result.current.data.model, writes };
    }
    return { manager, receiverId, second, secondId, finishRequests };
  }

  it('is dropped when another receiver becomes active', async () => {
    const { manager, secondId, finishRequests } = await startHeldRequest();

    await act(() => manager.activateReceiver(secondId));

    expect(await finishRequests()).toEqual({ model: 'Second', writes: [[secondId, 'Second']] });
  });

  it('is dropped when its receiver is deleted', async () => {
    const { manager, receiverId, secondId, finishRequests } = await startHeldRequest();

    await act(() => manager.deleteReceiver(receiverId));

    expect(await finishRequests()).toEqual({ model: 'Second', writes: [[secondId, 'Second']] });
  });

  it('is repeated at the new address when its receiver is edited', async () => {
    const { manager, receiverId, second, finishRequests } = await startHeldRequest();
    const settings = { ...manager.findReceiver(receiverId), ...getRemoteAddress(second) };

    await act(() =>
      manager.saveReceiver({ receiverId, settings, password: null, observations: {} }),
    );

    expect(await finishRequests()).toEqual({ model: 'Second', writes: [[receiverId, 'Second']] });
  });
});
