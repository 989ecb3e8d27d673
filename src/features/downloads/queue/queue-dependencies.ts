import type { Database } from '@/database/database';
import type { DiagnosticsLog } from '@/features/diagnostics/diagnostics-log';
import type { PreferenceStore } from '@/features/preferences/preference-store';
import type { ReceiverManager } from '@/features/receivers/receiver-manager';
import type { Services } from '@/services/services';

export interface QueueDependencies extends Pick<
  Services,
  'downloadStorage' | 'fileTransfer' | 'network'
> {
  database: Database;
  log: DiagnosticsLog;
  preferences: PreferenceStore;
  receivers: ReceiverManager;
  /** The result becomes part of file names, and must not contain a dot. */
  createId(): string;
}
