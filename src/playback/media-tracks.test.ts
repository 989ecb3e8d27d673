import { parseTrack } from './media-tracks';

it.each([
  [{ name: 'Track 1 - [German]' }, 'de'],
  [{ name: 'Track 2 - [ger]' }, 'de'],
  [{ name: 'DVB subtitles: hearing impaired - [Greek, Modern]' }, 'el'],
  [{ name: 'Teletext subtitles [888] - [English]' }, 'en'],
  [{ name: 'Français', language: 'fr-CA' }, 'fr'],
  [{ name: 'Track 3 - [qaa]' }, null],
  [{ name: 'Track 1' }, null],
])('reads the language of %j as %s', (track, language) => {
  expect(parseTrack({ id: '1', ...track }).language).toBe(language);
});
