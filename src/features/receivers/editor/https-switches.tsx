import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { SwitchRow } from '@/components/switch-row';
import { translate } from '@/locales/translate';

import type { ReceiverLocation } from '../receiver';
import { setStreamUsesHttps, setUseHttps } from './form-actions';
import type { ReceiverFormValues } from './receiver-form';

export function HttpsSwitches({ location }: { location: ReceiverLocation }): ReactNode {
  const form = useFormContext<ReceiverFormValues>();
  const [useHttps, streamUsesHttps] = useWatch({
    control: form.control,
    name: [`${location}.useHttps`, `${location}.streamUsesHttps`],
  });

  return (
    <>
      <SwitchRow
        title={translate(`receiverEditor.${location}.useHttps`)}
        value={useHttps}
        onValueChange={(value) => setUseHttps(form, location, value)}
      />
      {useHttps && (
        <SwitchRow
          title={translate('receiverEditor.streamWithoutEncryption')}
          detail={translate('receiverEditor.streamWithoutEncryptionDetail')}
          value={!streamUsesHttps}
          onValueChange={(value) => setStreamUsesHttps(form, location, !value)}
        />
      )}
    </>
  );
}
