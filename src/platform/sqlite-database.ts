import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase, type Database } from '@/database/database';

const DATABASE_FILE_NAME = 'sidetuner.db';

export async function openSqliteDatabase(): Promise<Database> {
  const sqlite = await openDatabaseAsync(DATABASE_FILE_NAME);
  await sqlite.execAsync('PRAGMA journal_mode = WAL');
  return createDatabase({
    exec: (script) => sqlite.execAsync(script),
    run: async (statement, parameters = []) => {
      await sqlite.runAsync(statement, parameters);
    },
    all: (statement, parameters = []) => sqlite.getAllAsync(statement, parameters),
    close: () => sqlite.closeAsync(),
  });
}
