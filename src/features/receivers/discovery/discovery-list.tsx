import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { NoticeBanner } from '@/components/notice-banner';
import { SettingGroup } from '@/components/setting-group';
import { SettingRow } from '@/components/setting-row';
import { translate } from '@/locales/translate';

import { useReceivers } from '../use-receivers';
import { useDiscoveredReceivers, type DiscoveredReceiver } from './use-discovered-receivers';

interface DiscoveryListProps {
  selectedHost?: string;
  onSelect(receiver: DiscoveredReceiver): void;
}

/** The receivers nearby that are not stored yet. Renders nothing until there is one. */
export function DiscoveryList({ selectedHost, onSelect }: DiscoveryListProps): ReactNode {
  const storedReceivers = useReceivers();
  const { receivers, isPermissionDenied } = useDiscoveredReceivers();
  const newReceivers = receivers.filter(
    ({ address }) =>
      !storedReceivers.some(
        ({ host, webPort }) => host === address.host && webPort === address.webPort,
      ),
  );

  if (isPermissionDenied) {
    return (
      <NoticeBanner
        icon="wifi-outline"
        title={translate('receivers.discovery.permissionDeniedTitle')}
        detail={translate('receivers.discovery.permissionDeniedDetail')}
        action={{
          label: translate('receivers.discovery.allow'),
          onPress: () => Linking.openSettings(),
        }}
      />
    );
  }
  if (newReceivers.length === 0) return null;
  return (
    <SettingGroup title={translate('receivers.discovery.title')}>
      {newReceivers.map((receiver) => (
        <SettingRow
          key={`${receiver.address.host}:${receiver.address.webPort}`}
          icon="tv-outline"
          title={receiver.name}
          detail={receiver.address.host}
          trailing={
            receiver.address.host === selectedHost ? (
              <Icon name="checkmark" color="successText" />
            ) : undefined
          }
          onPress={() => {
            playSelectionHaptic();
            onSelect(receiver);
          }}
        />
      ))}
    </SettingGroup>
  );
}
