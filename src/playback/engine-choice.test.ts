import { chooseEngines } from './engine-choice';

it.each([
  ['live', 'http://127.0.0.1:8001/1:0:19:1:1:1:0:0:0:0:', 'ios', ['libVlc']],
  ['live', 'http://127.0.0.1:8090/stream.m3u8?ref=1', 'ios', ['system', 'libVlc']],
  ['live', 'http://127.0.0.1:8090/stream.m3u8?ref=1', 'android', ['libVlc']],
  ['movie', 'http://127.0.0.1/file?file=film.mp4', 'ios', ['libVlc']],
  ['movie', 'http://127.0.0.1/file?file=list.m3u8', 'ios', ['libVlc']],
  ['local', 'file:///downloads/1.ts', 'android', ['libVlc']],
  ['local', 'file:///films/film.mkv', 'ios', ['libVlc']],
  ['local', 'file:///films/FILM.MOV', 'ios', ['system', 'libVlc']],
  ['local', 'content://media/42', 'android', ['system']],
] as const)('plays the %s source %s on %s with %j', (mode, url, platform, expectedEngines) => {
  expect(chooseEngines(mode, { url }, platform)).toEqual(expectedEngines);
});

it('goes by the file name when the URL has no extension', () => {
  const location = { url: 'file:///provider/42', fileName: 'song.mp3' };

  expect(chooseEngines('local', location, 'ios')).toEqual(['system', 'libVlc']);
});
