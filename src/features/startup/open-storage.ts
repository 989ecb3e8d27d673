import type { Database } from '@/database/database';
import { migrateDatabase } from '@/database/migrate';
import { MIGRATIONS } from '@/database/migration-list';
import { createDiagnosticsLog, type DiagnosticsLog } from '@/features/diagnostics/diagnostics-log';
import { loadPreferenceStore, type PreferenceStore } from '@/features/preferences/preference-store';

interface AppStorage {
  database: Database;
  preferences: PreferenceStore;
  log: DiagnosticsLog;
}

export async function openStorage(openDatabase: () => Promise<Database>): Promise<AppStorage> {
  const database = await openDatabase();
  try {
    await migrateDatabase(database, MIGRATIONS);
    const preferences = await loadPreferenceStore(database);
    return { database, preferences, log: createDiagnosticsLog(database, preferences) };
  } catch (error) {
    // An open database can be neither opened afresh nor deleted.
    await database.close();
    throw error;
  }
}
