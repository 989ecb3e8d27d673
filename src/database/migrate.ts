import type { Database } from './database';

export class DatabaseVersionError extends Error {
  constructor(storedVersion: number, latestVersion: number) {
    super(`Database version ${storedVersion} is newer than the latest known, ${latestVersion}`);
    this.name = 'DatabaseVersionError';
  }
}

/** Applies the pending `migrations` in one transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[],
): Promise<void> {
  // A cached list spans many pages, and each costs system calls. WAL mode freezes the page size.
  await database.exec('PRAGMA page_size = 16384');
  await database.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  const [row] = await database.all<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new DatabaseVersionError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) return;

  await database.runTransaction(async (transaction) => {
    for (const script of migrations.slice(storedVersion)) await transaction.exec(script);
    await transaction.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
