import { useState, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { SettingGroup } from '@/components/setting-group';
import { SettingRow } from '@/components/setting-row';
import { translate } from '@/locales/translate';

import { AddressFields } from './address-fields';
import { HttpsSwitches } from './https-switches';
import type { ReceiverFormValues } from './receiver-form';

export function AwaySection(): ReactNode {
  const { control } = useFormContext<ReceiverFormValues>();
  const host = useWatch({ control, name: 'away.host' });
  const { errors } = useFormState({ control });
  const [isOpened, setIsOpened] = useState(false);
  const isExpanded = isOpened || errors.away !== undefined;

  return (
    <>
      <SettingGroup>
        <SettingRow
          title={translate('receiverEditor.locations.away')}
          detail={(!isExpanded && host.trim()) || translate('receiverEditor.awayDetail')}
          aria-expanded={isExpanded}
          onPress={() => setIsOpened(!isOpened)}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="textSecondary"
            />
          }
        />
      </SettingGroup>
      {isExpanded && (
        <>
          <AddressFields location="away" autoFocus={host === ''} />
          <SettingGroup>
            <HttpsSwitches location="away" />
          </SettingGroup>
          <AppText variant="detailText" color="textSecondary">
            {translate('receiverEditor.awayAdvice')}
          </AppText>
        </>
      )}
    </>
  );
}
