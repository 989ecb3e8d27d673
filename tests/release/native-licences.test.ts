import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { JAVASCRIPT_LIBRARIES } from '@/features/settings/licences/javascript-libraries';
import { LIBVLC_LIBRARIES } from '@/features/settings/licences/libvlc-libraries';
import { NATIVE_LIBRARIES } from '@/features/settings/licences/native-libraries';

import { listMavenArtifacts, listNativeModules, listPods } from './native-modules';
import { listUnattributedPackages } from './package-licences';

const LIBRARIES = [...LIBVLC_LIBRARIES, ...NATIVE_LIBRARIES, ...JAVASCRIPT_LIBRARIES];

// Maven artifacts and pods by their row on the licence screen. libVLC's patterns include the
// version, because another version can contain other contribs.
const DEPENDENCY_PATTERNS: Record<string, RegExp> = {
  AndroidSVG: /^com\.caverock:androidsvg/,
  AndroidX: /^androidx\./,
  'Apache Commons Codec': /^commons-codec:/,
  'Apache Commons IO': /^commons-io:/,
  APNG4Android: /^com\.github\.penfeizhou\.android\.animation:/,
  Boost: /^boost$/,
  Brotli: /^org\.brotli:/,
  'double-conversion': /^DoubleConversion$/,
  fast_float: /^fast_float$/,
  fbjni: /^com\.facebook\.fbjni:/,
  'Firebase Messaging': /^com\.google\.firebase:firebase-messaging:/,
  fmt: /^fmt$/,
  Folly: /^RCT-Folly$/,
  Fresco: /^com\.facebook\.fresco:/,
  Glide: /^com\.github\.bumptech\.glide:/,
  'Glide Transformations': /^jp\.wasabeef:glide-transformations:/,
  glog: /^glog$/,
  Gson: /^com\.google\.code\.gson:/,
  Hermes: /^hermes-engine$/,
  'Infer annotations': /^com\.facebook\.infer\.annotation:/,
  'javax.inject': /^javax\.inject:/,
  'JSR 305': /^com\.google\.code\.findbugs:jsr305$/,
  Kotlin: /^org\.jetbrains\.kotlin:/,
  'kotlinx.coroutines': /^org\.jetbrains\.kotlinx:kotlinx-coroutines/,
  libavif: /^libavif\//,
  libvlcjni: /^org\.videolan\.android:libvlc-all:3\.6\.5$/,
  'Material Components': /^com\.google\.android\.material:/,
  Mute: /^Mute$/,
  OkHttp: /^com\.squareup\.okhttp3:/,
  Okio: /^com\.squareup\.okio:/,
  Pika: /^io\.github\.lukmccall\.pika:/,
  'React Native': /^com\.facebook\.react:/,
  SDWebImage: /^SDWebImage$/,
  SDWebImageAVIFCoder: /^SDWebImageAVIFCoder$/,
  SDWebImageSVGCoder: /^SDWebImageSVGCoder$/,
  SDWebImageWebPCoder: /^SDWebImageWebPCoder$/,
  ShortcutBadger: /^me\.leolin:ShortcutBadger:/,
  SoLoader: /^com\.facebook\.soloader:/,
  VLCKit: /^MobileVLCKit:3\.7\.2$/,
  Yoga: /^Yoga$|^com\.facebook\.yoga:/,
  'zstd-kmp': /^com\.squareup\.zstd:/,
};

const CLOSED_SOURCE_PATTERN = /^com\.android\.installreferrer:/;

function isAttributed(dependency: string, platform: string): boolean {
  return LIBRARIES.some(
    ([name, , , , libraryPlatform = platform]) =>
      libraryPlatform === platform && DEPENDENCY_PATTERNS[name]?.test(dependency),
  );
}

for (const [platform, listDependencies, knownDependency] of [
  ['android', listMavenArtifacts, 'com.facebook.fresco:fresco'],
  ['ios', listPods, 'SDWebImage'],
] as const) {
  describe(`the licence screen on ${platform}`, () => {
    const moduleDirectories = listNativeModules(platform);

    test('lists every package with linked native code', () => {
      assert.deepEqual(listUnattributedPackages(moduleDirectories), []);
    });

    test('lists every open-source library that their build files name', () => {
      const dependencies = listDependencies(moduleDirectories);

      assert.ok(dependencies.includes(knownDependency));
      assert.deepEqual(
        dependencies.filter(
          (dependency) =>
            !isAttributed(dependency, platform) && !CLOSED_SOURCE_PATTERN.test(dependency),
        ),
        [],
      );
    });
  });
}
