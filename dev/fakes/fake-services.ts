import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { createFakeBilling, type FakeBilling } from './fake-billing';
import { createFakeDiscovery, type FakeDiscovery } from './fake-discovery';
import { createFakeDisplay, type FakeDisplay } from './fake-display';
import {
  createFakeDownloads,
  type FakeDownloadStorage,
  type FakeFileTransfer,
} from './fake-downloads';
import { createFakeEngines, type FakeEngines } from './fake-engines';
import { createFakeFilePicker, type FakeFilePicker } from './fake-file-picker';
import { createFakeLevelControl, type FakeLevelControl } from './fake-level-control';
import { createFakeMediaControls, type FakeMediaControls } from './fake-media-controls';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeNotifications, type FakeNotifications } from './fake-notifications';
import { createFakeSecretStorage, type FakeSecretStorage } from './fake-secret-storage';
import { openNodeDatabase } from './node-database';

const ANDROID_VOLUME_STEP_COUNT = 15;

export interface FakeServices extends Services {
  billing: FakeBilling;
  brightness: FakeLevelControl;
  discovery: FakeDiscovery;
  display: FakeDisplay;
  downloadStorage: FakeDownloadStorage;
  engines: FakeEngines;
  filePicker: FakeFilePicker;
  fileTransfer: FakeFileTransfer;
  mediaControls: FakeMediaControls;
  network: FakeNetwork;
  notifications: FakeNotifications;
  secretStorage: FakeSecretStorage;
  volume: FakeLevelControl;
  databasePath: string;
  /** Ends every stream and transfer. Files and secrets remain for the next launch. */
  terminateProcess(): Promise<void>;
  /** Terminates the process and deletes its files. */
  dispose(): Promise<void>;
}

/** Services for Jest, which behave like the platform of the current preset. */
export function createFakeServices(): FakeServices {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const directory = mkdtempSync(path.join(tmpdir(), 'sidetuner-'));
  const databasePath = path.join(directory, 'sidetuner.db');
  const downloads = createFakeDownloads(platform, directory);
  const engines = createFakeEngines(platform);

  async function terminateProcess(): Promise<void> {
    downloads.fileTransfer.terminateProcess();
    await Promise.all(Object.values(engines).map(({ engine }) => engine.stop()));
  }

  return {
    ...downloads,
    databasePath,
    openDatabase: () => openNodeDatabase(databasePath),
    deleteDatabase: async () => rmSync(databasePath, { force: true }),
    billing: createFakeBilling(createFakeSecretStorage(), 0),
    brightness: createFakeLevelControl(0.5),
    discovery: createFakeDiscovery(),
    display: createFakeDisplay(),
    engines,
    filePicker: createFakeFilePicker(platform, path.join(directory, 'documents')),
    mediaControls: createFakeMediaControls(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    secretStorage: createFakeSecretStorage(),
    volume: createFakeLevelControl(
      0.4,
      platform === 'android' ? ANDROID_VOLUME_STEP_COUNT : undefined,
    ),
    terminateProcess,
    async dispose() {
      await terminateProcess();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
