import { readFileSync } from 'node:fs';

import { dependencies } from '../../../../package.json';
import { LIBRARIES } from './libraries';

const listedPackages = LIBRARIES.flatMap(({ packageNames, licence }) =>
  packageNames.map((name) => [name, licence]),
);

function readInstalledLicence(packageName) {
  return JSON.parse(readFileSync(`node_modules/${packageName}/package.json`, 'utf8')).license;
}

it('lists exactly the dependencies of package.json', () => {
  expect(listedPackages.map(([name]) => name).sort()).toEqual(Object.keys(dependencies).sort());
});

it('states the licence that each installed package declares', () => {
  const installedPackages = listedPackages.map(([name]) => [name, readInstalledLicence(name)]);

  expect(listedPackages).toEqual(installedPackages);
});
