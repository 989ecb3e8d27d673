import { buildSearchIndex, findMatches } from './search-index';

function search(texts: string[], query: string) {
  return findMatches(
    buildSearchIndex(texts, (text) => text),
    query,
  );
}

describe('findMatches', () => {
  it.each([
    ['Terra Wild HD', 'WILD'],
    ['Süd 3', 'sud'],
    ['Sud 3', 'SÜD'],
    ['Cafe\u0301 Noir', 'café'],
    ['Fußball live', 'fussball'],
    ['Fussball live', 'fußball'],
    ['GROẞE FREIHEIT', 'grosse'],
    ['Łódź TV', 'lodz'],
    ['İstanbul Kanalı', 'istanbul kanali'],
    ["Nature's Way", 'nature’s'],
    ["Nature's Way", 'natures'],
    ['Terra Wild HD', '  hd   terra '],
    ['Kino+ (4K)', '+ (4'],
    ['Первый', 'ПЕРВ'],
  ])('finds %j with %j', (text, query) => {
    expect(search(['Aurora One', text], query)).toEqual([text]);
  });

  it.each(['', '   ', '.*', 'terra news'])('finds nothing with %j', (query) => {
    expect(search(['Terra Wild HD', 'Farline News'], query)).toEqual([]);
  });

  it('lists texts that start with the query first, and otherwise keeps the order', () => {
    expect(search(['Volt Sport', 'Sport 2', 'Eurosport', 'Sport 1'], 'sport')).toEqual([
      'Sport 2',
      'Sport 1',
      'Volt Sport',
      'Eurosport',
    ]);
  });
});
