import type { ReactElement } from 'react';

import type { SettingRowProps } from '@/components/setting-row';
import { SwitchRow } from '@/components/switch-row';
import type { PreferenceName, Preferences } from '@/features/preferences/preferences';
import { usePreferenceState } from '@/features/preferences/use-preference-state';

type BooleanPreferenceName = {
  [Name in PreferenceName]: Preferences[Name] extends boolean ? Name : never;
}[PreferenceName];

interface PreferenceSwitchRowProps extends Pick<SettingRowProps, 'title' | 'icon' | 'detail'> {
  name: BooleanPreferenceName;
}

export function PreferenceSwitchRow({ name, ...rowProps }: PreferenceSwitchRowProps): ReactElement {
  const [value, setValue] = usePreferenceState(name);
  return <SwitchRow {...rowProps} value={value} onValueChange={setValue} />;
}
