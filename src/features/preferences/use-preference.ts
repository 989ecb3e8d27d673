import { createContext, use, useSyncExternalStore } from 'react';

import type { PreferenceStore } from './preference-store';
import type { PreferenceName, Preferences } from './preferences';

export const PreferenceStoreContext = createContext<PreferenceStore | null>(null);

export function usePreferenceStore(): PreferenceStore {
  const store = use(PreferenceStoreContext);
  if (!store) throw new Error('usePreferenceStore was called outside PreferenceStoreContext');
  return store;
}

export function usePreference<Name extends PreferenceName>(name: Name): Preferences[Name] {
  const store = usePreferenceStore();
  return useSyncExternalStore(store.subscribe, () => store.get(name));
}
