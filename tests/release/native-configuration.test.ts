import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpoCli } from './expo-cli';
import { listNativeModules } from './native-modules';

const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');

// Declared by androidx.biometric, a Maven dependency of expo-secure-store.
const BIOMETRIC_PERMISSIONS = [
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

const { android, ios } = JSON.parse(runExpoCli(['config', '--type', 'introspect', '--json']))
  ._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const [activity] = application.activity;

// The introspected manifest lacks what Gradle merges in from the libraries.
function readLibraryManifests(): string {
  return listNativeModules('android')
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((filePath) => existsSync(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

function listMergedPermissions(): string[] {
  const libraryMatches = readLibraryManifests().matchAll(
    /<uses-permission[^>]*?android:name="([^"]+)"/g,
  );
  const entries = manifest['uses-permission'].map((entry) => entry.$);
  const names = [
    ...BIOMETRIC_PERMISSIONS,
    ...[...libraryMatches].map((match) => match[1]),
    ...entries.map((entry) => entry['android:name']),
  ];
  const blockedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  return [...new Set(names)].filter((name) => !blockedNames.includes(name)).sort();
}

describe('Android manifest', () => {
  test('requests only the permissions that the app uses', () => {
    assert.deepEqual(listMergedPermissions(), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test('allows plain HTTP', () => {
    assert.equal(application.$['android:usesCleartextTraffic'], 'true');
  });

  test('disables the backup', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  test('has the foreground service for background audio', () => {
    assert.match(
      readLibraryManifests(),
      /"expo\.modules\.mediacontrol\.MediaPlaybackService"[^>]*foregroundServiceType="mediaPlayback"/,
    );
  });

  test('enters picture-in-picture without recreating the activity', () => {
    const configChanges = activity.$['android:configChanges'].split('|');
    const requiredChanges = ['orientation', 'screenSize', 'smallestScreenSize', 'screenLayout'];

    assert.equal(activity.$['android:supportsPictureInPicture'], 'true');
    assert.deepEqual(
      requiredChanges.filter((change) => !configChanges.includes(change)),
      [],
    );
  });

  test('opens both URL schemes', () => {
    const schemes = activity['intent-filter'].flatMap(({ data = [] }) =>
      data.map(({ $ }) => $['android:scheme']),
    );

    assert.ok(schemes.includes('app') && schemes.includes('sidetuner'));
  });
});

describe('Info.plist', () => {
  test('allows plain HTTP to any host', () => {
    // NSAllowsLocalNetworking would make iOS ignore NSAllowsArbitraryLoads.
    assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: true });
  });

  test('asks only for local network access, and has no entitlement', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(usageKeys, ['NSLocalNetworkUsageDescription']);
    assert.deepEqual(ios.entitlements, {});
  });

  test('lists the Bonjour services of a receiver', () => {
    const services = ios.infoPlist.NSBonjourServices;

    assert.ok(services.includes('_http._tcp') && services.includes('_e2stream._tcp'));
  });

  test('has the background mode for audio and picture-in-picture', () => {
    assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['audio']);
  });

  test('starts in portrait and lets the Player rotate', () => {
    assert.equal(
      ios.infoPlist.EXDefaultScreenOrientationMask,
      'UIInterfaceOrientationMaskPortrait',
    );
    assert.ok(
      ios.infoPlist.UISupportedInterfaceOrientations.includes(
        'UIInterfaceOrientationLandscapeLeft',
      ),
    );
  });

  test('allows split view on an iPad', () => {
    assert.equal(ios.infoPlist.UIRequiresFullScreen, false);
  });

  test('opens both URL schemes', () => {
    const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    assert.ok(schemes.includes('app') && schemes.includes('sidetuner'));
  });
});

describe('generated native projects', () => {
  const directory = createTemporaryDirectory();
  const readGeneratedFile = (filePath: string) =>
    readFileSync(path.join(directory, filePath), 'utf8');

  before(() => {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    symlinkSync(MODULES_DIRECTORY, path.join(directory, 'node_modules'));
    runExpoCli(['prebuild', '--no-install'], directory);
  });

  test('exclude downloads from the iCloud backup', () => {
    assert.match(
      readGeneratedFile('ios/Sidetuner/AppDelegate.swift'),
      /isExcludedFromBackup = true/,
    );
  });

  test('disable the iOS HTTP cache, which would store the Authorization header', () => {
    assert.match(
      readGeneratedFile('ios/Sidetuner/AppDelegate.swift'),
      /URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0/,
    );
  });

  test('explain local network access in German', () => {
    assert.match(
      readGeneratedFile('ios/Sidetuner/Supporting/de.lproj/InfoPlist.strings'),
      /NSLocalNetworkUsageDescription"? = "Sidetuner findet/,
    );
  });

  test('have the notification icon that the media controls look up', () => {
    assert.ok(
      existsSync(
        path.join(directory, 'android/app/src/main/res/drawable-mdpi/notification_icon.png'),
      ),
    );
  });
});
