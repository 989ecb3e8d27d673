import { openNodeDatabase } from '../../dev/fakes/node-database';
import { DatabaseVersionError, migrateDatabase } from './migrate';
import { MIGRATIONS } from './migration-list';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";
const ADD_AUTHOR = "ALTER TABLE notes ADD COLUMN author TEXT DEFAULT 'unknown'";

async function openMigrated(migrations) {
  const database = await openNodeDatabase(':memory:');
  await migrateDatabase(database, migrations);
  return database;
}

describe('migrateDatabase', () => {
  it('applies only the pending migrations and keeps the stored rows', async () => {
    const database = await openMigrated([CREATE_NOTES]);

    await migrateDatabase(database, [CREATE_NOTES, ADD_AUTHOR]);

    expect(await database.all('SELECT * FROM notes')).toEqual([
      { text: 'kept', author: 'unknown' },
    ]);
  });

  it('leaves the database unchanged when a migration fails', async () => {
    const database = await openMigrated([CREATE_NOTES]);

    await expect(
      migrateDatabase(database, [CREATE_NOTES, ADD_AUTHOR, 'NOT SQL']),
    ).rejects.toThrow();

    expect(await database.all('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
  });

  it('refuses a database from a later release', async () => {
    const database = await openMigrated([CREATE_NOTES, ADD_AUTHOR]);

    await expect(migrateDatabase(database, [CREATE_NOTES])).rejects.toThrow(DatabaseVersionError);
  });

  it('turns foreign keys on', async () => {
    const database = await openMigrated(MIGRATIONS);

    expect(await database.all('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });
});
