import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { ContentColumn } from '@/components/content-column';
import { Screen } from '@/components/screen';
import { SettingGroup } from '@/components/setting-group';
import { SettingRow } from '@/components/setting-row';
import { StackHeader } from '@/components/stack-header';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { LIBRARIES, type Library } from './libraries';
import { LicenceSheet } from './licence-sheet';

export function LicencesScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [selectedLibrary, setSelectedLibrary] = useState<Library>();

  return (
    <Screen>
      <StackHeader title={translate('settings.licences.title')} />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <ContentColumn style={styles.content}>
          <AppText variant="detailText" color="textSecondary" style={styles.note}>
            {translate('settings.licences.note')}
          </AppText>
          <SettingGroup>
            {LIBRARIES.map((library) => (
              <SettingRow
                key={library.name}
                title={library.name}
                value={library.licence}
                onPress={() => setSelectedLibrary(library)}
              />
            ))}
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
