import type { ReactElement } from 'react';

import { SettingGroup } from '@/components/setting-group';
import { translate } from '@/locales/translate';

import { PreferenceSwitchRow } from '../preference-switch-row';

export function DownloadsGroup(): ReactElement {
  return (
    <SettingGroup title={translate('settings.downloads.title')}>
      <PreferenceSwitchRow
        name="downloadsOnWifiOnly"
        icon="wifi-outline"
        title={translate('settings.downloads.wifiOnly')}
      />
      <PreferenceSwitchRow
        name="downloadNotification"
        icon="notifications-outline"
        title={translate('settings.downloads.notification')}
      />
    </SettingGroup>
  );
}
