import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SettingGroup } from '@/components/setting-group';
import { SettingRow } from '@/components/setting-row';
import { SwitchRow } from '@/components/switch-row';
import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { usePreference } from '@/features/preferences/use-preference';
import { useWriteFailureToast } from '@/features/preferences/use-preference-state';
import { translate } from '@/locales/translate';

export function PrivacyGroup(): ReactElement {
  const log = useDiagnosticsLog();
  const isLogEnabled = usePreference('diagnosticsEnabled');
  const reportFailure = useWriteFailureToast();

  return (
    <SettingGroup title={translate('settings.privacy.title')}>
      <SwitchRow
        icon="pulse-outline"
        title={translate('settings.privacy.diagnostics')}
        detail={translate('settings.privacy.diagnosticsDetail')}
        value={isLogEnabled}
        onValueChange={(isEnabled) => reportFailure(log.setEnabled(isEnabled))}
      />
      {isLogEnabled && (
        <SettingRow
          icon="document-text-outline"
          title={translate('settings.log.title')}
          onPress={() => router.navigate('/diagnostics')}
        />
      )}
    </SettingGroup>
  );
}
