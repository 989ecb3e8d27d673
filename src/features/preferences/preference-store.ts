import type { Database } from '@/database/database';
import { createEmitter, type Unsubscribe } from '@/services/subscription';

import { preferencesSchema, type PreferenceName, type Preferences } from './preferences';

export interface PreferenceStore {
  get<Name extends PreferenceName>(name: Name): Preferences[Name];
  /** Takes effect once stored; a rejected write leaves the previous value. */
  set<Name extends PreferenceName>(name: Name, value: Preferences[Name]): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}

export async function loadPreferenceStore(database: Database): Promise<PreferenceStore> {
  const rows = await database.all<{ name: string; json: string }>(
    'SELECT name, json FROM preferences WHERE json_valid(json)',
  );
  const preferences = preferencesSchema.parse(
    Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.json)])),
  );
  const emitter = createEmitter();

  return {
    get: (name) => preferences[name],
    async set(name, value) {
      await database.run('INSERT OR REPLACE INTO preferences (name, json) VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ]);
      preferences[name] = value;
      emitter.emit();
    },
    subscribe: emitter.subscribe,
  };
}
