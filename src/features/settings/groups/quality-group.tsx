import type { ReactElement } from 'react';

import { SettingGroup } from '@/components/setting-group';
import { preferencesSchema } from '@/features/preferences/preferences';
import { useActiveReceiver } from '@/features/receivers/use-receivers';
import { translate } from '@/locales/translate';

import { PreferenceChoiceRow } from '../preference-choice-row';

const QUALITIES = preferencesSchema.shape.homeQuality.unwrap().options;

/** Absent when the active receiver has no encoder. */
export function QualityGroup(): ReactElement | null {
  const receiver = useActiveReceiver();
  if (!receiver?.capabilities?.transcoding) return null;

  const choices = QUALITIES.map((quality) => ({
    value: quality,
    label: translate(`player.quality.${quality}`),
    detail: translate(`player.quality.${quality}Detail`),
  }));

  return (
    <SettingGroup title={translate('settings.quality.title')}>
      <PreferenceChoiceRow
        name="homeQuality"
        icon="home-outline"
        title={translate('settings.quality.home')}
        choices={choices}
      />
      <PreferenceChoiceRow
        name="awayQuality"
        icon="cellular-outline"
        title={translate('settings.quality.away')}
        choices={choices}
      />
    </SettingGroup>
  );
}
