import type { ReactElement } from 'react';

import { SettingGroup } from '@/components/setting-group';
import { getLanguageName, listLanguageCodes } from '@/locales/language-names';
import { translate } from '@/locales/translate';
import { ASPECT_MODES } from '@/services/engines';

import { PreferenceChoiceRow } from '../preference-choice-row';
import { PreferenceSwitchRow } from '../preference-switch-row';

const SEEK_STEPS_SEC = [10, 30, 60] as const;

export function PlaybackGroup(): ReactElement {
  const languageChoices = listLanguageCodes().map((code) => ({
    value: code,
    label: getLanguageName(code),
  }));

  return (
    <SettingGroup title={translate('settings.playback.title')}>
      <PreferenceSwitchRow
        name="backgroundAudio"
        icon="headset-outline"
        title={translate('settings.playback.backgroundAudio')}
      />
      <PreferenceChoiceRow
        name="seekStepSec"
        icon="play-forward-outline"
        title={translate('settings.playback.seekStep')}
        choices={SEEK_STEPS_SEC.map((seconds) => ({
          value: seconds,
          label: translate('format.seconds', { seconds }),
        }))}
      />
      <PreferenceChoiceRow
        name="defaultAspect"
        icon="crop-outline"
        title={translate('settings.playback.defaultAspect')}
        choices={ASPECT_MODES.map((mode) => ({
          value: mode,
          label: translate(`player.aspect.${mode}`),
        }))}
      />
      <PreferenceChoiceRow
        name="subtitleLanguage"
        icon="chatbox-ellipses-outline"
        title={translate('settings.playback.subtitleLanguage')}
        choices={[{ value: null, label: translate('common.off') }, ...languageChoices]}
      />
      <PreferenceChoiceRow
        name="audioLanguage"
        icon="volume-medium-outline"
        title={translate('settings.playback.audioLanguage')}
        choices={[
          { value: null, label: translate('settings.playback.automatic') },
          ...languageChoices,
        ]}
      />
      <PreferenceSwitchRow
        name="instantZapping"
        icon="flash-outline"
        title={translate('settings.playback.instantZapping')}
        detail={translate('settings.playback.instantZappingDetail')}
      />
    </SettingGroup>
  );
}
