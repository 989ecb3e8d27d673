import { useToast } from '@/components/toast';
import { translate } from '@/locales/translate';

import type { PreferenceName, Preferences } from './preferences';
import { usePreference, usePreferenceStore } from './use-preference';

/** Returns a function that shows a toast when `write` rejects. */
export function useWriteFailureToast(): (write: Promise<void>) => void {
  const showToast = useToast();
  return (write) => {
    write.catch(() => showToast(translate('common.saveFailed'), 'alert-circle'));
  };
}

/** Like `useState`, for a stored preference. */
export function usePreferenceState<Name extends PreferenceName>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const store = usePreferenceStore();
  const reportFailure = useWriteFailureToast();
  return [usePreference(name), (value) => reportFailure(store.set(name, value))];
}
