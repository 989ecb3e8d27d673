import { AccessibilityInfo } from 'react-native';

import { deleteSqliteDatabase, openSqliteDatabase } from '@/platform/sqlite-database';
import type { SecretStorage } from '@/services/secret-storage';
import type { Services } from '@/services/services';

import { createFakeBilling } from '../fakes/fake-billing';
import { createFakeDiscovery, type FakeDiscovery } from '../fakes/fake-discovery';
import { createFakeDisplay } from '../fakes/fake-display';
import { createFakeLevelControl } from '../fakes/fake-level-control';
import { createFakeMediaControls } from '../fakes/fake-media-controls';
import { createFakeNetwork } from '../fakes/fake-network';
import { createFakeNotifications } from '../fakes/fake-notifications';
import { previewDownloadStorage, previewFileTransfer } from './preview-downloads';
import { createPreviewEngines } from './preview-engines';
import { previewFilePicker } from './preview-file-picker';
import { reportPreviewFontScale } from './preview-font-scale';
import { PREVIEW_RECEIVER_ADDRESS } from './preview-receiver-address';

const secretStorage: SecretStorage = {
  getSecret: async (key) => localStorage.getItem(key),
  setSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
};

/** Services for the browser. The console and browser tests control the fakes as `previewFakes`. */
export function createPreviewServices(): Services {
  const fakes = {
    billing: createFakeBilling(secretStorage),
    brightness: createFakeLevelControl(0.5),
    discovery: createFakeDiscovery(),
    display: createFakeDisplay(),
    mediaControls: createFakeMediaControls(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    volume: createFakeLevelControl(0.4),
  };
  // A browser test announces its own receiver.
  if (!navigator.webdriver) announcePreviewReceiver(fakes.discovery);
  Object.assign(globalThis, { previewFakes: fakes });
  // react-native-web always answers true, which would keep the Player's controls visible.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  reportPreviewFontScale();
  window.addEventListener('online', () => fakes.network.setNetworkType('wifi'));
  window.addEventListener('offline', () => fakes.network.setNetworkType('none'));

  return {
    ...fakes,
    openDatabase: openSqliteDatabase,
    deleteDatabase: deleteSqliteDatabase,
    downloadStorage: previewDownloadStorage,
    engines: createPreviewEngines(),
    filePicker: previewFilePicker,
    fileTransfer: previewFileTransfer,
    secretStorage,
  };
}

function announcePreviewReceiver(discovery: FakeDiscovery): void {
  const { host, webPort, streamPort } = PREVIEW_RECEIVER_ADDRESS;
  discovery.announceService({ type: 'web', name: 'Living room', host, port: webPort });
  discovery.announceService({ type: 'stream', name: 'Living room', host, port: streamPort });
}
