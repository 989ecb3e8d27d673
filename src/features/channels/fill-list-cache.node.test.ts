import { ReceiverError } from '@/enigma2/receiver-error';

import { fillListCache } from './fill-list-cache';

function createQuery(response, cachedEntry = null) {
  return {
    fetchData: jest.fn(() => (response instanceof Error ? Promise.reject(response) : response)),
    cache: { read: async () => cachedEntry, write: jest.fn() },
  };
}

function fillTwoLists(first, second) {
  async function loadLists(loadList) {
    await loadList(first);
    await loadList(second);
  }
  return fillListCache({ maxAgeMs: 60_000, loadLists }, {});
}

describe('fillListCache', () => {
  it.each([
    ['httpStatus', 1],
    ['invalidResponse', 1],
    ['tooLarge', 1],
    ['unreachable', 0],
    ['unauthorized', 0],
    ['cancelled', 0],
  ])('rejects with a %s error after caching %d further lists', async (kind, expectedCount) => {
    const error = new ReceiverError(kind, 'The first list failed');
    const second = createQuery(['row']);

    await expect(fillTwoLists(createQuery(error), second)).rejects.toBe(error);

    expect(second.cache.write).toHaveBeenCalledTimes(expectedCount);
  });

  it('requests only the lists that are older than maxAgeMs', async () => {
    const recent = createQuery([], { data: [], fetchedAtMs: Date.now() });
    const expired = createQuery([], { data: [], fetchedAtMs: Date.now() - 60_000 });

    await fillTwoLists(recent, expired);

    expect(recent.fetchData).not.toHaveBeenCalled();
    expect(expired.fetchData).toHaveBeenCalledTimes(1);
  });
});
