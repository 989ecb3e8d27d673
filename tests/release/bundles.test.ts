import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpoCli } from './expo-cli';
import { listUnattributedPackages } from './package-licences';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|tests|benchmarks)\/|^\/?src\/.*\.test\.tsx?$|node_modules\/(mpegts\.js|koffi|node-sqlite3-wasm|react-native-web)\//;

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

const outputDirectory = createTemporaryDirectory();

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

before(() => {
  // Hermes' compiler has no binary for Linux on Arm.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  runExpoCli([
    ...['export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
    ...['--output-dir', outputDirectory, ...(canCompileBytecode ? [] : ['--no-bytecode'])],
  ]);
});

for (const platform of ['ios', 'android']) {
  describe(`${platform} production bundle`, () => {
    test('contains the device services and the routes', () => {
      const sources = listBundledSources(platform);

      assert.ok(sources.includes('/src/platform/device-services.ts'));
      assert.ok(sources.includes('/src/app/_layout.tsx'));
    });

    test('contains no development or test module', () => {
      const sources = listBundledSources(platform);

      assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
      );
    });

    test('contains only packages that the licence screen lists', () => {
      const packageDirectories = listBundledSources(platform)
        .flatMap((source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [])
        .map((directory) => path.join(PROJECT_DIRECTORY, directory));

      assert.notEqual(packageDirectories.length, 0);
      assert.deepEqual(listUnattributedPackages(packageDirectories), []);
    });
  });
}
