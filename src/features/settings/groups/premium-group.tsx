import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { SettingGroup } from '@/components/setting-group';
import { SettingRow } from '@/components/setting-row';
import { useNow } from '@/components/use-now';
import { useEntitlement } from '@/features/premium/use-entitlement';
import { useTransaction } from '@/features/premium/use-transaction';
import { formatDayAndTime } from '@/locales/format-date';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

export function PremiumGroup(): ReactElement {
  const { pendingKind, message, startTransaction } = useTransaction();

  return (
    <SettingGroup title={translate('premium.title')}>
      <EntitlementRow />
      <SettingRow
        icon="refresh-outline"
        title={translate('settings.premium.restore')}
        detail={message?.text}
        detailColor={message?.color}
        isBusy={pendingKind !== undefined}
        onPress={() => void startTransaction('restore')}
      />
    </SettingGroup>
  );
}

function EntitlementRow(): ReactElement {
  const entitlement = useEntitlement();
  const nowMs = useNow();
  const isDated = entitlement?.source === 'cache' && entitlement.checkedAt > 0;
  const rowProps = {
    icon: 'star-outline',
    title: translate('premium.offlineDownloads'),
    detail: isDated
      ? translate('settings.premium.checkedAt', {
          time: formatDayAndTime(entitlement.checkedAt, nowMs),
        })
      : undefined,
  } as const;

  if (!entitlement) return <SettingRow {...rowProps} isBusy />;
  if (!entitlement.premium) {
    return (
      <SettingRow
        {...rowProps}
        value={translate('settings.premium.unlock')}
        onPress={() => router.navigate('/paywall')}
      />
    );
  }
  return (
    <SettingRow
      {...rowProps}
      trailing={
        <View style={styles.status}>
          <Icon name="checkmark-circle" size={17} color="successText" />
          <AppText color="successText" weight="500">
            {translate('settings.premium.active')}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
