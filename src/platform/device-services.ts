import type { Services } from '@/services/services';

import { createDeviceBrightness } from './device-brightness';
import { deviceDiscovery } from './device-discovery';
import { createDeviceDisplay } from './device-display';
import { createDeviceDownloads } from './device-downloads';
import { createDeviceEngines } from './device-engines';
import { deviceFilePicker } from './device-file-picker';
import { createDeviceMediaControls } from './device-media-controls';
import { deviceNetwork } from './device-network';
import { createDeviceNotifications } from './device-notifications';
import { deviceSecretStorage } from './device-secret-storage';
import { createDeviceVolume } from './device-volume';
import { deleteSqliteDatabase, openSqliteDatabase } from './sqlite-database';
import { unavailableBilling } from './unavailable-billing';

/** Call once, at startup. */
export function createDeviceServices(): Services {
  return {
    ...createDeviceDownloads(),
    openDatabase: openSqliteDatabase,
    deleteDatabase: deleteSqliteDatabase,
    billing: unavailableBilling,
    brightness: createDeviceBrightness(),
    discovery: deviceDiscovery,
    display: createDeviceDisplay(),
    engines: createDeviceEngines(),
    filePicker: deviceFilePicker,
    mediaControls: createDeviceMediaControls(),
    network: deviceNetwork,
    notifications: createDeviceNotifications(),
    secretStorage: deviceSecretStorage,
    volume: createDeviceVolume(),
  };
}
