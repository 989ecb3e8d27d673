import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './expo-cli';

const REACT_NATIVE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/react-native');

function runAutolinking<Result>(command: string, platform: string): Result {
  const cliArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(
    execFileSync(process.execPath, [require.resolve('expo/bin/autolinking'), ...cliArguments], {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
    }),
  );
}

/** The directories of the packages whose native code is linked into the app. */
export function listNativeModules(platform: 'android' | 'ios'): string[] {
  const expoModules = runAutolinking<Record<string, { path: string }>>('search', platform);
  const { dependencies } = runAutolinking<{ dependencies: Record<string, { root: string }> }>(
    'react-native-config',
    platform,
  );
  return [
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(dependencies).map(({ root }) => root),
  ];
}

/** Reads the matching files of each module's root and of its platform directories. */
function readBuildFiles(moduleDirectories: string[], fileNamePattern: RegExp): string {
  return moduleDirectories
    .flatMap((directory) => [
      directory,
      ...readdirSync(directory)
        .filter((name) => ['android', 'apple', 'ios'].includes(name))
        .map((name) => path.join(directory, name)),
    ])
    .flatMap((directory) => readdirSync(directory).map((name) => path.join(directory, name)))
    .filter((filePath) => fileNamePattern.test(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join(''));
}

// React Native names its dependencies by their aliases in a Gradle version catalog.
function listReactNativeArtifacts(): string[] {
  const readFile = (filePath: string): string =>
    readFileSync(path.join(REACT_NATIVE_DIRECTORY, filePath), 'utf8');
  const catalog = readFile('gradle/libs.versions.toml');

  return listMatches(readFile('ReactAndroid/build.gradle.kts'), /\bapi\(libs\.([\w.]+)\)/g).flatMap(
    (alias) => listMatches(catalog, new RegExp(`^${alias} = \\{ module = "([^"]+)"`, 'gm')),
  );
}

/** The direct Maven dependencies of a release build, as `group:name[:version]`. */
export function listMavenArtifacts(moduleDirectories: string[]): string[] {
  const buildScripts = readBuildFiles(moduleDirectories, /\/build\.gradle(\.kts)?$/);
  const artifactPattern = /^\s*"?(?:api|implementation)"?[ (]+['"]([\w.-]+:[^'"]+)/gm;
  return [...listMatches(buildScripts, artifactPattern), ...listReactNativeArtifacts()];
}

/** The direct third-party pods, as `name[:version]`. */
export function listPods(moduleDirectories: string[]): string[] {
  const podspecs = readBuildFiles(moduleDirectories, /\.podspec$/);
  const dependencyPattern = /(?<!test_spec|tvos)\.dependency[ (]+['"]([^'"]+)['"](, '[\d.]+')?/g;
  const firstPartyPattern = /^(expo-|Expo|EX|react-native|React|RCT(?!-Folly)|RN)/;

  return [
    ...listMatches(podspecs, dependencyPattern).map((pod) => pod.replace(/, '(.*)'/, ':$1')),
    ...readdirSync(path.join(REACT_NATIVE_DIRECTORY, 'third-party-podspecs'))
      .filter((fileName) => fileName.endsWith('.podspec'))
      .map((fileName) => path.basename(fileName, '.podspec')),
  ].filter((pod) => !firstPartyPattern.test(pod));
}
