import { openNodeDatabase } from '../../dev/fakes/node-database';

async function openWithTable() {
  const database = await openNodeDatabase(':memory:');
  await database.exec('CREATE TABLE notes (text TEXT)');
  return database;
}

async function insertThenFail(transaction) {
  await transaction.run("INSERT INTO notes VALUES ('inside')");
  throw new Error('Task failed');
}

describe('runTransaction', () => {
  it('rejects with the error of its task', async () => {
    const database = await openWithTable();

    await expect(database.runTransaction(insertThenFail)).rejects.toThrow('Task failed');
  });

  it('rolls back its own statements, but not a concurrent one', async () => {
    const database = await openWithTable();

    await Promise.allSettled([
      database.runTransaction(insertThenFail),
      database.run("INSERT INTO notes VALUES ('outside')"),
    ]);

    expect(await database.all('SELECT text FROM notes')).toEqual([{ text: 'outside' }]);
  });
});
