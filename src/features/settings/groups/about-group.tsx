import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/app-icon';
import { AppText } from '@/components/app-text';
import { SettingGroup } from '@/components/setting-group';
import { SettingRow } from '@/components/setting-row';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { formatAppVersion } from '../app-version';

export function AboutGroup(): ReactElement {
  return (
    <>
      <SettingGroup title={translate('settings.about.title')}>
        <SettingRow
          icon="code-slash-outline"
          title={translate('settings.licences.title')}
          onPress={() => router.navigate('/licences')}
        />
      </SettingGroup>
      <View style={styles.footer}>
        <AppIcon size={24} />
        <AppText variant="detailText" color="textTertiary">
          {formatAppVersion()}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
