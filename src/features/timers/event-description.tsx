import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import type { EpgEvent } from '@/enigma2/types';
import { translate } from '@/locales/translate';

/** Broadcasters often repeat the title in the short description, or that in the long one. */
function joinDescriptions({ title, shortDescription, longDescription }: EpgEvent): string {
  const isRepeated = shortDescription === title || longDescription.startsWith(shortDescription);
  return isRepeated ? longDescription : `${shortDescription}\n\n${longDescription}`.trim();
}

export function EventDescription({ event }: { event: EpgEvent }): ReactElement {
  return (
    <AppText color="textSecondary">
      {joinDescriptions(event) || translate('timers.noDescription')}
    </AppText>
  );
}
