import { openMigratedDatabase } from '../../../tests/support/migrated-database';
import { loadPreferenceStore } from './preference-store';

describe('the preference store', () => {
  it.each([
    ['backgroundAudio', true],
    ['seekStepSec', 30],
    ['appearance', 'dark'],
    ['instantZapping', false],
  ])('defaults %s to %s', async (name, expected) => {
    const store = await loadPreferenceStore(await openMigratedDatabase());

    expect(store.get(name)).toBe(expected);
  });

  it('loads a value that was set before', async () => {
    const database = await openMigratedDatabase();
    await (await loadPreferenceStore(database)).set('seekStepSec', 60);

    const store = await loadPreferenceStore(database);

    expect(store.get('seekStepSec')).toBe(60);
  });

  it.each(['45', '{not json'])('uses the default in place of the stored value %s', async (json) => {
    const database = await openMigratedDatabase();
    await database.run("INSERT INTO preferences VALUES ('seekStepSec', ?)", [json]);

    const store = await loadPreferenceStore(database);

    expect(store.get('seekStepSec')).toBe(30);
  });

  it('keeps the previous value when the write fails', async () => {
    const database = await openMigratedDatabase();
    const store = await loadPreferenceStore(database);
    await database.exec('PRAGMA query_only = ON');

    await expect(store.set('seekStepSec', 10)).rejects.toThrow();

    expect(store.get('seekStepSec')).toBe(30);
  });
});
