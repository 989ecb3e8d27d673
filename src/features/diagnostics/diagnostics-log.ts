import type { Database } from '@/database/database';
import type { PreferenceStore } from '@/features/preferences/preference-store';

import { redactSecrets } from './redact-secrets';

const MAX_ENTRY_COUNT = 500;
const MAX_MESSAGE_LENGTH = 1000;

type DiagnosticsCategory = 'app' | 'receiver' | 'playback' | 'download' | 'billing';

export interface DiagnosticsEntry {
  id: number;
  loggedAtMs: number;
  category: DiagnosticsCategory;
  message: string;
}

export interface DiagnosticsLog {
  /** Never rejects, so callers need not await it. `error` is appended to `message`. */
  write(category: DiagnosticsCategory, message: string, error?: unknown): Promise<void>;
  /** Newest first. */
  listEntries(): Promise<DiagnosticsEntry[]>;
  /** Turning the log off also erases it. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export function createDiagnosticsLog(
  database: Database,
  preferences: PreferenceStore,
): DiagnosticsLog {
  function insertEntry(category: DiagnosticsCategory, text: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      await transaction.run(
        'INSERT INTO diagnostics_entries (logged_at_ms, category, message) VALUES (?, ?, ?)',
        [Date.now(), category, redactSecrets(text).slice(0, MAX_MESSAGE_LENGTH)],
      );
      await transaction.run('DELETE FROM diagnostics_entries WHERE id <= last_insert_rowid() - ?', [
        MAX_ENTRY_COUNT,
      ]);
    });
  }

  return {
    async write(category, message, error) {
      if (!preferences.get('diagnosticsEnabled')) return;
      const text = error === undefined ? message : `${message}: ${String(error)}`;
      // A failed log write has nowhere to be reported, and must not fail its caller.
      await Promise.allSettled([insertEntry(category, text)]);
    },
    listEntries: () =>
      database.all<DiagnosticsEntry>(
        'SELECT id, logged_at_ms AS loggedAtMs, category, message FROM diagnostics_entries ORDER BY id DESC',
      ),
    async setEnabled(isEnabled) {
      await preferences.set('diagnosticsEnabled', isEnabled);
      if (!isEnabled) await database.run('DELETE FROM diagnostics_entries');
    },
  };
}
