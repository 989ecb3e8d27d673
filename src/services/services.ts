import type { Database } from '@/database/database';

import type { Billing } from './billing';
import type { Discovery } from './discovery';
import type { Display } from './display';
import type { DownloadStorage } from './download-storage';
import type { Engines } from './engines';
import type { FilePicker } from './file-picker';
import type { FileTransfer } from './file-transfer';
import type { LevelControl } from './level-control';
import type { MediaControls } from './media-controls';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { SecretStorage } from './secret-storage';

/** Everything that needs native code. Each entry point passes its own implementation to `Root`. */
export interface Services {
  openDatabase(): Promise<Database>;
  deleteDatabase(): Promise<void>;
  billing: Billing;
  brightness: LevelControl;
  discovery: Discovery;
  display: Display;
  downloadStorage: DownloadStorage;
  engines: Engines;
  filePicker: FilePicker;
  fileTransfer: FileTransfer;
  mediaControls: MediaControls;
  network: Network;
  notifications: Notifications;
  secretStorage: SecretStorage;
  volume: LevelControl;
}
