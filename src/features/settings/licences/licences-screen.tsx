import { useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { ContentColumn } from '@/components/content-column';
import { Screen } from '@/components/screen';
import { SettingGroup } from '@/components/setting-group';
import { SettingRow } from '@/components/setting-row';
import { StackHeader } from '@/components/stack-header';
import { TabStrip } from '@/components/tab-strip';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { JAVASCRIPT_LIBRARIES } from './javascript-libraries';
import type { Library } from './library';
import { LIBVLC_LIBRARIES } from './libvlc-libraries';
import { LicenceSheet } from './licence-sheet';
import { NATIVE_LIBRARIES } from './native-libraries';

const TAB_KEYS = ['playback', 'native', 'javascript'] as const;

type TabKey = (typeof TAB_KEYS)[number];

const LIBRARIES_BY_TAB: Record<TabKey, readonly Library[]> = {
  playback: LIBVLC_LIBRARIES,
  native: NATIVE_LIBRARIES,
  javascript: JAVASCRIPT_LIBRARIES,
};

function isInThisBuild([, , , , platform]: Library): boolean {
  return platform === undefined || platform === Platform.OS;
}

export function LicencesScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [tabKey, setTabKey] = useState<TabKey>('playback');
  const [selectedLibrary, setSelectedLibrary] = useState<Library>();

  return (
    <Screen>
      <StackHeader title={translate('settings.licences.title')} />
      <ContentColumn>
        <TabStrip
          tabs={TAB_KEYS.map((key) => ({ key, label: translate(`settings.licences.tabs.${key}`) }))}
          selectedKey={tabKey}
          onSelect={setTabKey}
        />
      </ContentColumn>
      <ScrollView key={tabKey} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <ContentColumn style={styles.content}>
          {tabKey === 'playback' && (
            <AppText variant="detailText" color="textSecondary" style={styles.note}>
              {translate('settings.licences.note')}
            </AppText>
          )}
          <SettingGroup>
            {LIBRARIES_BY_TAB[tabKey].filter(isInThisBuild).map((library) => {
              const [name, licence] = library;
              return (
                <SettingRow
                  key={name}
                  title={name}
                  value={licence}
                  onPress={() => setSelectedLibrary(library)}
                />
              );
            })}
          </SettingGroup>
        </ContentColumn>
      </ScrollView>
      {selectedLibrary && (
        <LicenceSheet library={selectedLibrary} onClose={() => setSelectedLibrary(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.md },
  note: { paddingHorizontal: spacing.xs },
});
