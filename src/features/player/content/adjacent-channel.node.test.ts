import { findAdjacentChannel } from './adjacent-channel';

function createEntries(...keys: string[]) {
  return keys.map((serviceKey, position) => ({ serviceKey, position, kind: 'service' }));
}

it('continues from the row that plays when a bouquet repeats its service', () => {
  const entries = createEntries('a', 'b', 'a', 'c');

  expect(findAdjacentChannel(entries, entries[2], 'next')).toMatchObject({ serviceKey: 'c' });
});

it('follows a channel that a refresh has moved', () => {
  const movedChannel = { serviceKey: 'c', position: 0 };

  expect(findAdjacentChannel(createEntries('a', 'b', 'c'), movedChannel, 'previous')).toMatchObject(
    { serviceKey: 'b' },
  );
});

it.each(['marker', 'bouquet', 'unsupported'])(
  'finds nothing when the only other entry is a %s',
  (kind) => {
    const [channel, other] = createEntries('a', 'b');

    expect(findAdjacentChannel([channel, { ...other, kind }], channel, 'next')).toBeNull();
  },
);
