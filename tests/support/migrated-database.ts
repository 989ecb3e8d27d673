import type { Database } from '@/database/database';
import { migrateDatabase } from '@/database/migrate';
import { MIGRATIONS } from '@/database/migration-list';

import { openNodeDatabase } from '../../dev/fakes/node-database';

/** An in-memory database with the app's schema, for tests that do not render the app. */
export async function openMigratedDatabase(): Promise<Database> {
  const database = await openNodeDatabase(':memory:');
  await migrateDatabase(database, MIGRATIONS);
  return database;
}
