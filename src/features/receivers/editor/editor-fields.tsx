import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { NoticeBanner } from '@/components/notice-banner';
import { SettingGroup } from '@/components/setting-group';
import { SwitchRow } from '@/components/switch-row';
import { translate } from '@/locales/translate';

import { DiscoveryList } from '../discovery/discovery-list';
import { AddressFields } from './address-fields';
import { AwaySection } from './away-section';
import { EditorField } from './editor-field';
import { FieldPair } from './field-pair';
import { fillDiscoveredReceiver, setStreamAuth } from './form-actions';
import { HttpsSwitches } from './https-switches';
import type { ReceiverFormValues } from './receiver-form';

export function EditorFields({ hasAuthError }: { hasAuthError: boolean }): ReactNode {
  const form = useFormContext<ReceiverFormValues>();
  const [host, streamAuth] = useWatch({ control: form.control, name: ['home.host', 'streamAuth'] });

  return (
    <>
      <DiscoveryList
        selectedHost={host}
        onSelect={(receiver) => fillDiscoveredReceiver(form, receiver)}
      />
      <EditorField
        name="name"
        nextField="home.host"
        label={translate('receiverEditor.name')}
        placeholder={translate('receiverEditor.namePlaceholder')}
        autoCapitalize="sentences"
      />
      <AddressFields location="home" nextField="username" />
      {hasAuthError && (
        <NoticeBanner
          icon="key-outline"
          title={translate('receiverErrors.unauthorized.title')}
          detail={translate('receiverErrors.unauthorized.detail')}
        />
      )}
      <FieldPair>
        <EditorField
          name="username"
          nextField="password"
          label={translate('receiverEditor.username')}
          placeholder={translate('receiverEditor.optional')}
          autoComplete="username"
        />
        <EditorField
          name="password"
          label={translate('receiverEditor.password')}
          placeholder={translate('receiverEditor.optional')}
          autoComplete="current-password"
          autoFocus={hasAuthError}
          secureTextEntry
        />
      </FieldPair>
      <SettingGroup>
        <HttpsSwitches location="home" />
        <SwitchRow
          title={translate('receiverEditor.streamAuth')}
          detail={translate('receiverEditor.streamAuthDetail')}
          value={streamAuth}
          onValueChange={(value) => setStreamAuth(form, value)}
        />
      </SettingGroup>
      <AwaySection />
    </>
  );
}
