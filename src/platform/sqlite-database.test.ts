import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { deleteSqliteDatabase, openSqliteDatabase } from './sqlite-database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

function mockConnection() {
  const connection = { runAsync: jest.fn(), getAllAsync: jest.fn(async () => [{ id: 7 }]) };
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection);
  return connection;
}

// Another name would leave the data of installed versions behind.
it('opens the file of release 1.0.0', async () => {
  mockConnection();

  await openSqliteDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('sidetuner.db');
});

it('deletes that file', async () => {
  await deleteSqliteDatabase();

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('sidetuner.db');
});

it('binds the parameters of a write', async () => {
  const connection = mockConnection();
  const database = await openSqliteDatabase();

  await database.run('DELETE FROM receivers WHERE name = ?', ["Mum's"]);

  expect(connection.runAsync).toHaveBeenCalledWith('DELETE FROM receivers WHERE name = ?', [
    "Mum's",
  ]);
});

it('returns the rows of a query', async () => {
  mockConnection();
  const database = await openSqliteDatabase();

  expect(await database.all('SELECT id FROM receivers')).toEqual([{ id: 7 }]);
});
