import Constants from 'expo-constants';

import { translate } from '@/locales/translate';

/** "Sidetuner 1.0.0". */
export function formatAppVersion(): string {
  return translate('settings.about.version', { version: Constants.expoConfig?.version ?? '' });
}
