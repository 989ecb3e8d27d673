import { readFileSync } from 'node:fs';
import path from 'node:path';

import { JAVASCRIPT_LIBRARIES } from '@/features/settings/licences/javascript-libraries';

interface PackageManifest {
  name: string;
  license: string;
  homepage?: string;
  repository?: unknown;
}

function getListedName({ name, homepage, repository }: PackageManifest): string {
  const links = JSON.stringify([homepage, repository]);
  if (/github\.com\/expo\/expo[./"]/.test(links)) return 'Expo';
  if (/github\.com\/react\/react-native[./"]/.test(links)) return 'React Native';
  return name;
}

function isAttributed(manifest: PackageManifest): boolean {
  const listedName = getListedName(manifest);
  // A font package declares "MIT AND Apache-2.0"; its font has a row of its own.
  const [declaredLicence] = manifest.license.split(' AND ');
  return JAVASCRIPT_LIBRARIES.some(
    ([name, licence]) => name === listedName && licence === declaredLicence,
  );
}

/** The packages that the licence screen omits or lists under another licence. */
export function listUnattributedPackages(packageDirectories: string[]): string[] {
  return [...new Set(packageDirectories)]
    .map((directory) => readFileSync(path.join(directory, 'package.json'), 'utf8'))
    .map((text): PackageManifest => JSON.parse(text))
    .filter((manifest) => !isAttributed(manifest))
    .map(({ name, license }) => `${name} (${license})`);
}
