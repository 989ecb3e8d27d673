import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createDatabase, type Database } from '@/database/database';

const DATABASE_FILE_NAME = 'sidetuner.db';

export async function openSqliteDatabase(): Promise<Database> {
  const sqlite = await openDatabaseAsync(DATABASE_FILE_NAME);
  return createDatabase({
    exec: (script) => sqlite.execAsync(script),
    run: async (statement, parameters = []) => {
      await sqlite.runAsync(statement, parameters);
    },
    all: (statement, parameters = []) => sqlite.getAllAsync(statement, parameters),
    close: () => sqlite.closeAsync(),
  });
}

export function deleteSqliteDatabase(): Promise<void> {
  return deleteDatabaseAsync(DATABASE_FILE_NAME);
}
