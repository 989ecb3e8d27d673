import type { ReactElement } from 'react';

import { SettingGroup } from '@/components/setting-group';
import { preferencesSchema } from '@/features/preferences/preferences';
import { translate } from '@/locales/translate';

import { PreferenceChoiceRow } from '../preference-choice-row';

const APPEARANCES = preferencesSchema.shape.appearance.unwrap().options;

export function DisplayGroup(): ReactElement {
  return (
    <SettingGroup title={translate('settings.display.title')}>
      <PreferenceChoiceRow
        name="appearance"
        icon="contrast-outline"
        title={translate('settings.display.appearance')}
        choices={APPEARANCES.map((value) => ({
          value,
          label: translate(`settings.display.${value}`),
        }))}
      />
    </SettingGroup>
  );
}
