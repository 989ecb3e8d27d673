import { getInitials } from './initials';

it.each([
  ['Valley Local', 'VL'],
  ['Das Erste HD', 'DE'],
  ['ZDF HD', 'ZD'],
  ['arte', 'AR'],
  ['SAT.1', 'S1'],
  ['  Österreich   Eins ', 'ÖE'],
  ['Первый канал', 'ПК'],
  ['(New) Tempo', 'NT'],
  ['HD', 'HD'],
  ['🎵 Hits', '🎵H'],
  ['---', ''],
])('abbreviates "%s" to "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
