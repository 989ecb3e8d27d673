import { useState, type ReactElement } from 'react';

import type { IconName } from '@/components/icon';
import { OptionSheet } from '@/components/option-sheet';
import { SettingRow } from '@/components/setting-row';
import type { PreferenceName, Preferences } from '@/features/preferences/preferences';
import { usePreferenceState } from '@/features/preferences/use-preference-state';

interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface PreferenceChoiceRowProps<Name extends PreferenceName> {
  name: Name;
  title: string;
  icon: IconName;
  choices: readonly Choice<Preferences[Name]>[];
}

/** Shows the current choice, and all of them in a sheet. */
export function PreferenceChoiceRow<Name extends PreferenceName>({
  name,
  title,
  icon,
  choices,
}: PreferenceChoiceRowProps<Name>): ReactElement {
  const [selectedValue, setValue] = usePreferenceState(name);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SettingRow
        title={title}
        icon={icon}
        value={choices.find(({ value }) => value === selectedValue)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={choices.map(({ value, label, detail }) => ({
          key: String(value),
          label,
          detail,
          isSelected: value === selectedValue,
          onPress: () => setValue(value),
        }))}
      />
    </>
  );
}
