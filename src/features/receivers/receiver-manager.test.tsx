import { act, renderHook, waitFor } from '@testing-library/react-native';

import { SPECIAL_CHARACTER_LOGIN } from '../../../dev/test-logins';
import { createManager, loadManager } from '../../../tests/support/receiver-manager';
import {
  createAppWithReceiver,
  getPlainAddress,
  storeFakeReceiver,
} from '../../../tests/support/receivers';
import { startReceiver } from '../../../tests/support/test-app';
import { useCachedReceiverQuery } from './use-cached-receiver-query';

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
    const settings = { ...manager.findReceiver(receiverId), ...getPlainAddress(second) };

    await act(() =>
      manager.saveReceiver({ receiverId, settings, password: null, observations: {} }),
    );

    expect(await finishRequests()).toEqual({ model: 'Second', writes: [[receiverId, 'Second']] });
  });
});
