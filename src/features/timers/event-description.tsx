import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { joinDescriptions } from '@/enigma2/join-descriptions';
import type { EpgEvent } from '@/enigma2/types';
import { translate } from '@/locales/translate';

export function EventDescription({ event }: { event: EpgEvent }): ReactElement {
  return (
    <AppText color="textSecondary">
      {joinDescriptions(event) || translate('timers.noDescription')}
    </AppText>
  );
}
