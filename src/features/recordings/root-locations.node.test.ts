import { getBaseName } from '@/enigma2/recording-paths';

import { listRootLocations } from './root-locations';

function listRoots(...paths) {
  return listRootLocations(paths.map((path) => ({ name: getBaseName(path), path })));
}

describe('listRootLocations', () => {
  it.each([
    ['/media/hdd/movie/', 'hdd'],
    ['/media/net/NAS/movies/', 'NAS'],
    ['/movie/', 'movie'],
    ['/media/usb/Aufnahmen/', 'Aufnahmen'],
  ])('names %s "%s"', (path, name) => {
    expect(listRoots(path)).toEqual([{ name, path }]);
  });

  it('drops a bookmark inside another location', () => {
    expect(listRoots('/media/hdd/movie/Series/', '/media/hdd/movie/')).toEqual([
      { name: 'hdd', path: '/media/hdd/movie/' },
    ]);
  });

  it('lists a location once when it is also reported through the /hdd link', () => {
    expect(listRoots('/hdd/movie/', '/media/hdd/movie/')).toEqual([
      { name: 'hdd', path: '/hdd/movie/' },
    ]);
  });
});
